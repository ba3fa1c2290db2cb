import {
  getDistanceMeters,
  type Bounds,
  type Camera,
  type Coordinates,
  type Viewport,
} from './geo';
import {
  getWorldSize,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
} from './mercator';
import type { Place } from './place';

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

export const WORLD_CAMERA: Camera = { center: { lat: 25, lng: 10 }, zoom: 2 };
export const NEIGHBOURHOOD_ZOOM = 14;
export const PLACE_ZOOM = 16;

const MAX_CLUSTER_ZOOM = 19;
const MIN_CLUSTER_ZOOM_STEP = 0.5;
const SAME_LOCATION_METERS = 10;

export function isWithinBounds(
  { lat, lng }: Coordinates,
  { south, west, north, east }: Bounds,
): boolean {
  const isWithinLongitudes =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isWithinLongitudes && lat >= south && lat <= north;
}

/** The shortest eastward arc over all of `locations`, in world widths: the world without its widest gap. */
function getLongitudeArc(locations: readonly Coordinates[]) {
  const sortedXs = Float64Array.from(locations, ({ lng }) =>
    projectLongitude(lng),
  ).sort();
  let previousX = (sortedXs[sortedXs.length - 1] ?? 0) - 1;
  let start = 0;
  let widestGap = 0;
  for (const x of sortedXs) {
    if (x - previousX > widestGap) {
      widestGap = x - previousX;
      start = x;
    }
    previousX = x;
  }
  return { start, length: Math.max(0, 1 - widestGap) };
}

/**
 * The closest camera, up to `maxZoom`, that shows all of `locations` within `size`. If even the
 * world view is too narrow, it centres on the last location. Returns null for no locations.
 */
export function getFittingCamera(
  locations: readonly Coordinates[],
  size: Size,
  maxZoom = PLACE_ZOOM,
): Camera | null {
  const lastLocation = locations[locations.length - 1];
  if (!lastLocation) {
    return null;
  }
  let north = lastLocation.lat;
  let south = lastLocation.lat;
  for (const { lat } of locations) {
    north = Math.max(north, lat);
    south = Math.min(south, lat);
  }
  const top = projectLatitude(north);
  const bottom = projectLatitude(south);
  const arc = getLongitudeArc(locations);
  const worldSize = Math.min(
    size.width / arc.length,
    size.height / (bottom - top),
  );
  const zoom = Math.min(maxZoom, Math.log2(worldSize / getWorldSize(0)));
  if (zoom < WORLD_CAMERA.zoom) {
    return { center: lastLocation, zoom: WORLD_CAMERA.zoom };
  }
  const x = arc.start + arc.length / 2;
  return { center: unprojectPoint({ x, y: (top + bottom) / 2 }), zoom };
}

/** The camera that spreads out a cluster of `locations`, or null if zooming in cannot separate them. */
export function getClusterCamera(
  locations: readonly Coordinates[],
  size: Size,
  currentZoom: number,
): Camera | null {
  const camera = getFittingCamera(locations, size, MAX_CLUSTER_ZOOM);
  const minZoom = currentZoom + MIN_CLUSTER_ZOOM_STEP;
  if (!camera || minZoom > MAX_CLUSTER_ZOOM) {
    return null;
  }
  const isSameLocation = locations.every(
    location =>
      getDistanceMeters(location, camera.center) < SAME_LOCATION_METERS,
  );
  return isSameLocation
    ? null
    : { center: camera.center, zoom: Math.max(camera.zoom, minZoom) };
}

/** How many dp `location` is drawn below the centre of `camera`. */
export function getVerticalOffset(
  location: Coordinates,
  { center, zoom }: Camera,
): number {
  return (
    (projectLatitude(location.lat) - projectLatitude(center.lat)) *
    getWorldSize(zoom)
  );
}

export function isAnyPlaceInView(
  places: readonly Pick<Place, 'location'>[],
  { bounds }: Viewport,
): boolean {
  return places.some(
    ({ location }) => location !== null && isWithinBounds(location, bounds),
  );
}
