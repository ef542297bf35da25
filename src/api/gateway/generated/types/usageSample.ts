/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface UsageSample {
  periodStart: string;
  localDate: string;
  /**
   * Null in a sample of a whole day.
   * @minimum 0
   * @maximum 23
   * @nullable
   */
  localHour: number | null;
  /** @minimum 0 */
  bytesDown: number;
  /** @minimum 0 */
  bytesUp: number;
}
