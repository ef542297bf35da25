/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type DiagnosticsReportNodesItemState =
  (typeof DiagnosticsReportNodesItemState)[keyof typeof DiagnosticsReportNodesItemState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DiagnosticsReportNodesItemState = {
  installing: 'installing',
  online: 'online',
  offline: 'offline',
} as const;
