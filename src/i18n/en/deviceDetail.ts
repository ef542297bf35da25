export const deviceDetail = {} as const;
