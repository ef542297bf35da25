/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type DeviceCategory = (typeof DeviceCategory)[keyof typeof DeviceCategory];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeviceCategory = {
  phone: 'phone',
  tablet: 'tablet',
  laptop: 'laptop',
  desktop: 'desktop',
  tv: 'tv',
  console: 'console',
  speaker: 'speaker',
  watch: 'watch',
  camera: 'camera',
  printer: 'printer',
  light: 'light',
  thermostat: 'thermostat',
  plug: 'plug',
  unknown: 'unknown',
} as const;
