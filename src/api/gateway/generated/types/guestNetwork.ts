/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface GuestNetwork {
  enabled: boolean;
  /**
   * 1 to 32 UTF-8 bytes.
   * @minLength 1
   */
  ssid: string;
  /** @pattern ^[ -~]{8,63}$ */
  password: string;
  /**
   * The duration that the owner chose. Null is no limit.
   * @minimum 1
   * @nullable
   */
  durationMinutes: number | null;
  /**
   * At this instant the gateway sets `enabled` to false and this field to null.
   * @nullable
   */
  expiresAt: string | null;
}
