/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface PriorityRequest {
  /** Distinct addresses, rank 1 first. */
  macs: string[];
}
