/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface GatewayIdentity {
  /**
   * @minLength 1
   * @maxLength 64
   */
  model: string;
  /**
   * @minLength 1
   * @maxLength 64
   */
  serial: string;
  /**
   * @minLength 1
   * @maxLength 64
   */
  firmware: string;
}
