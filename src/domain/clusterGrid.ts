import type { Viewport } from './geo';
import { getWorldSize, projectLatitude, projectLongitude } from './mercator';

/** The smallest side of a cell on screen, in dp. It is also the diameter of a marker. */
const MIN_CELL_SIZE = 44;
/** The grid changes only at multiples of this zoom difference. */
const ZOOM_STEP = 0.5;
/** The least number of cells beyond each edge of the viewport. A place's marker can be this far from it. */
const MARGIN_CELL_COUNT = 2;

/** A tile is the square of cells that is clustered and cached together. */
export const CELLS_PER_TILE_SIDE = 4;

/** A window onto a grid that is fixed to the world, so that panning never moves a cell. */
export interface ClusterGrid {
  tilesPerWorldSide: number;
  /** The row-major indexes of the tiles in and around the viewport. */
  tileIndexes: number[];
}

/** In world widths. It continues east across the antimeridian. */
interface WorldRectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function projectViewport({ bounds }: Viewport): WorldRectangle {
  const { south, west, north, east } = bounds;
  const top = projectLatitude(north);
  return {
    left: projectLongitude(west),
    top,
    width: (east - west) / 360 + (west > east ? 1 : 0),
    height: projectLatitude(south) - top,
  };
}

function listTileIndexes(
  tilesPerWorldSide: number,
  { left, top, width, height }: WorldRectangle,
): number[] {
  const margin = MARGIN_CELL_COUNT / CELLS_PER_TILE_SIDE;
  const firstRow = Math.floor(top * tilesPerWorldSide - margin);
  const lastRow = Math.floor((top + height) * tilesPerWorldSide + margin);
  // Columns start one world to the east, so that none is negative.
  const firstColumn = Math.floor((left + 1) * tilesPerWorldSide - margin);
  const lastColumn = Math.min(
    Math.floor((left + 1 + width) * tilesPerWorldSide + margin),
    firstColumn + tilesPerWorldSide - 1,
  );
  const tileIndexes: number[] = [];
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      tileIndexes.push(row * tilesPerWorldSide + (column % tilesPerWorldSide));
    }
  }
  return tileIndexes;
}

/** The grid around `viewport`, made coarser until at most `maxVisibleCellCount` cells can be on screen. */
export function createClusterGrid(
  viewport: Viewport,
  maxVisibleCellCount: number,
): ClusterGrid {
  const rectangle = projectViewport(viewport);
  for (let step = Math.floor(viewport.zoom / ZOOM_STEP); ; step -= 1) {
    const tilesPerWorldSide = Math.max(
      1,
      Math.floor(
        getWorldSize(step * ZOOM_STEP) / MIN_CELL_SIZE / CELLS_PER_TILE_SIDE,
      ),
    );
    const cellsPerWorldSide = tilesPerWorldSide * CELLS_PER_TILE_SIDE;
    const columnCount = Math.ceil(rectangle.width * cellsPerWorldSide) + 1;
    const rowCount = Math.ceil(rectangle.height * cellsPerWorldSide) + 1;
    if (columnCount * rowCount <= maxVisibleCellCount) {
      return {
        tilesPerWorldSide,
        tileIndexes: listTileIndexes(tilesPerWorldSide, rectangle),
      };
    }
  }
}
