import {
  getWrappedDistanceX,
  type Cluster,
  type PinnedPlace,
  type PlacePoint,
} from './clusterCells';
import { createClusterGrid, projectViewport } from './clusterGrid';
import { createClusterLayer, type ClusterLayer } from './clusterLayer';
import type { Viewport } from './geo';
import { memoizeByIdentity, memoizeByValue } from './memoize';
import { projectLatitude, projectLongitude } from './mercator';
import type { Place } from './place';

/** With the selected pin, the map view receives at most 300 markers. */
export const MAX_CLUSTER_COUNT = 299;

/** Clusters by tile. A tile keeps its array from one viewport to the next, so its markers can be cached. */
export type ClusterGroups = readonly (readonly Cluster[])[];

export interface ClusterIndex {
  getLayer: (tilesPerWorldSide: number) => ClusterLayer;
}

export function hasPin(place: Place): place is PinnedPlace {
  return place.location !== null;
}

/** An edit replaces the `Place` object, so a point is never stale. */
const projectPlace = memoizeByIdentity((place: PinnedPlace): PlacePoint => ({
  place,
  x: projectLongitude(place.location.lng),
  y: projectLatitude(place.location.lat),
}));

/** Projects the places that have a pin, each once for any number of filters and viewports. */
export function projectPlaces(places: readonly Place[]): PlacePoint[] {
  return places.filter(hasPin).map(projectPlace);
}

/** Does no work until a viewport needs it, and then caches the clusters by zoom and tile. */
export function createClusterIndex(
  points: readonly PlacePoint[],
): ClusterIndex {
  return {
    getLayer: memoizeByValue(tilesPerWorldSide =>
      createClusterLayer(points, tilesPerWorldSide),
    ),
  };
}

/** The `MAX_CLUSTER_COUNT` clusters nearest to `viewport`, which include every visible one. */
function findNearestClusters(
  clusters: readonly Cluster[],
  viewport: Viewport,
): Cluster[] {
  const { left, top, width, height } = projectViewport(viewport);
  const centerX = (left + width / 2) % 1;
  return clusters
    .map(cluster => {
      const { x, y } = cluster;
      const distanceX = getWrappedDistanceX(x, centerX) - width / 2;
      const distance = Math.max(0, distanceX, top - y, y - top - height);
      return { cluster, distance };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_CLUSTER_COUNT)
    .map(({ cluster }) => cluster);
}

/** Groups the places of `index` in and around `viewport` into at most `MAX_CLUSTER_COUNT` clusters. */
export function clusterPlaces(
  index: ClusterIndex,
  viewport: Viewport,
): ClusterGroups {
  const grid = createClusterGrid(viewport, MAX_CLUSTER_COUNT);
  const getTileClusters = index.getLayer(grid.tilesPerWorldSide);
  const groups = grid.tileIndexes.map(getTileClusters);
  const clusterCount = groups.reduce((sum, group) => sum + group.length, 0);
  return clusterCount <= MAX_CLUSTER_COUNT
    ? groups
    : [findNearestClusters(groups.flat(), viewport)];
}
