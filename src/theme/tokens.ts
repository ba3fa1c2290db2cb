export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

/** The horizontal margin of a page. */
export const GUTTER = SPACING.lg;

export const RADII = { sm: 8, md: 12, lg: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The height of buttons and single-line fields at the default text size. */
export const CONTROL_HEIGHT = 48;
/** The minimum height of a tab root's header, which is the tallest kind. */
export const PAGE_HEADER_HEIGHT = 60;

/** Outlines a control or an overlay on a dark background, where a shadow does not show. */
const DARK_EDGE = '0 0 0 1px rgba(255, 255, 255, 0.14)';

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  control: `${DARK_EDGE}, 0 1px 3px rgba(0, 0, 0, 0.14)`,
  floating: `${DARK_EDGE}, 0 2px 10px rgba(0, 0, 0, 0.16)`,
  card: '0 8px 24px rgba(0, 0, 0, 0.08)',
  overlay: `${DARK_EDGE}, 0 12px 40px rgba(0, 0, 0, 0.24)`,
  plate: '0 4px 12px rgba(0, 0, 0, 0.18)',
  plateWell: 'inset 0 1px 5px rgba(0, 0, 0, 0.14)',
} as const;

export const DURATIONS_MS = { fast: 150, normal: 220, slow: 300 } as const;
