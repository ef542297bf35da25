export const speedTest = {} as const;
