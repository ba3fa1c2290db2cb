import {
  getDistanceMeters,
  toCoordinates,
  type Camera,
  type Coordinates,
} from './geo';
import { PLACE_ZOOM, WORLD_CAMERA } from './mapCamera';
import type { PlaceDraft } from './place';

/** Further out than this, one dp covers more than about 40 m. */
const MIN_PIN_ZOOM = 12;

/** A map view reports its centre with a rounding error below this distance. */
const CENTER_TOLERANCE_METERS = 0.5;

/** Where a map for placing a pin opens: the pin, the hint, the last map camera, the device or the world. */
export function getStartCamera(
  { location, locationHint }: Pick<PlaceDraft, 'location' | 'locationHint'>,
  lastCamera: Camera | null,
  devicePosition: Coordinates | null,
): Camera {
  const center =
    location ??
    locationHint ??
    (lastCamera && getPinLocation(lastCamera)) ??
    devicePosition;
  return center ? { center, zoom: PLACE_ZOOM } : (lastCamera ?? WORLD_CAMERA);
}

/** The centre of `camera`, or null if the camera is too far out to mean one building. */
export function getPinLocation({ center, zoom }: Camera): Coordinates | null {
  return zoom >= MIN_PIN_ZOOM ? toCoordinates(center.lat, center.lng) : null;
}

/** Keeps the exact `current` centre unless the map really moved, so that zooming does not move a pin. */
export function applyReportedCamera(current: Camera, reported: Camera): Camera {
  const hasMoved =
    getDistanceMeters(current.center, reported.center) >
    CENTER_TOLERANCE_METERS;
  return {
    center: hasMoved ? reported.center : current.center,
    zoom: reported.zoom,
  };
}
