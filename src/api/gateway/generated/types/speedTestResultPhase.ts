/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

/**
 * Null unless running.
 * @nullable
 */
export type SpeedTestResultPhase =
  (typeof SpeedTestResultPhase)[keyof typeof SpeedTestResultPhase] | null;

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SpeedTestResultPhase = {
  latency: 'latency',
  download: 'download',
  upload: 'upload',
} as const;
