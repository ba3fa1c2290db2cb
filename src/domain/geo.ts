export interface Coordinates {
  lat: number;
  lng: number;
}

/** A rectangle in degrees. `west` is greater than `east` when it crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** `zoom` is the Web Mercator level at which the world is 256 × 2^zoom dp wide. */
export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE =
  EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns null for a pair that is out of range, and for 0,0, which exports use to mean "unknown". */
export function toCoordinates(lat: number, lng: number): Coordinates | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

export function areCoordinatesEqual(
  first: Coordinates | null,
  second: Coordinates | null,
): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isWithinRadius(
  location: Coordinates,
  center: Coordinates,
  radiusMeters: number,
): boolean {
  // The latitude alone rules out most pairs without trigonometry.
  return (
    Math.abs(location.lat - center.lat) <=
      radiusMeters / METERS_PER_LATITUDE_DEGREE &&
    getDistanceMeters(location, center) <= radiusMeters
  );
}
