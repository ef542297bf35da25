/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface ChallengeRequest {
  /**
   * @minLength 1
   * @maxLength 64
   */
  pairingId: string;
  /**
   * @minLength 32
   * @maxLength 128
   */
  nonce: string;
}
