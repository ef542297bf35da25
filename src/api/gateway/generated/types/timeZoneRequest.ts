/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface TimeZoneRequest {
  /**
   * @minLength 1
   * @maxLength 64
   */
  name: string;
}
