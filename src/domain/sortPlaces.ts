import { getDistanceMeters, type Coordinates } from './geo';
import type { Place } from './place';

/** Nearest to `origin` first. Places without a location come last, in their order. */
export function sortByDistance(
  places: readonly Place[],
  origin: Coordinates,
): Place[] {
  return places
    .map(place => ({
      place,
      distanceMeters: place.location
        ? getDistanceMeters(origin, place.location)
        : Number.MAX_SAFE_INTEGER,
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ place }) => place);
}

/** Newest first. Places with the same `createdAt`, such as those of one import, keep their order. */
export function compareByDateAdded(first: Place, second: Place): number {
  return (
    Number(first.createdAt < second.createdAt) -
    Number(first.createdAt > second.createdAt)
  );
}

/** Newest first. Places with the same `createdAt` are in the reverse of their order in `places`. */
export function sortByDateAdded(places: readonly Place[]): Place[] {
  return [...places].reverse().sort(compareByDateAdded);
}
