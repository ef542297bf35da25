/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

/**
 * @nullable
 */
export type DiagnosticsReportGateway = {
  /** @maxLength 64 */
  model: string;
  /** @maxLength 64 */
  firmware: string;
  isReachable: boolean;
  isInternetOnline: boolean;
} | null;
