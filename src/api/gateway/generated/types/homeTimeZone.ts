/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { HomeTimeZoneNextTransition } from './homeTimeZoneNextTransition';

export interface HomeTimeZone {
  /** An IANA name, for display only. */
  name: string;
  /** Minutes east of UTC at `currentTime`. */
  utcOffsetMinutes: number;
  /** @nullable */
  nextTransition: HomeTimeZoneNextTransition;
}
