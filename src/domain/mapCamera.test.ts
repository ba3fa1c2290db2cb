import { createViewport } from '../../test/createViewport';
import type { Coordinates } from './geo';
import {
  getClusterCamera,
  getFittingCamera,
  isWithinBounds,
  PLACE_ZOOM,
  WORLD_CAMERA,
} from './mapCamera';

const SIZE = { width: 280, height: 290 };
const CHICAGO = { lat: 41.9, lng: -87.66 };
const MILWAUKEE = { lat: 43.04, lng: -87.91 };
const FIJI = [
  { lat: -16.8, lng: 179.9 },
  { lat: -16.8, lng: -179.9 },
];

describe('getFittingCamera', () => {
  it('returns null for no locations', () => {
    expect(getFittingCamera([], SIZE)).toBeNull();
  });

  it('stops at street level for one location', () => {
    expect(getFittingCamera([CHICAGO], SIZE)?.zoom).toBe(PLACE_ZOOM);
  });

  it.each<[string, Coordinates[]]>([
    ['two cities', [CHICAGO, MILWAUKEE]],
    ['both sides of the antimeridian', FIJI],
  ])('shows %s', (_, locations) => {
    const camera = getFittingCamera(locations, SIZE) ?? WORLD_CAMERA;
    const { bounds } = createViewport(camera, { width: 282, height: 292 });

    expect(locations.filter(item => isWithinBounds(item, bounds))).toEqual(
      locations,
    );
  });

  it('takes the short way across the antimeridian', () => {
    expect(getFittingCamera(FIJI, SIZE)?.zoom).toBeGreaterThan(10);
  });

  it('centres on the last location when the world view cannot show all', () => {
    const tokyo = { lat: 35.68, lng: 139.77 };

    expect(getFittingCamera([CHICAGO, tokyo], SIZE)?.center).toEqual(tokyo);
  });
});

describe('getClusterCamera', () => {
  it('zooms in even if the cluster already fills the view', () => {
    const camera = getClusterCamera([CHICAGO, MILWAUKEE], SIZE, 9);

    expect(camera?.zoom).toBeGreaterThan(9);
  });

  it('returns null for places at the same location', () => {
    expect(getClusterCamera([CHICAGO, CHICAGO], SIZE, 12)).toBeNull();
  });

  it('returns null at the closest zoom', () => {
    const neighbor = { ...CHICAGO, lat: 41.9003 };

    expect(getClusterCamera([CHICAGO, neighbor], SIZE, 19)).toBeNull();
  });
});
