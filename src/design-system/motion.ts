export const durationMs = { fast: 150, standard: 220 } as const;
