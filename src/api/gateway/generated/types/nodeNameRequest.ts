/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface NodeNameRequest {
  /**
   * Trimmed, 1 to 32 Unicode code points.
   * @minLength 1
   */
  name: string;
}
