import {
  createCellIndex,
  type Cell,
  type Cluster,
  type PlacePoint,
} from './clusterCells';
import { CELLS_PER_TILE_SIDE } from './clusterGrid';
import { memoizeByValue } from './memoize';

/** Returns the clusters of the tile with the row-major `tileIndex`. */
export type ClusterLayer = (tileIndex: number) => readonly Cluster[];

/** Ties go by the position in the tile, not in the world, which keeps the recursion of `findOwner` shallow. */
function hasPrecedence(first: Cell, second: Cell): boolean {
  const difference =
    first.places.length - second.places.length ||
    (first.row % CELLS_PER_TILE_SIDE) - (second.row % CELLS_PER_TILE_SIDE) ||
    (first.column % CELLS_PER_TILE_SIDE) -
      (second.column % CELLS_PER_TILE_SIDE);
  return difference > 0;
}

/**
 * Clusters `points` at one zoom, each tile on first use. A cell joins an overlapping cell that
 * has precedence and a marker of its own. That marker stays where it is, so no two markers
 * overlap, and the result does not depend on the order in which tiles are requested.
 */
export function createClusterLayer(
  points: readonly PlacePoint[],
  tilesPerWorldSide: number,
): ClusterLayer {
  const { getRowCells, listOverlappingCells } = createCellIndex(
    points,
    tilesPerWorldSide * CELLS_PER_TILE_SIDE,
  );

  function findOwner(cell: Cell): Cell {
    cell.owner ??=
      listOverlappingCells(cell).find(
        other => hasPrecedence(other, cell) && findOwner(other) === other,
      ) ?? cell;
    return cell.owner;
  }

  function createCluster(owner: Cell): Cluster {
    const places: Cluster['places'] = [...owner.places];
    listOverlappingCells(owner).forEach(cell => {
      if (findOwner(cell) === owner) {
        places.push(...cell.places);
      }
    });
    return { x: owner.x, y: owner.y, places };
  }

  return memoizeByValue(tileIndex => {
    const firstRow =
      Math.floor(tileIndex / tilesPerWorldSide) * CELLS_PER_TILE_SIDE;
    const firstColumn = (tileIndex % tilesPerWorldSide) * CELLS_PER_TILE_SIDE;
    const clusters: Cluster[] = [];
    for (let row = 0; row < CELLS_PER_TILE_SIDE; row += 1) {
      const rowCells = getRowCells(firstRow + row);
      for (let column = 0; column < CELLS_PER_TILE_SIDE; column += 1) {
        const cell = rowCells.get(firstColumn + column);
        if (cell && findOwner(cell) === cell) {
          clusters.push(createCluster(cell));
        }
      }
    }
    return clusters;
  });
}
