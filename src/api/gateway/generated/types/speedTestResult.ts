/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { SpeedTestResultStatus } from './speedTestResultStatus';
import type { SpeedTestResultPhase } from './speedTestResultPhase';

/**
 * A value is 0 until its phase starts, live during the phase, and final after it.
 */
export interface SpeedTestResult {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  startedAt: string;
  status: SpeedTestResultStatus;
  /**
   * Null unless running.
   * @nullable
   */
  phase: SpeedTestResultPhase;
  /** @minimum 0 */
  downMbps: number;
  /** @minimum 0 */
  upMbps: number;
  /** @minimum 0 */
  latencyMs: number;
}
