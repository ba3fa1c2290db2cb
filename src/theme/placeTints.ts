import { getPlaceEmoji } from '../domain/cuisines';
import type { Place } from '../domain/place';
import type { ColorName } from './colors';

interface PlaceTint {
  fill: ColorName;
  /** A saturated colour of the same hue, drawn translucently over `fill`. */
  stripeColor: string;
}

const TINTS = {
  mint: { fill: 'mintTint', stripeColor: '#10B981' },
  rose: { fill: 'roseTint', stripeColor: '#F0503C' },
  amber: { fill: 'amberTint', stripeColor: '#F59E0B' },
  sky: { fill: 'skyTint', stripeColor: '#2E90FA' },
  lavender: { fill: 'lavenderTint', stripeColor: '#7A6FF0' },
} as const satisfies Record<string, PlaceTint>;

const CATEGORY_TINTS = {
  restaurant: [TINTS.mint, TINTS.rose, TINTS.amber, TINTS.sky],
  cafe: [TINTS.amber],
  bar: [TINTS.lavender],
};

/** The background of a place without a photo. Places with the same category and emoji share it. */
export function getPlaceTint(
  place: Pick<Place, 'cuisines' | 'category'>,
): PlaceTint {
  const tints = CATEGORY_TINTS[place.category];
  const codePoint = getPlaceEmoji(place).codePointAt(0) ?? 0;
  return tints[codePoint % tints.length] ?? TINTS.amber;
}
