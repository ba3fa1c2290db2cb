import { createClusterGrid, type ClusterGrid } from './clusterGrid';
import type { Coordinates, Viewport } from './geo';
import {
  projectLatitude,
  projectLongitude,
  unprojectPoint,
  type WorldPoint,
} from './mercator';
import type { Place } from './place';

/** With the selected pin, the map view receives at most 300 markers. */
export const MAX_CLUSTER_COUNT = 299;

/** Adjacent cells whose markers are closer than this fraction of a cell overlap. */
const OVERLAP_DISTANCE = 0.9;

/** A pin's head is this fraction of a cell above its location; a cluster's disc is centred on it. */
const PIN_HEAD_OFFSET = 0.6;

export type PinnedPlace = Place & { location: Coordinates };

export interface PlacePoint extends WorldPoint {
  place: PinnedPlace;
}

/** One marker's places. A cluster of one place is a pin. */
export interface Cluster {
  location: Coordinates;
  places: [PinnedPlace, ...PinnedPlace[]];
}

/** `x` and `y` are the mean position of `places`. */
interface Cell extends WorldPoint {
  index: number;
  places: Cluster['places'];
  /** The cell with the most places among those that overlap this one, if it has precedence. */
  parent: Cell | null;
}

export function hasPin(place: Place): place is PinnedPlace {
  return place.location !== null;
}

/** Projects the places that have a pin, once for any number of viewports. */
export function projectPlaces(places: readonly Place[]): PlacePoint[] {
  return places.filter(hasPin).map(place => ({
    place,
    x: projectLongitude(place.location.lng),
    y: projectLatitude(place.location.lat),
  }));
}

/** Returns the cells of `grid` in row-major order; an empty cell is undefined. */
function assignToCells(points: readonly PlacePoint[], grid: ClusterGrid) {
  const { cellsPerWorldSide, firstColumn, firstRow, columnCount, rowCount } =
    grid;
  const { floor } = Math;
  const cells = new Array<Cell | undefined>(columnCount * rowCount);
  points.forEach(({ place, x, y }) => {
    const row = floor(y * cellsPerWorldSide) - firstRow;
    if (row < 0 || row >= rowCount) {
      return;
    }
    const column =
      (floor(x * cellsPerWorldSide) - firstColumn + cellsPerWorldSide) %
      cellsPerWorldSide;
    if (column >= columnCount) {
      return;
    }
    const index = row * columnCount + column;
    const cell = cells[index];
    if (cell) {
      const placeCount = cell.places.push(place);
      cell.x += (x - cell.x) / placeCount;
      cell.y += (y - cell.y) / placeCount;
    } else {
      cells[index] = { index, x, y, places: [place], parent: null };
    }
  });
  return cells;
}

function hasPrecedence(first: Cell, second: Cell): boolean {
  const countDifference = first.places.length - second.places.length;
  return (countDifference || second.index - first.index) > 0;
}

function updateParent(cell: Cell, neighbor: Cell): void {
  if (hasPrecedence(neighbor, cell.parent ?? cell)) {
    cell.parent = neighbor;
  }
}

/**
 * Merges each cell into the overlapping neighbour that has precedence, unless that neighbour
 * has a parent itself. The result depends on no cell more than two away, so panning keeps it.
 */
function mergeOverlappingCells(
  cells: readonly (Cell | undefined)[],
  { cellsPerWorldSide, columnCount }: ClusterGrid,
): Cell[] {
  const occupiedCells = cells.filter(cell => cell !== undefined);
  const maxSquaredDistance = (OVERLAP_DISTANCE / cellsPerWorldSide) ** 2;
  const pinHeadOffset = PIN_HEAD_OFFSET / cellsPerWorldSide;
  const getMarkerY = ({ y, places }: Cell) =>
    places.length === 1 ? y - pinHeadOffset : y;
  // The neighbour to the east and the three to the south cover each adjacent pair once.
  for (const offset of [1, columnCount - 1, columnCount, columnCount + 1]) {
    occupiedCells.forEach(cell => {
      const neighbor = cells[cell.index + offset];
      if (!neighbor) {
        return;
      }
      const deltaX = cell.x - neighbor.x;
      const deltaY = getMarkerY(cell) - getMarkerY(neighbor);
      if (deltaX * deltaX + deltaY * deltaY < maxSquaredDistance) {
        updateParent(cell, neighbor);
        updateParent(neighbor, cell);
      }
    });
  }

  const remainingCells: Cell[] = [];
  for (const cell of occupiedCells) {
    if (cell.parent && !cell.parent.parent) {
      cell.parent.places.push(...cell.places);
    } else {
      remainingCells.push(cell);
    }
  }
  return remainingCells;
}

/** Keeps the `MAX_CLUSTER_COUNT` cells nearest to the viewport, which include every visible one. */
function dropFarthestCells(cells: Cell[], viewport: Viewport): Cell[] {
  if (cells.length <= MAX_CLUSTER_COUNT) {
    return cells;
  }
  const { bounds, center } = viewport;
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  const centerX = projectLongitude(center.lng);
  const halfWidth = (centerX - projectLongitude(bounds.west) + 1) % 1;
  return cells
    .map(cell => {
      const deltaX = Math.abs(cell.x - centerX);
      const distanceX = Math.min(deltaX, 1 - deltaX) - halfWidth;
      const distance = Math.max(0, distanceX, top - cell.y, cell.y - bottom);
      return { cell, distance };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_CLUSTER_COUNT)
    .map(({ cell }) => cell);
}

/** Groups the `points` in and around `viewport` into at most `MAX_CLUSTER_COUNT` clusters. */
export function clusterPlaces(
  points: readonly PlacePoint[],
  viewport: Viewport,
): Cluster[] {
  const grid = createClusterGrid(viewport, MAX_CLUSTER_COUNT);
  const cells = mergeOverlappingCells(assignToCells(points, grid), grid);
  return dropFarthestCells(cells, viewport).map(cell => ({
    location: unprojectPoint(cell),
    places: cell.places,
  }));
}
