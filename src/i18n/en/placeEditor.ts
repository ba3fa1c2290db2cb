export const placeEditor = {} as const;
