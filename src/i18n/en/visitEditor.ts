export const visitEditor = {} as const;
