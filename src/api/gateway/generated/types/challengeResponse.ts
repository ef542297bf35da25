/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface ChallengeResponse {
  /** HMAC-SHA256 of the UTF-8 nonce, keyed by the UTF-8 token, in lower-case hex. */
  nonceHmac: string;
}
