/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type { DiagnosticsReportRecentErrorsItemSource } from './diagnosticsReportRecentErrorsItemSource';

export type DiagnosticsReportRecentErrorsItem = {
  /** @maxLength 64 */
  occurredAt: string;
  source: DiagnosticsReportRecentErrorsItemSource;
  /** @maxLength 64 */
  code: string;
};
