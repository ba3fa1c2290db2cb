export const mediaViewer = {} as const;
