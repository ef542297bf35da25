/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */

/**
 * `teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.
 */
export type FilterLevel = (typeof FilterLevel)[keyof typeof FilterLevel];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FilterLevel = {
  none: 'none',
  child: 'child',
  teen: 'teen',
} as const;
