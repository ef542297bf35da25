/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type DiagnosticsReportCounts = {
  /** @minimum 0 */
  deviceCount: number;
  /** @minimum 0 */
  onlineDeviceCount: number;
  /** @minimum 0 */
  profileCount: number;
};
