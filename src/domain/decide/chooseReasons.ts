import { MS_PER_DAY } from '../calendar';
import { createCuisinePredicate } from '../cuisines';
import { isWithinRadius } from '../geo';
import { memoizeByIdentity } from '../memoize';
import type { Place } from '../place';
import { toVisitDate } from '../visitDate';
import { wasVisitedRecently } from './drawSuggestions';
import {
  getSharedCuisines,
  listCuisines,
  matchCuisines,
  type DecideContext,
  type DecideFilters,
} from './filters';
import { getPool } from './findCandidates';

const LONG_ABSENCE_MS = 45 * MS_PER_DAY;
const NEARBY_METERS = 1000;

/** Each `date` is a visit date. */
export type Reason =
  | { kind: 'notSince' | 'visitedRecently' | 'savedIn'; date: string }
  | { kind: 'orderAgain'; dishName: string }
  | { kind: 'rank'; rank: number }
  | { kind: 'sharedCuisine' | 'untriedCuisine'; cuisine: string }
  | { kind: 'likeFavourite'; favouriteName: string }
  | { kind: 'nearby' };

interface ReasonContext extends DecideContext {
  now: Date;
  /** By place id, a dish that the user would order again. */
  dishNames: ReadonlyMap<string, string>;
}

export interface Suggestion {
  place: Place;
  reason: Reason;
}

/** The reasons that apply to a place, strongest first, and one that always applies. */
interface ReasonChoices {
  preferred: Reason[];
  fallback: Reason;
}

const listTriedCuisines = memoizeByIdentity((places: readonly Place[]) =>
  listCuisines(places.filter(place => place.status === 'been')),
);

function findCommonCuisine(place: Place, cuisines: readonly string[]) {
  return place.cuisines.find(createCuisinePredicate(cuisines));
}

function listFavouriteReasons(
  place: Place,
  { now, dishNames, rankedPlaces }: ReasonContext,
): ReasonChoices {
  const preferred: Reason[] = [];
  const date = place.lastVisitDate;
  if (date && wasVisitedRecently(place, now)) {
    preferred.push({ kind: 'visitedRecently', date });
  }
  if (date && now.getTime() - Date.parse(date) >= LONG_ABSENCE_MS) {
    preferred.push({ kind: 'notSince', date });
  }
  const dishName = dishNames.get(place.id);
  if (dishName) {
    preferred.push({ kind: 'orderAgain', dishName });
  }
  const rank = rankedPlaces.indexOf(place) + 1;
  return { preferred, fallback: { kind: 'rank', rank } };
}

function listNewReasons(
  place: Place,
  sharedCuisines: readonly string[],
  context: ReasonContext,
): ReasonChoices {
  const { places, position } = context;
  const preferred: Reason[] = [];
  const sharedCuisine = findCommonCuisine(place, sharedCuisines);
  if (sharedCuisine) {
    preferred.push({ kind: 'sharedCuisine', cuisine: sharedCuisine });
  }
  const favourite = getPool('favourite', context).find(
    matchCuisines(place.cuisines),
  );
  if (favourite) {
    preferred.push({ kind: 'likeFavourite', favouriteName: favourite.name });
  }
  const [cuisine] = place.cuisines;
  if (cuisine && !findCommonCuisine(place, listTriedCuisines(places))) {
    preferred.push({ kind: 'untriedCuisine', cuisine });
  }
  if (
    position &&
    place.location &&
    isWithinRadius(place.location, position, NEARBY_METERS)
  ) {
    preferred.push({ kind: 'nearby' });
  }
  const date = toVisitDate(new Date(place.createdAt));
  return { preferred, fallback: { kind: 'savedIn', date } };
}

/** Gives each place its strongest reason of a kind that no earlier card uses. */
export function chooseReasons(
  places: readonly Place[],
  { mode, personId }: DecideFilters,
  context: ReasonContext,
): Suggestion[] {
  const sharedCuisines =
    mode === 'new' && personId !== null
      ? getSharedCuisines(context.places, personId)
      : [];
  const usedKinds = new Set<Reason['kind']>();
  return places.map(place => {
    const { preferred, fallback } =
      mode === 'favourite'
        ? listFavouriteReasons(place, context)
        : listNewReasons(place, sharedCuisines, context);
    const reason =
      preferred.find(({ kind }) => !usedKinds.has(kind)) ?? fallback;
    usedKinds.add(reason.kind);
    return { place, reason };
  });
}
