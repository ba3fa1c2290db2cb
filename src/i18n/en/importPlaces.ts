export const importPlaces = {} as const;
