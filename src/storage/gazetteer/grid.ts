import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../domain/geo';

const CELLS_PER_DEGREE = 10;
const ROW_COUNT = 180 * CELLS_PER_DEGREE;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** An area's id is `cell × IDS_PER_CELL + sequence`, so the primary key is the spatial index. */
export const IDS_PER_CELL = 256;

/** Inclusive bounds. */
type Range = [first: number, last: number];

function getRow(lat: number): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  return Math.max(0, Math.min(ROW_COUNT - 1, row));
}

function getColumn(lng: number): number {
  const column = Math.floor((lng + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT;
  return column < 0 ? column + COLUMN_COUNT : column;
}

/** The row-major index of the 0.1° grid cell that contains `location`. */
export function getCell(location: Coordinates): number {
  return getRow(location.lat) * COLUMN_COUNT + getColumn(location.lng);
}

function getColumnRanges(center: Coordinates, latRadius: number): Range[] {
  const maxLat = Math.abs(center.lat) + latRadius;
  const lngRadius = latRadius / Math.cos(maxLat * RADIANS_PER_DEGREE);
  if (maxLat >= 90 || lngRadius >= 90) {
    return [[0, COLUMN_COUNT - 1]];
  }
  const west = getColumn(center.lng - lngRadius);
  const east = getColumn(center.lng + lngRadius);
  const crossesAntimeridian = west > east;
  return crossesAntimeridian
    ? [
        [west, COLUMN_COUNT - 1],
        [0, east],
      ]
    : [[west, east]];
}

/** The ranges of cells that cover the circle of `radiusMeters` around `center`. */
export function getCellRanges(
  center: Coordinates,
  radiusMeters: number,
): Range[] {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const columnRanges = getColumnRanges(center, latRadius);
  const lastRow = getRow(center.lat + latRadius);
  const ranges: Range[] = [];
  for (let row = getRow(center.lat - latRadius); row <= lastRow; row++) {
    for (const [west, east] of columnRanges) {
      ranges.push([row * COLUMN_COUNT + west, row * COLUMN_COUNT + east]);
    }
  }
  return ranges;
}
