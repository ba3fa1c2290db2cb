import {
  getDistanceMeters,
  METERS_PER_LATITUDE_DEGREE,
  type Coordinates,
} from './geo';
import type { Place } from './place';

/** How far "Log a visit" looks for a place, and the worst accuracy that it accepts of a position. */
export const NEAREST_PLACE_RADIUS_METERS = 300;

/** The pinned places within `radiusMeters` of `center`, nearest first. */
export function findNearbyPlaces(
  places: readonly Place[],
  center: Coordinates,
  radiusMeters: number,
): Place[] {
  const radiusDegrees = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const matches: { place: Place; distanceMeters: number }[] = [];
  for (const place of places) {
    const { location } = place;
    // The latitude alone rules out most places without trigonometry.
    if (location && Math.abs(location.lat - center.lat) <= radiusDegrees) {
      const distanceMeters = getDistanceMeters(center, location);
      if (distanceMeters <= radiusMeters) {
        matches.push({ place, distanceMeters });
      }
    }
  }
  return matches
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(match => match.place);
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
