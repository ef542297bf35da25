/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type MeshNodeRole = (typeof MeshNodeRole)[keyof typeof MeshNodeRole];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeshNodeRole = {
  gateway: 'gateway',
  extender: 'extender',
} as const;
