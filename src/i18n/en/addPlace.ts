export const addPlace = {} as const;
