/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type DeviceEventKind = (typeof DeviceEventKind)[keyof typeof DeviceEventKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeviceEventKind = {
  connected: 'connected',
  disconnected: 'disconnected',
  roamed: 'roamed',
} as const;
