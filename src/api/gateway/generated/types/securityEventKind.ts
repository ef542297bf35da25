/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type SecurityEventKind = (typeof SecurityEventKind)[keyof typeof SecurityEventKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SecurityEventKind = {
  site_blocked: 'site_blocked',
  intrusion_blocked: 'intrusion_blocked',
} as const;
