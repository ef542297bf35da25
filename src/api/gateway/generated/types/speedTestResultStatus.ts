/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type SpeedTestResultStatus =
  (typeof SpeedTestResultStatus)[keyof typeof SpeedTestResultStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SpeedTestResultStatus = {
  running: 'running',
  done: 'done',
  failed: 'failed',
} as const;
