import type { Camera, Viewport } from '../src/domain/geo';
import type { Size } from '../src/domain/mapCamera';
import {
  getWorldSize,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
} from '../src/domain/mercator';

const PHONE_SIZE: Size = { width: 430, height: 850 };

/** What a map view of `size` reports for `camera`. */
export function createViewport(camera: Camera, size = PHONE_SIZE): Viewport {
  const worldSize = getWorldSize(camera.zoom);
  const x = projectLongitude(camera.center.lng);
  const y = projectLatitude(camera.center.lat);
  const halfWidth = size.width / 2 / worldSize;
  const halfHeight = size.height / 2 / worldSize;
  const northWest = unprojectPoint({ x: x + 1 - halfWidth, y: y - halfHeight });
  const southEast = unprojectPoint({ x: x + halfWidth, y: y + halfHeight });
  const isWholeWorld = size.width >= worldSize;
  return {
    ...camera,
    bounds: {
      south: southEast.lat,
      west: isWholeWorld ? -180 : northWest.lng,
      north: northWest.lat,
      east: isWholeWorld ? 180 : southEast.lng,
    },
  };
}
