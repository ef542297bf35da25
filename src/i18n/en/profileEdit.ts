export const profileEdit = {} as const;
