/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface DeviceUsageSample {
  mac: string;
  periodStart: string;
  /** @minimum 0 */
  bytesDown: number;
  /** @minimum 0 */
  bytesUp: number;
}
