/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export interface Protection {
  isSupported: boolean;
  /** True from the factory where it is supported. */
  isEnabled: boolean;
}
