/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface PairingResponse {
  /** @pattern ^[A-Za-z0-9_-]{32,256}$ */
  adminToken: string;
}
