/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type HealthStatus = (typeof HealthStatus)[keyof typeof HealthStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HealthStatus = {
  ok: 'ok',
} as const;
