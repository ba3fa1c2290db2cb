import { RADIANS_PER_DEGREE, type Coordinates } from './geo';

/** A Web Mercator position: `x` runs east from the antimeridian and `y` south from the top, both from 0 to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LATITUDE = 85.05;
const TILE_SIZE = 256;

/** The width of the world in dp at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectLongitude(lng: number): number {
  return (lng / 360 + 1.5) % 1;
}

export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const sine = Math.sin(clampedLat * RADIANS_PER_DEGREE);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

/** An `x` above 1 wraps around the antimeridian. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lng: (x % 1) * 360 - 180,
  };
}
