import type { Place } from '../place';
import {
  getActiveFilters,
  type DecideContext,
  type DecideFilters,
  type DecideMode,
  type FilterName,
} from './filters';

export interface Candidate {
  place: Place;
  /** Proportional to the chance of being drawn. */
  weight: number;
}

export interface Exclusion {
  filterName: FilterName;
  /** How many places of the pool fail this filter. */
  excludedCount: number;
  /** How many of them fail no other filter, and so match once this one is relaxed. */
  gainedCount: number;
}

/** The places that `mode` draws from, before filtering: the top third of the ranking, or every Want place. */
export function getPool(
  mode: DecideMode,
  { places, rankedPlaces }: Pick<DecideContext, 'places' | 'rankedPlaces'>,
): readonly Place[] {
  return mode === 'favourite'
    ? rankedPlaces.slice(0, Math.ceil(rankedPlaces.length / 3))
    : places.filter(place => place.status === 'want');
}

/** The places that match every filter. A favourite's weight falls linearly with its rank. */
export function findCandidates(
  filters: DecideFilters,
  context: DecideContext,
): Candidate[] {
  const pool = getPool(filters.mode, context);
  const activeFilters = getActiveFilters(filters, context);
  const candidates: Candidate[] = [];
  pool.forEach((place, index) => {
    if (activeFilters.every(filter => filter.isMatch(place))) {
      const weight = filters.mode === 'favourite' ? pool.length - index : 1;
      candidates.push({ place, weight });
    }
  });
  return candidates;
}

/**
 * The filter whose removal adds the most matches; of equals, the one that excludes the most
 * places. Null if no filter excludes anything.
 */
export function findNarrowestFilter(
  filters: DecideFilters,
  context: DecideContext,
): Exclusion | null {
  const tallies = getActiveFilters(filters, context).map(filter => ({
    isMatch: filter.isMatch,
    exclusion: { filterName: filter.name, excludedCount: 0, gainedCount: 0 },
  }));
  for (const place of getPool(filters.mode, context)) {
    const failed = tallies.filter(tally => !tally.isMatch(place));
    for (const { exclusion } of failed) {
      exclusion.excludedCount += 1;
      exclusion.gainedCount += failed.length === 1 ? 1 : 0;
    }
  }
  const [narrowest] = tallies
    .map(tally => tally.exclusion)
    .filter(exclusion => exclusion.excludedCount > 0)
    .sort(
      (first, second) =>
        second.gainedCount - first.gainedCount ||
        second.excludedCount - first.excludedCount,
    );
  return narrowest ?? null;
}
