export const radius = { tile: 14, button: 15, card: 22, sheet: 28, round: 999 } as const;
