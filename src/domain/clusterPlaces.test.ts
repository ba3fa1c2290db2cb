import fc from 'fast-check';
import { createPlace } from '../../test/createPlace';
import { createViewport } from '../../test/createViewport';
import type { Cluster, PlacePoint } from './clusterCells';
import {
  clusterPlaces,
  createClusterIndex,
  MAX_CLUSTER_COUNT,
  projectPlaces,
} from './clusterPlaces';
import type { Coordinates, Viewport } from './geo';
import { isWithinBounds } from './mapCamera';
import { getWorldSize, projectLatitude, unprojectPoint } from './mercator';

const SEED = 7;
const MARKER_SIZE = 44;
const CHICAGO = { lat: 41.9, lng: -87.66 };
const ANTIMERIDIAN = { lat: -16.8, lng: 180 };

function createPoints(locations: readonly Coordinates[]) {
  return projectPlaces(
    locations.map((location, index) => createPlace(`${index}`, { location })),
  );
}

/** 2,000 points within 0.1 degrees of `center`. */
function scatterPoints(center: Coordinates) {
  const offset = fc.noBias(fc.integer({ min: -100_000, max: 100_000 }));
  const offsets = fc.sample(fc.tuple(offset, offset), {
    seed: SEED,
    numRuns: 2000,
  });
  return createPoints(
    offsets.map(([latOffset, lngOffset]) => ({
      lat: center.lat + latOffset / 1e6,
      lng: ((center.lng + lngOffset / 1e6 + 540) % 360) - 180,
    })),
  );
}

function listClusters(points: readonly PlacePoint[], viewport: Viewport) {
  return clusterPlaces(createClusterIndex(points), viewport).flat();
}

/** The smallest distance in dp between the centres of the markers as the map views draw them. */
function getMinMarkerDistance(clusters: readonly Cluster[], zoom: number) {
  const worldSize = getWorldSize(zoom);
  const centers = clusters.map(({ x, y, places }) => ({
    x: x * worldSize,
    y:
      places.length === 1
        ? projectLatitude(places[0].location.lat) * worldSize - MARKER_SIZE / 2
        : y * worldSize,
  }));
  return Math.min(
    ...centers.flatMap((first, index) =>
      centers
        .slice(0, index)
        .map(second => Math.hypot(first.x - second.x, first.y - second.y)),
    ),
  );
}

function getPlaceIds(clusters: readonly Cluster[]): string[] {
  return clusters.flatMap(({ places }) => places.map(place => place.id));
}

it('leaves out a place without a pin', () => {
  expect(projectPlaces([createPlace('Osteria')])).toEqual([]);
});

it.each([
  [10, 1],
  [16, 2],
])('at zoom %d, draws places 200 m apart as %d markers', (zoom, expected) => {
  const points = createPoints([CHICAGO, { ...CHICAGO, lat: 41.9018 }]);
  const viewport = createViewport({ center: CHICAGO, zoom });

  expect(listClusters(points, viewport)).toHaveLength(expected);
});

it('merges two close places on either side of a cell boundary', () => {
  const points = createPoints([
    { lat: 0.0001, lng: 10 },
    { lat: -0.0001, lng: 10 },
  ]);
  const viewport = createViewport({ center: { lat: 0, lng: 10 }, zoom: 4 });

  expect(listClusters(points, viewport)).toHaveLength(1);
});

it('merges two close places on either side of the antimeridian', () => {
  const points = createPoints([
    { ...ANTIMERIDIAN, lng: 179.999 },
    { ...ANTIMERIDIAN, lng: -179.999 },
  ]);
  const viewport = createViewport({ center: ANTIMERIDIAN, zoom: 10 });

  expect(listClusters(points, viewport)).toHaveLength(1);
});

it.each([
  [90, 0],
  [90, 21],
  [-90, 0],
  [-90, 21],
])('draws a place at latitude %d at zoom %d', (lat, zoom) => {
  const center = { lat, lng: 180 };
  const viewport = createViewport({ center, zoom });

  expect(listClusters(createPoints([center]), viewport)).toHaveLength(1);
});

