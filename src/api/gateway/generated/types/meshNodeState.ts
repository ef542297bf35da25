/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type MeshNodeState = (typeof MeshNodeState)[keyof typeof MeshNodeState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeshNodeState = {
  installing: 'installing',
  online: 'online',
  offline: 'offline',
} as const;
