/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export interface CreateSessionRequest {
  /**
   * @minLength 1
   * @maxLength 128
   */
  code: string;
  /** @pattern ^[A-Za-z0-9._~-]{43,128}$ */
  codeVerifier: string;
}