it('evicts a cached tile during a long pan', () => {
  const index = createClusterIndex(createPoints([CHICAGO]));
  const findClusterAt = (lat: number) => {
    const viewport = createViewport({ center: { ...CHICAGO, lat }, zoom: 17 });
    return clusterPlaces(index, viewport).flat()[0];
  };
  const cachedCluster = findClusterAt(CHICAGO.lat);

  for (let step = 1; step <= 100; step += 1) {
    findClusterAt(CHICAGO.lat + step / 100);
  }

  expect(findClusterAt(CHICAGO.lat)).not.toBe(cachedCluster);
  expect(findClusterAt(CHICAGO.lat)).toEqual(cachedCluster);
});

it('clusters a long chain of overlapping pins without overflowing the stack', () => {
  const zoom = 17;
  const spacing = (MARKER_SIZE - 0.001) / getWorldSize(zoom);
  const getLocation = (index: number) =>
    unprojectPoint({ x: 0.6, y: 0.5 + (index + 0.9) * spacing });
  const points = createPoints(
    Array.from({ length: 20_000 }, (_, index) => getLocation(index)),
  );
  const viewport = createViewport({ center: getLocation(0), zoom });

  expect(getPlaceIds(listClusters(points, viewport))).toContain('0');
});

describe('with dense places', () => {
  const points = scatterPoints(CHICAGO);

  it.each([11, 12, 12.4, 13, 13.5, 14, 15])(
    'draws no marker over another at zoom %d',
    zoom => {
      const viewport = createViewport({ center: CHICAGO, zoom });

      const clusters = listClusters(points, viewport);

      expect(getMinMarkerDistance(clusters, zoom)).toBeGreaterThan(
        MARKER_SIZE - 0.5,
      );
    },
  );
});

describe.each([
  ['in a city', CHICAGO],
  ['across the antimeridian', ANTIMERIDIAN],
])('with many places %s', (_, center) => {
  const points = scatterPoints(center);
  const zooms = fc.integer({ min: 0, max: 180 }).map(tenths => tenths / 10);

  it('never exceeds the cluster limit, even on a large screen', () => {
    fc.assert(
      fc.property(zooms, fc.integer({ min: 320, max: 1400 }), (zoom, side) => {
        const size = { width: side, height: side };
        const viewport = createViewport({ center, zoom }, size);

        expect(listClusters(points, viewport).length).toBeLessThanOrEqual(
          MAX_CLUSTER_COUNT,
        );
      }),
      { seed: SEED },
    );
  });

  it('puts each visible place in exactly one cluster', () => {
    fc.assert(
      fc.property(zooms, zoom => {
        const viewport = createViewport({ center, zoom });
        const visibleIds = new Set(
          points
            .filter(({ place }) =>
              isWithinBounds(place.location, viewport.bounds),
            )
            .map(({ place }) => place.id),
        );

        const clusteredIds = getPlaceIds(listClusters(points, viewport));

        expect(clusteredIds.filter(id => visibleIds.has(id)).sort()).toEqual(
          [...visibleIds].sort(),
        );
      }),
      { seed: SEED },
    );
  });

  it('gives the same clusters whatever viewports came before', () => {
    const index = createClusterIndex(points);
    const latOffsets = fc.integer({ min: -100, max: 100 });
    fc.assert(
      fc.property(zooms, latOffsets, (zoom, latOffset) => {
        const lat = center.lat + latOffset / 1000;
        const viewport = createViewport({ center: { ...center, lat }, zoom });

        expect(getPlaceIds(clusterPlaces(index, viewport).flat())).toEqual(
          getPlaceIds(listClusters(points, viewport)),
        );
      }),
      { seed: SEED },
    );
  });

  it('keeps the clusters that stay in view during a pan', () => {
    const before = createViewport({ center, zoom: 13 });
    const after = createViewport({
      center: { lat: center.lat + 0.021, lng: center.lng - 0.013 },
      zoom: 13,
    });
    const isInBoth = (cluster: Cluster) =>
      isWithinBounds(unprojectPoint(cluster), before.bounds) &&
      isWithinBounds(unprojectPoint(cluster), after.bounds);
    const expected = listClusters(points, before).filter(isInBoth);

    const actual = listClusters(points, after).filter(isInBoth);

    expect(expected.length).toBeGreaterThan(20);
    expect(actual).toEqual(expected);
  });
});
