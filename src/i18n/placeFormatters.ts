import type { PlaceDraft, Price } from '../domain/place';
import { i18n } from './i18n';

/** "$" to "$$$$". */
export function formatPrice(price: Price): string {
  return '$'.repeat(price);
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(
  parts: readonly (string | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Joins the non-empty `parts` with commas, at which a screen reader pauses. */
export function joinWithCommas(
  parts: readonly (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(', ');
}

/** "Italian · $$$ · West Town": the area without its city, to fit a row. The category replaces a missing cuisine. */
export function formatPlaceSummary(
  place: Pick<
    PlaceDraft,
    'cuisines' | 'category' | 'price' | 'areaName' | 'location'
  >,
): string {
  return joinDetails([
    place.cuisines[0] ?? i18n.t(`common.category.${place.category}`),
    place.price && formatPrice(place.price),
    place.location ? place.areaName?.split(',')[0] : i18n.t('common.needsPin'),
  ]);
}
