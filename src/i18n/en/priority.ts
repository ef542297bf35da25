export const priority = {
  limitReached: 'Remove a priority device first',
} as const;
