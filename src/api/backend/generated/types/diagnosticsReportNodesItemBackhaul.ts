/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type DiagnosticsReportNodesItemBackhaul =
  (typeof DiagnosticsReportNodesItemBackhaul)[keyof typeof DiagnosticsReportNodesItemBackhaul];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DiagnosticsReportNodesItemBackhaul = {
  wired: 'wired',
  wireless: 'wireless',
} as const;
