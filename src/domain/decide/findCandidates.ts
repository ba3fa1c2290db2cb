import { memoizeByIdentity } from '../memoize';
import type { Place } from '../place';
import {
  getActiveFilters,
  type ActiveFilter,
  type DecideContext,
  type DecideFilters,
  type DecideMode,
  type FilterName,
} from './filters';

export interface Candidate {
  place: Place;
  /** A whole number, proportional to the chance of being drawn. A favourite's falls linearly with its rank. */
  weight: number;
}

interface Exclusion {
  filterName: FilterName;
  /** How many places of the pool fail this filter. */
  excludedCount: number;
  /** How many places match once this filter is Any. */
  relaxedMatchCount: number;
}

const listWantPlaces = memoizeByIdentity((places: readonly Place[]) =>
  places.filter(place => place.status === 'want'),
);

/** The places that `mode` draws from, before filtering: the top third of the ranking, or every Want place. */
export function getPool(
  mode: DecideMode,
  { places, rankedPlaces }: Pick<DecideContext, 'places' | 'rankedPlaces'>,
): readonly Place[] {
  return mode === 'favourite'
    ? rankedPlaces.slice(0, Math.ceil(rankedPlaces.length / 3))
    : listWantPlaces(places);
}

function applyFilters(
  places: readonly Place[],
  activeFilters: readonly ActiveFilter[],
): readonly Place[] {
  return activeFilters.reduce(
    (matches, { isMatch }) => matches.filter(isMatch),
    places,
  );
}

/** The places of the pool that match every filter, in the pool's order. */
export function findCandidates(
  filters: DecideFilters,
  context: DecideContext,
): Candidate[] {
  const pool = getPool(filters.mode, context);
  const matches = applyFilters(pool, getActiveFilters(filters, context));
  if (filters.mode === 'new') {
    return matches.map(place => ({ place, weight: 1 }));
  }
  const matchSet = new Set(matches);
  return pool
    .map((place, rankIndex) => ({ place, weight: pool.length - rankIndex }))
    .filter(({ place }) => matchSet.has(place));
}

/**
 * The filter whose removal adds the most matches; of equals, the one that excludes the most
 * places. Null if no filter excludes anything.
 */
export function findNarrowestFilter(
  filters: DecideFilters,
  context: DecideContext,
): Exclusion | null {
  const pool = getPool(filters.mode, context);
  const matchesByFilter = getActiveFilters(filters, context)
    .map(filter => ({ filter, matches: pool.filter(filter.isMatch) }))
    .sort((first, second) => first.matches.length - second.matches.length);

  const [narrowest] = matchesByFilter
    .map(({ filter, matches }) => {
      // Starting from the fewest matches keeps the remaining passes short.
      const [first, ...rest] = matchesByFilter.filter(
        other => other.filter !== filter,
      );
      const relaxedMatches = applyFilters(
        first?.matches ?? pool,
        rest.map(other => other.filter),
      );
      return {
        filterName: filter.name,
        excludedCount: pool.length - matches.length,
        relaxedMatchCount: relaxedMatches.length,
      };
    })
    .filter(exclusion => exclusion.excludedCount > 0)
    .sort(
      (first, second) =>
        second.relaxedMatchCount - first.relaxedMatchCount ||
        second.excludedCount - first.excludedCount,
    );
  return narrowest ?? null;
}
