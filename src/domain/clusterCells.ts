import { appendToGroup } from './collections';
import type { Coordinates } from './geo';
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

const EMPTY_ROW_CELLS: ReadonlyMap<number, Cell> = new Map();

const { abs, floor, min } = Math;

/** The shorter way around the world between two `x` values, in world widths. */
export function getWrappedDistanceX(firstX: number, secondX: number): number {
  const distance = abs(firstX - secondX);
  return min(distance, 1 - distance);
}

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
  /** Holds only occupied rows, and evicts none, because cells are compared by identity. */
  const cellsByRow = new Map<number, Map<number, Cell>>();

  function getRowCells(row: number): ReadonlyMap<number, Cell> {
    let cells = cellsByRow.get(row);
    if (!cells) {
      const rowPoints = pointsByRow.get(row);
      if (!rowPoints) {
        return EMPTY_ROW_CELLS;
      }
      cells = assignToCells(rowPoints, row, cellsPerWorldSide);
      cellsByRow.set(row, cells);
    }
    return cells;
  }

  function findOverlappingCells(cell: Cell): Cell[] {
    const { x, y } = cell;
    const firstRow = floor(y * cellsPerWorldSide - 1);
    const lastRow = floor(y * cellsPerWorldSide + 1 + PIN_CENTER_OFFSET);
    // Columns start one world to the east, so that they wrap around the antimeridian.
    const firstColumn = cell.column - 1 + cellsPerWorldSide;
    const lastColumn = firstColumn + 2;
    const overlappingCells: Cell[] = [];
    for (let row = firstRow; row <= lastRow; row += 1) {
      const rowCells = getRowCells(row);
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const other = rowCells.get(column % cellsPerWorldSide);
        if (other && other !== cell) {
          const deltaX = getWrappedDistanceX(other.x, x);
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
