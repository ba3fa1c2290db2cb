import type { Place } from '../../../domain/place';
import type { Visit } from '../../../domain/visit';

/** Keeps the matching visits within reach when many places match. */
const COLLAPSED_PLACE_COUNT = 5;

interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type SearchItem = { key: string } & (
  | { kind: 'heading'; section: 'places' | 'visits' }
  | { kind: 'expander' }
  | ({ kind: 'place'; place: Place } & SegmentPosition)
  | ({ kind: 'visit'; visit: Visit } & SegmentPosition)
);

export function createPlaceItems(
  places: readonly Place[],
  isExpanded: boolean,
): SearchItem[] {
  if (places.length === 0) {
    return [];
  }
  const shownPlaces = isExpanded
    ? places
    : places.slice(0, COLLAPSED_PLACE_COUNT);
  const items: SearchItem[] = [
    { kind: 'heading', key: 'places', section: 'places' },
    ...shownPlaces.map((place, index): SearchItem => ({
      kind: 'place',
      key: place.id,
      place,
      isFirst: index === 0,
      isLast: index === places.length - 1,
    })),
  ];
  if (shownPlaces.length < places.length) {
    items.push({ kind: 'expander', key: 'expander' });
  }
  return items;
}

export function createVisitItems(visits: readonly Visit[]): SearchItem[] {
  if (visits.length === 0) {
    return [];
  }
  return [
    { kind: 'heading', key: 'visits', section: 'visits' },
    ...visits.map((visit, index): SearchItem => ({
      kind: 'visit',
      key: visit.id,
      visit,
      isFirst: index === 0,
      isLast: index === visits.length - 1,
    })),
  ];
}
