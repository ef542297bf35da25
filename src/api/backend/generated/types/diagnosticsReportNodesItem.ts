/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type { DiagnosticsReportNodesItemRole } from './diagnosticsReportNodesItemRole';
import type { DiagnosticsReportNodesItemState } from './diagnosticsReportNodesItemState';
import type { DiagnosticsReportNodesItemBackhaul } from './diagnosticsReportNodesItemBackhaul';

export type DiagnosticsReportNodesItem = {
  role: DiagnosticsReportNodesItemRole;
  /** @maxLength 64 */
  model: string;
  /** @maxLength 64 */
  firmware: string;
  state: DiagnosticsReportNodesItemState;
  backhaul: DiagnosticsReportNodesItemBackhaul;
  /** @nullable */
  signalDbm: number | null;
};
