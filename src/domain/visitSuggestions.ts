import type { Coordinates } from './geo';
import { findNearbyPlaces } from './nearestPlace';
import type { Person } from './person';
import type { Place } from './place';
import { summarizeDishes } from './summarizeDishes';
import { toMatchKey } from './text';
import type { Dish, Visit } from './visit';

const NEARBY_RADIUS_METERS = 1000;
const MAX_NEARBY_COUNT = 8;
const MAX_RECENT_COUNT = 8;
const MAX_DISH_COUNT = 12;

/** Each place is in exactly one group. */
export interface PlaceGroups {
  /** Nearest first. */
  nearby: Place[];
  /** Last visited first. */
  recent: Place[];
  /** Last added first. */
  other: Place[];
}

/** Keeps a short sorted list, because sorting a whole diary takes longer than a frame. */
function findRecentPlaces(places: readonly Place[]): Place[] {
  const recent: Place[] = [];
  const getDate = (place: Place | undefined) => place?.lastVisitDate ?? '';
  for (const place of places) {
    const date = getDate(place);
    if (date > getDate(recent[MAX_RECENT_COUNT - 1])) {
      const index = recent.findIndex(other => date > getDate(other));
      recent.splice(index === -1 ? recent.length : index, 0, place);
      recent.splice(MAX_RECENT_COUNT);
    }
  }
  return recent;
}

/** Groups `places`, given in the order of addition, by how likely a visit to them is. */
export function groupPlacesForVisit(
  places: readonly Place[],
  position: Coordinates | null,
): PlaceGroups {
  const nearby = position
    ? findNearbyPlaces(places, position, NEARBY_RADIUS_METERS).slice(
        0,
        MAX_NEARBY_COUNT,
      )
    : [];
  const remaining = places.filter(place => !nearby.includes(place)).reverse();
  const recent = findRecentPlaces(remaining);
  const other = remaining.filter(place => !recent.includes(place));
  return { nearby, recent, other };
}

/** Sorts `people` by the number of places visited with each, descending. */
export function sortPeopleByPlaceCount(
  people: readonly Person[],
  places: readonly Place[],
): Person[] {
  const placeCounts = new Map<string, number>();
  const getCount = (personId: string) => placeCounts.get(personId) ?? 0;
  for (const place of places) {
    for (const personId of place.personIds) {
      placeCounts.set(personId, getCount(personId) + 1);
    }
  }
  return [...people].sort(
    (first, second) => getCount(second.id) - getCount(first.id),
  );
}

/** The dishes of `visits`, newest first, that are not in `listedDishes`. Those marked "order again" come first. */
export function suggestDishes(
  visits: readonly Pick<Visit, 'date' | 'dishes'>[],
  listedDishes: readonly Dish[],
): Dish[] {
  const listedKeys = new Set(listedDishes.map(dish => toMatchKey(dish.name)));
  return summarizeDishes(visits)
    .filter(summary => !listedKeys.has(summary.matchKey))
    .slice(0, MAX_DISH_COUNT)
    .map(({ name, again }) => ({ name, again }));
}
