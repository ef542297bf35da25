/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface ProfileAccessUpdate {
  paused?: boolean;
  /**
   * The instant at which the pause ends. Null pauses until resumed.
   * @nullable
   */
  pausedUntil?: string | null;
  /** @nullable */
  bonusUntil?: string | null;
}
