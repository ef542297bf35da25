/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface DeviceUpdate {
  /**
   * Trimmed, 1 to 32 Unicode code points.
   * @minLength 1
   * @nullable
   */
  customName?: string | null;
  paused?: boolean;
  /**
   * The instant at which the pause ends. Null pauses until resumed.
   * @nullable
   */
  pausedUntil?: string | null;
  /** @nullable */
  profileId?: string | null;
}
