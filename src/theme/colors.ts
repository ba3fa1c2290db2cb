import type { ThemeName } from '../domain/appearance';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F5F5F5',
  /** The selected segment, which sits on `surface`. */
  raised: '#FFFFFF',
  border: '#E0E0E0',
  divider: '#EBEBEB',
  /** The unfilled part of a bar, and skeleton shapes. */
  track: '#EBEBEB',
  /** The outline of an unchecked checkbox or radio button. */
  controlBorder: '#8E8E93',
  text: '#000000',
  muted: '#666666',
  onPrimary: '#FFFFFF',
  been: '#047857',
  beenTint: '#E1F1EB',
  beenPin: '#10B981',
  want: '#B45309',
  wantTint: '#FEF3E2',
  wantPin: '#F59E0B',
  pro: '#5856D6',
  proTint: '#EEEEFB',
  error: '#D70015',
  errorTint: '#FDEEEF',
  /** The fill and text of a toast. */
  inverse: '#1C1C1E',
  onInverse: '#FFFFFF',
  /** Text and icons over photos, gradients and avatars, in both schemes. */
  onMedia: '#FFFFFF',
  /** Backgrounds for emoji. */
  amberTint: '#FDEBCF',
  mintTint: '#D5F3E7',
  lavenderTint: '#E4E2FB',
  roseTint: '#FDE6E0',
  skyTint: '#DCECFB',
  /** The plate and cutlery of a cover without a photo. */
  tableware: '#FFFFFF',
  /** A translucent fill over a blur. */
  glass: 'rgba(255, 255, 255, 0.82)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

type SchemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: SchemeColors = {
  background: '#000000',
  card: '#1C1C1E',
  surface: '#2C2C2E',
  raised: '#48484A',
  border: '#38383A',
  divider: '#323234',
  track: '#38383A',
  controlBorder: '#8E8E93',
  text: '#FFFFFF',
  muted: '#ABABAB',
  onPrimary: '#000000',
  been: '#34D399',
  beenTint: '#1B352C',
  beenPin: '#34D399',
  want: '#FBBF24',
  wantTint: '#3A3020',
  wantPin: '#FBBF24',
  pro: '#A5A3FF',
  proTint: '#2B2A45',
  error: '#FF6961',
  errorTint: '#3A2122',
  inverse: '#F5F5F5',
  onInverse: '#000000',
  onMedia: '#FFFFFF',
  amberTint: '#3F331F',
  mintTint: '#1B3A30',
  lavenderTint: '#2F2D4F',
  roseTint: '#422622',
  skyTint: '#1C3149',
  tableware: '#E5E5EA',
  glass: 'rgba(28, 28, 30, 0.86)',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

interface AccentColors {
  primary: string;
  primaryTint: string;
}

const ACCENT_COLORS: Record<ThemeName, Record<ColorScheme, AccentColors>> = {
  classic: {
    light: { primary: '#006AE0', primaryTint: '#EAF3FD' },
    dark: { primary: '#409CFF', primaryTint: '#10263F' },
  },
  tomato: {
    light: { primary: '#C4321A', primaryTint: '#FDEEEA' },
    dark: { primary: '#FF8266', primaryTint: '#3B1E17' },
  },
  basil: {
    light: { primary: '#3B7419', primaryTint: '#EDF5E6' },
    dark: { primary: '#8FD160', primaryTint: '#1F2F15' },
  },
  plum: {
    light: { primary: '#9333A8', primaryTint: '#F7ECFA' },
    dark: { primary: '#DC92F0', primaryTint: '#341D3B' },
  },
  lagoon: {
    light: { primary: '#00728A', primaryTint: '#E4F4F7' },
    dark: { primary: '#3CC8E0', primaryTint: '#0E2E35' },
  },
  espresso: {
    light: { primary: '#7A4B2A', primaryTint: '#F6EEE7' },
    dark: { primary: '#D9AC85', primaryTint: '#33261C' },
  },
};

/** A neighbouring hue from which a gradient runs to the theme's light `primary`. Each carries `onMedia` text. */
export const GRADIENT_START_COLORS: Record<ThemeName, string> = {
  classic: '#5856D6',
  tomato: '#B3124F',
  basil: '#04655A',
  plum: '#5B3CC4',
  lagoon: '#1D4FA8',
  espresso: '#42261A',
};

/** Fills for a person's initial, which is drawn in `onMedia`. */
export const AVATAR_COLORS = [
  '#5856D6',
  '#B45309',
  '#047857',
  '#BE185D',
  '#006AE0',
  '#0E7490',
  '#9333A8',
] as const;

export type Colors = SchemeColors & AccentColors;
export type ColorName = keyof Colors;

export function getColors(themeName: ThemeName, scheme: ColorScheme): Colors {
  return {
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    ...ACCENT_COLORS[themeName][scheme],
  };
}

/** The names of the text colour and of the fill for each tinted element. */
export const TONES = {
  neutral: { foreground: 'text', fill: 'surface' },
  primary: { foreground: 'primary', fill: 'primaryTint' },
  been: { foreground: 'been', fill: 'beenTint' },
  want: { foreground: 'want', fill: 'wantTint' },
  pro: { foreground: 'pro', fill: 'proTint' },
  error: { foreground: 'error', fill: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
