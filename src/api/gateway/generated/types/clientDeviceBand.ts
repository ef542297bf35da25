/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

/**
 * GHz. Null for wired and offline devices.
 * @nullable
 */
export type ClientDeviceBand = (typeof ClientDeviceBand)[keyof typeof ClientDeviceBand] | null;

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ClientDeviceBand = {
  '24': '2.4',
  NUMBER_5: '5',
  NUMBER_6: '6',
} as const;
