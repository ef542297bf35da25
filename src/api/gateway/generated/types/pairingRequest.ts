/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface PairingRequest {
  /** 8 letters and digits. Letter case, spaces and dashes are ignored. */
  adminCode: string;
}
