/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface OffsetTransition {
  startsAt: string;
  utcOffsetMinutes: number;
}
