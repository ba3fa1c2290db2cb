export const importList = {} as const;
