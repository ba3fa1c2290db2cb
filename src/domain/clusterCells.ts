import { appendToGroup } from './collections';
import type { Coordinates } from './geo';
import { memoizeByNumber } from './memoize';
import type { WorldPoint } from './mercator';
import type { Place } from './place';

/** The centre of a pin is this fraction of a cell above its location; a cluster's disc is centred on it. */
const PIN_CENTER_OFFSET = 0.5;

export type PinnedPlace = Place & { location: Coordinates };

export interface PlacePoint extends WorldPoint {
  place: PinnedPlace;
}

/** One marker's places and its centre. A cluster of one place is a pin. */
export interface Cluster extends WorldPoint {
  places: [PinnedPlace, ...PinnedPlace[]];
}

/** The cluster that the places in one cell form on their own. */
export interface Cell extends Cluster {
  row: number;
  column: number;
  /** Caches `listOverlappingCells`. */
  overlappingCells: Cell[] | null;
  /** The cell whose marker shows these places. Null until it is computed. */
  owner: Cell | null;
}

export interface CellIndex {
  /** The occupied cells of `row`, by column. */
  getRowCells: (row: number) => ReadonlyMap<number, Cell>;
  /** The other cells whose centres are less than a cell's side from that of `cell`. */
  listOverlappingCells: (cell: Cell) => readonly Cell[];
}

const { floor } = Math;

function assignToCells(
  rowPoints: readonly PlacePoint[],
  row: number,
  cellsPerWorldSide: number,
): Map<number, Cell> {
  const pinCenterOffset = PIN_CENTER_OFFSET / cellsPerWorldSide;
  const cells = new Map<number, Cell>();
  rowPoints.forEach(({ place, x, y }) => {
    const column = floor(x * cellsPerWorldSide);
    const cell = cells.get(column);
    if (cell) {
      const placeCount = cell.places.push(place);
      if (placeCount === 2) {
        cell.y += pinCenterOffset;
      }
      cell.x += (x - cell.x) / placeCount;
      cell.y += (y - cell.y) / placeCount;
    } else {
      cells.set(column, {
        x,
        y: y - pinCenterOffset,
        places: [place],
        row,
        column,
        overlappingCells: null,
        owner: null,
      });
    }
  });
  return cells;
}

/** Groups `points` by row. A row is divided into cells on first use. */
export function createCellIndex(
  points: readonly PlacePoint[],
  cellsPerWorldSide: number,
): CellIndex {
  const squaredCellSize = (1 / cellsPerWorldSide) ** 2;
  const pointsByRow = new Map<number, PlacePoint[]>();
  points.forEach(point =>
    appendToGroup(pointsByRow, floor(point.y * cellsPerWorldSide), point),
  );
  const getRowCells = memoizeByNumber(row =>
    assignToCells(pointsByRow.get(row) ?? [], row, cellsPerWorldSide),
  );

  function findOverlappingCells(cell: Cell): Cell[] {
    const { x, y } = cell;
    const firstRow = floor(y * cellsPerWorldSide - 1);
    const lastRow = floor(y * cellsPerWorldSide + 1 + PIN_CENTER_OFFSET);
    const lastColumn = cell.column + 1;
    const overlappingCells: Cell[] = [];
    for (let row = firstRow; row <= lastRow; row += 1) {
      const rowCells = getRowCells(row);
      for (let column = cell.column - 1; column <= lastColumn; column += 1) {
        const other = rowCells.get(column);
        if (other && other !== cell) {
          const deltaX = other.x - x;
          const deltaY = other.y - y;
          if (deltaX * deltaX + deltaY * deltaY < squaredCellSize) {
            overlappingCells.push(other);
          }
        }
      }
    }
    return overlappingCells;
  }

  return {
    getRowCells,
    listOverlappingCells: cell =>
      (cell.overlappingCells ??= findOverlappingCells(cell)),
  };
}
