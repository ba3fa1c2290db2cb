import { isWithinRadius, type Coordinates } from './geo';
import type { Place } from './place';
import { sortByDistance } from './sortPlaces';

/** How far "Log a visit" looks for a place, and the worst accuracy that it accepts of a position. */
export const NEAREST_PLACE_RADIUS_METERS = 300;

/** The pinned places within `radiusMeters` of `center`, nearest first. */
export function findNearbyPlaces(
  places: readonly Place[],
  center: Coordinates,
  radiusMeters: number,
): Place[] {
  const nearbyPlaces = places.filter(
    ({ location }) =>
      location && isWithinRadius(location, center, radiusMeters),
  );
  return sortByDistance(nearbyPlaces, center);
}

/** The nearest Been or Want place within 300 m of `center`. */
export function findNearestPlace(
  places: readonly Place[],
  center: Coordinates,
): Place | null {
  return (
    findNearbyPlaces(places, center, NEAREST_PLACE_RADIUS_METERS)[0] ?? null
  );
}
