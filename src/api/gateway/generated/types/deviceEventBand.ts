/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

/**
 * @nullable
 */
export type DeviceEventBand = (typeof DeviceEventBand)[keyof typeof DeviceEventBand] | null;

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeviceEventBand = {
  '24': '2.4',
  NUMBER_5: '5',
  NUMBER_6: '6',
} as const;
