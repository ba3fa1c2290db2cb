export const placePicker = {} as const;
