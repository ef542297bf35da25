/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface ErrorResponse {
  code: string;
  /** On 403 and 409, a sentence that the app shows to the owner. */
  message: string;
}
