import type { Viewport } from './geo';
import { getWorldSize, projectLatitude, projectLongitude } from './mercator';

/** The smallest side of a cell on screen, in dp. */
const MIN_CELL_SIZE = 40;
/** The grid changes only at multiples of this zoom difference. */
const ZOOM_STEP = 0.5;
/** Cells beyond each edge of the viewport, so that a short pan reveals markers that are already drawn. */
const MARGIN_CELL_COUNT = 3;

/** A window onto a grid that is fixed to the world, so that panning never moves a cell. */
export interface ClusterGrid {
  cellsPerWorldSide: number;
  /** The window continues east across the antimeridian from this column. */
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

/** The grid around `viewport`, made coarser until at most `maxVisibleCellCount` cells can be on screen. */
export function createClusterGrid(
  { bounds, zoom }: Viewport,
  maxVisibleCellCount: number,
): ClusterGrid {
  const { south, west, north, east } = bounds;
  const left = projectLongitude(west);
  const top = projectLatitude(north);
  const width = (east - west) / 360 + (west > east ? 1 : 0);
  const height = projectLatitude(south) - top;

  for (let step = Math.floor(zoom / ZOOM_STEP); ; step -= 1) {
    const cellsPerWorldSide = Math.max(
      1,
      Math.floor(getWorldSize(step * ZOOM_STEP) / MIN_CELL_SIZE),
    );
    const visibleColumnCount = Math.ceil(width * cellsPerWorldSide) + 1;
    const visibleRowCount = Math.ceil(height * cellsPerWorldSide) + 1;
    if (visibleColumnCount * visibleRowCount > maxVisibleCellCount) {
      continue;
    }
    const columnCount = visibleColumnCount + 2 * MARGIN_CELL_COUNT;
    const firstColumn =
      Math.floor(left * cellsPerWorldSide) - MARGIN_CELL_COUNT;
    return {
      cellsPerWorldSide,
      firstColumn:
        columnCount >= cellsPerWorldSide
          ? 0
          : (firstColumn + cellsPerWorldSide) % cellsPerWorldSide,
      firstRow: Math.floor(top * cellsPerWorldSide) - MARGIN_CELL_COUNT,
      columnCount: Math.min(columnCount, cellsPerWorldSide),
      rowCount: visibleRowCount + 2 * MARGIN_CELL_COUNT,
    };
  }
}
