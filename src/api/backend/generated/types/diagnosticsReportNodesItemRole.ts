/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type DiagnosticsReportNodesItemRole =
  (typeof DiagnosticsReportNodesItemRole)[keyof typeof DiagnosticsReportNodesItemRole];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DiagnosticsReportNodesItemRole = {
  gateway: 'gateway',
  extender: 'extender',
} as const;
