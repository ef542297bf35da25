export const extender = {} as const;
