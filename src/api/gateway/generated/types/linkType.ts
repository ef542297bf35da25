/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

export type LinkType = (typeof LinkType)[keyof typeof LinkType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LinkType = {
  wired: 'wired',
  wireless: 'wireless',
} as const;
