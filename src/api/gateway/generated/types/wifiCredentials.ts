/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface WifiCredentials {
  /**
   * 1 to 32 UTF-8 bytes.
   * @minLength 1
   */
  ssid: string;
  /** @pattern ^[ -~]{8,63}$ */
  password: string;
}
