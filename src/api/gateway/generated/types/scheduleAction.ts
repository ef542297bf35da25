/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type ScheduleAction = (typeof ScheduleAction)[keyof typeof ScheduleAction];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ScheduleAction = {
  block: 'block',
} as const;
