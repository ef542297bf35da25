/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export interface PutGatewayRequest {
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
  /** @maxLength 64 */
  pairedAt: string;
}
