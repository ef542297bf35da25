/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

/**
 * Today by hour, the last 7 days or the last 30 days, in home time.
 */
export type UsagePeriod = (typeof UsagePeriod)[keyof typeof UsagePeriod];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UsagePeriod = {
  day: 'day',
  week: 'week',
  month: 'month',
} as const;
