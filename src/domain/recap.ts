import type { Place } from './place';
import type { BestMonth, NamedCount, Stats } from './stats';

export const MAX_TOP_PLACE_PHOTO_COUNT = 2;

const RUNNER_UP_COUNT = 2;

export interface TopPlace {
  place: Place;
  rank: number;
  rankedPlaceCount: number;
  /** In the recap's year, like `photoFileNames`. */
  visitCount: number;
  photoFileNames: string[];
}

export type RecapCard =
  | {
      kind: 'visits';
      visitCount: number;
      placeCount: number;
      visitCountsByDay: ReadonlyMap<string, number>;
    }
  | { kind: 'newPlaces'; firstPlace: Place; places: Place[] }
  | ({ kind: 'topPlace' } & TopPlace)
  | { kind: 'topCuisine'; cuisine: NamedCount; runnersUp: NamedCount[] }
  | { kind: 'topCompanion'; companion: NamedCount; runnersUp: NamedCount[] }
  | ({
      kind: 'bestMonth';
      visitCountsByMonth: ReadonlyMap<string, number>;
    } & BestMonth);

export type RecapCardKind = RecapCard['kind'];

export interface Recap {
  year: number;
  cards: RecapCard[];
}

/** The cards of one year, in order. A card without data is left out. */
export function createRecapCards(
  stats: Stats,
  newPlaces: Place[],
  topPlace: TopPlace | null,
): RecapCard[] {
  const { visitCount, placeCount, bestMonth } = stats;
  const { visitCountsByDay, visitCountsByMonth } = stats;
  const [firstPlace] = newPlaces;
  const [cuisine, ...otherCuisines] = stats.cuisines;
  const [companion, ...otherCompanions] = stats.companions;

  const cards: RecapCard[] = [];
  if (visitCount > 0) {
    cards.push({ kind: 'visits', visitCount, placeCount, visitCountsByDay });
  }
  if (firstPlace) {
    cards.push({ kind: 'newPlaces', firstPlace, places: newPlaces });
  }
  if (topPlace) {
    cards.push({ kind: 'topPlace', ...topPlace });
  }
  if (cuisine) {
    const runnersUp = otherCuisines.slice(0, RUNNER_UP_COUNT);
    cards.push({ kind: 'topCuisine', cuisine, runnersUp });
  }
  if (companion) {
    const runnersUp = otherCompanions.slice(0, RUNNER_UP_COUNT);
    cards.push({ kind: 'topCompanion', companion, runnersUp });
  }
  if (bestMonth) {
    cards.push({ kind: 'bestMonth', ...bestMonth, visitCountsByMonth });
  }
  return cards;
}

/**
 * The year whose recap Stats offers for all time: the latest of `visitYears`, which are
 * newest first. In January the year that just ended takes precedence.
 */
export function getDefaultRecapYear(
  visitYears: readonly number[],
  now: Date,
): number | null {
  const previousYear = now.getFullYear() - 1;
  const isJanuary = now.getMonth() === 0;
  return isJanuary && visitYears.includes(previousYear)
    ? previousYear
    : (visitYears[0] ?? null);
}
