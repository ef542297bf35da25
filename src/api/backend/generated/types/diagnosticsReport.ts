/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type { DiagnosticsReportGateway } from './diagnosticsReportGateway';
import type { DiagnosticsReportNodesItem } from './diagnosticsReportNodesItem';
import type { DiagnosticsReportCounts } from './diagnosticsReportCounts';
import type { DiagnosticsReportRecentErrorsItem } from './diagnosticsReportRecentErrorsItem';

export interface DiagnosticsReport {
  /** @maxLength 64 */
  appVersion: string;
  /** @maxLength 64 */
  platform: string;
  /** @maxLength 64 */
  osVersion: string;
  /** @nullable */
  gateway: DiagnosticsReportGateway;
  /** @maxItems 32 */
  nodes: DiagnosticsReportNodesItem[];
  counts: DiagnosticsReportCounts;
  /** @maxItems 20 */
  recentErrors: DiagnosticsReportRecentErrorsItem[];
}
