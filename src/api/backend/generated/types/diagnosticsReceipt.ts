/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export interface DiagnosticsReceipt {
  /** Identifies the report to support. It has no easily confused characters. */
  reference: string;
}
