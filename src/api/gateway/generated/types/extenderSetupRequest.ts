/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface ExtenderSetupRequest {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  /**
   * @minLength 1
   * @maxLength 64
   */
  model: string;
}
