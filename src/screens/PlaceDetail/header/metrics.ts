// Heights exclude the top safe-area inset.

export const TOP_BAR_HEIGHT = 52;
export const COVER_HEIGHT = 200;

/** The part of the cover that lies behind the header card. */
export const CARD_OVERLAP = 48;
