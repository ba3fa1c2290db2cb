export const placeDetail = {} as const;
