import { MS_PER_DAY } from '../calendar';
import { groupByKey } from '../collections';
import type { Place } from '../place';
import type { Candidate } from './findCandidates';

export const SUGGESTION_COUNT = 3;

const RECENT_VISIT_MS = 14 * MS_PER_DAY;

/** Returns a number from 0 up to, but not including, 1. */
type Random = () => number;

interface Draw {
  /** The suggestions, in the order of their cards. */
  placeIds: readonly string[];
  /** The suggestions of the earlier draws with the same filters. */
  shownIds: ReadonlySet<string>;
}

export const EMPTY_DRAW: Draw = { placeIds: [], shownIds: new Set() };

export function wasVisitedRecently(place: Place, now: Date): boolean {
  return (
    place.lastVisitDate !== null &&
    now.getTime() - Date.parse(place.lastVisitDate) < RECENT_VISIT_MS
  );
}

/** A candidate is drawn only when no lower tier has any left. */
function getTier(place: Place, previous: Draw, now: Date): number {
  const recencyTier = wasVisitedRecently(place, now) ? 3 : 0;
  if (previous.placeIds.includes(place.id)) {
    return recencyTier + 2;
  }
  return recencyTier + (previous.shownIds.has(place.id) ? 1 : 0);
}

function pickWeightedIndex(
  candidates: readonly Candidate[],
  random: Random,
): number {
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0);
  let remainingWeight = Math.floor(random() * totalWeight);
  return candidates.findIndex(({ weight }) => {
    remainingWeight -= weight;
    return remainingWeight < 0;
  });
}

function drawPlaceIds(
  candidates: readonly Candidate[],
  count: number,
  previous: Draw,
  now: Date,
  random: Random,
): string[] {
  const tiers = [
    ...groupByKey(candidates, ({ place }) => getTier(place, previous, now)),
  ].sort(([first], [second]) => first - second);
  const drawn: Candidate[] = [];
  for (const [, remaining] of tiers) {
    while (drawn.length < count && remaining.length > 0) {
      drawn.push(...remaining.splice(pickWeightedIndex(remaining, random), 1));
    }
  }
  return drawn.map(({ place }) => place.id);
}

/**
 * Draws up to three candidates by weight, without replacement. Places visited in the last
 * 14 days only fill the remaining cards. Otherwise, places that `previous` has not shown come first.
 */
export function drawSuggestions(
  candidates: readonly Candidate[],
  previous: Draw,
  now: Date,
  random: Random,
): Draw {
  return {
    placeIds: drawPlaceIds(candidates, SUGGESTION_COUNT, previous, now, random),
    shownIds: new Set([...previous.shownIds, ...previous.placeIds]),
  };
}

/** Keeps the suggestions of `draw` that are still candidates, and draws only for the free cards. */
export function refillSuggestions(
  candidates: readonly Candidate[],
  draw: Draw,
  now: Date,
  random: Random,
): Draw {
  const keptIds = draw.placeIds.filter(placeId =>
    candidates.some(({ place }) => place.id === placeId),
  );
  const others = candidates.filter(({ place }) => !keptIds.includes(place.id));
  const freeCount = SUGGESTION_COUNT - keptIds.length;
  return {
    ...draw,
    placeIds: [
      ...keptIds,
      ...drawPlaceIds(others, freeCount, draw, now, random),
    ],
  };
}
