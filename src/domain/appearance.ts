/** The first theme and the first icon are the free defaults; the others need Pro. */
export const THEME_NAMES = [
  'classic',
  'tomato',
  'basil',
  'plum',
  'lagoon',
  'espresso',
] as const;

export const APP_ICON_NAMES = [
  'classic',
  'midnight',
  'tomato',
  'basil',
  'saffron',
] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type AppIconName = (typeof APP_ICON_NAMES)[number];
