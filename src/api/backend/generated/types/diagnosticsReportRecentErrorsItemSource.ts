/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type DiagnosticsReportRecentErrorsItemSource =
  (typeof DiagnosticsReportRecentErrorsItemSource)[keyof typeof DiagnosticsReportRecentErrorsItemSource];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DiagnosticsReportRecentErrorsItemSource = {
  gateway: 'gateway',
  backend: 'backend',
  storage: 'storage',
} as const;
