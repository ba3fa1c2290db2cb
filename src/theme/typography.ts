/**
 * Each value is both a file name in assets/fonts, which Android resolves, and
 * that file's PostScript name, which iOS resolves. Never add `fontWeight`:
 * Android would then look for another file and fall back to the system font.
 */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;

/** Keeps the title of a dialog or sheet as large as its fully scaled body text, and no larger. */
export const MAX_OVERLAY_TITLE_SCALE = 1.75;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const TEXT_STYLES = {
  display: createTextStyle('bold', 38, 44, -1),
  pageTitle: createTextStyle('bold', 28, 34, -0.6),
  title: createTextStyle('bold', 22, 28, -0.4),
  section: createTextStyle('bold', 18, 24, -0.2),
  headline: createTextStyle('semibold', 16, 22, -0.1),
  body: createTextStyle('regular', 16, 22),
  label: createTextStyle('semibold', 15, 20),
  callout: createTextStyle('regular', 15, 21),
  subhead: createTextStyle('regular', 14, 20),
  caption: createTextStyle('regular', 13, 18),
  footnote: createTextStyle('medium', 12, 16),
  micro: createTextStyle('medium', 11, 14),
};

export type TextVariant = keyof typeof TEXT_STYLES;
