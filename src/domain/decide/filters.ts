import { createCuisinePredicate } from '../cuisines';
import { filterPlaces } from '../filterPlaces';
import { isWithinRadius, type Coordinates } from '../geo';
import { memoizeByIdentity } from '../memoize';
import type { Place, Price } from '../place';
import type { Settings } from '../settings';
import { toMatchKey } from '../text';

export const DECIDE_MODES = ['favourite', 'new'] as const;
export const MOODS = ['comfort', 'celebrate', 'quick', 'adventurous'] as const;
export const RADII_METERS = [1000, 3000, 10_000] as const;
/** In the order in which they are tested, cheapest first. */
const FILTER_NAMES = ['maxPrice', 'mood', 'personId', 'area'] as const;

/** The settings that hold the cuisines of the moods that the user defines. */
export const MOOD_SETTING_NAMES = {
  comfort: 'comfortCuisines',
  adventurous: 'adventurousCuisines',
} as const;

export type DecideMode = (typeof DECIDE_MODES)[number];
export type Mood = (typeof MOODS)[number];
export type CuisineMood = keyof typeof MOOD_SETTING_NAMES;
export type FilterName = (typeof FILTER_NAMES)[number];

/** Null means Any. */
export interface DecideFilters {
  mode: DecideMode;
  mood: Mood | null;
  maxPrice: Price | null;
  /** A radius in meters around the device, or the name of an area. */
  area: number | string | null;
  personId: string | null;
}

export interface DecideContext extends Pick<
  Settings,
  'comfortCuisines' | 'adventurousCuisines'
> {
  places: readonly Place[];
  /** Best first. */
  rankedPlaces: readonly Place[];
  /** The device's position. Without it, nothing is within a radius. */
  position: Coordinates | null;
}

type PlacePredicate = (place: Place) => boolean;

export interface ActiveFilter {
  name: FilterName;
  isMatch: PlacePredicate;
}

export function createDefaultFilters(mode: DecideMode): DecideFilters {
  return { mode, mood: null, maxPrice: null, area: null, personId: null };
}

export function isCuisineMood(mood: Mood | null): mood is CuisineMood {
  return mood !== null && mood in MOOD_SETTING_NAMES;
}

/** Every spelling of a cuisine among `places`, once. */
export function listCuisines(places: readonly Place[]): string[] {
  const cuisines = new Set<string>();
  const addCuisine = (cuisine: string) => cuisines.add(cuisine);
  places.forEach(place => place.cuisines.forEach(addCuisine));
  return [...cuisines];
}

const getSharedCuisineCache = memoizeByIdentity(
  () => new Map<string, string[]>(),
);

/** The cuisines of the places that the user has visited with `personId`. */
export function getSharedCuisines(
  places: readonly Place[],
  personId: string,
): string[] {
  const cache = getSharedCuisineCache(places);
  const cuisines =
    cache.get(personId) ??
    listCuisines(filterPlaces(places, { personIds: [personId] }));
  cache.set(personId, cuisines);
  return cuisines;
}

/** Matches the places that have any of `cuisines`. */
export function matchCuisines(cuisines: readonly string[]): PlacePredicate {
  const isIncluded = createCuisinePredicate(cuisines);
  return place => place.cuisines.some(isIncluded);
}

function matchMood(mood: Mood, context: DecideContext): PlacePredicate {
  switch (mood) {
    case 'quick':
      return place => place.category === 'cafe' || place.price === 1;
    case 'celebrate':
      return place => place.price === 3 || place.price === 4;
    case 'comfort':
    case 'adventurous':
      return matchCuisines(context[MOOD_SETTING_NAMES[mood]]);
  }
}

function matchMaxPrice(maxPrice: Price): PlacePredicate {
  return place => place.price !== null && place.price <= maxPrice;
}

function matchArea(
  area: number | string,
  { places, position }: DecideContext,
): PlacePredicate {
  if (typeof area === 'number') {
    return ({ location }) =>
      position !== null &&
      location !== null &&
      isWithinRadius(location, position, area);
  }
  // Computes one match key for each spelling, not for each place.
  const areaKey = toMatchKey(area);
  const spellings = [...new Set(places.map(place => place.areaName))].filter(
    areaName => areaName !== null && toMatchKey(areaName) === areaKey,
  );
  return place => spellings.includes(place.areaName);
}

function matchPerson(
  personId: string,
  mode: DecideMode,
  { places }: DecideContext,
): PlacePredicate {
  return mode === 'new'
    ? matchCuisines(getSharedCuisines(places, personId))
    : place => place.personIds.includes(personId);
}

/** The filters that are not Any. */
export function getActiveFilters(
  { mode, mood, maxPrice, area, personId }: DecideFilters,
  context: DecideContext,
): ActiveFilter[] {
  const predicates = {
    mood: mood === null ? null : matchMood(mood, context),
    maxPrice: maxPrice === null ? null : matchMaxPrice(maxPrice),
    area: area === null ? null : matchArea(area, context),
    personId: personId === null ? null : matchPerson(personId, mode, context),
  };
  return FILTER_NAMES.flatMap(name => {
    const isMatch = predicates[name];
    return isMatch ? [{ name, isMatch }] : [];
  });
}
