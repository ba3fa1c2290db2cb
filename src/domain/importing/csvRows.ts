import { isPresent } from '../collections';
import { removeFormulaGuard, splitCellValues } from '../csvCells';
import { MAX_CUISINE_LENGTH } from '../place';
import { parseAngles, parseCoordinateText } from '../sharing/coordinateText';
import { toSingleLine } from '../shortenText';
import type { Column, Header } from './csvColumns';
import type { CsvRecord } from './csvTable';
import { splitDates } from './dates';
import type { PlaceRow } from './placeRows';
import type { TextFormat } from './types';
import { findStatus, parsePrice, toCuisine } from './vocabulary';

/** Returns the trimmed cells of `column` that are not blank. */
function getCells(
  { cells }: CsvRecord,
  { columns }: Header,
  column: Column,
): string[] {
  const indexes = columns.get(column);
  return indexes
    ? indexes.map(index => cells[index]?.trim() ?? '').filter(Boolean)
    : [];
}

/** Returns the first trimmed cell of `column` that is not blank. */
export function getCell(
  record: CsvRecord,
  header: Header,
  column: Column,
): string | undefined {
  const indexes = header.columns.get(column);
  const index =
    indexes?.length === 1
      ? indexes[0]
      : indexes?.find(candidate => record.cells[candidate]?.trim());
  return index === undefined
    ? undefined
    : record.cells[index]?.trim() || undefined;
}

function splitValues(
  cell: string | undefined,
  separator: string | RegExp,
): string[] {
  return cell
    ? cell
        .split(separator)
        .map(value => value.trim())
        .filter(Boolean)
    : [];
}

function readCommonColumns(
  record: CsvRecord,
  header: Header,
  format: TextFormat,
): PlaceRow {
  const readCell = (column: Column) => getCell(record, header, column);
  // A Location column holds coordinates or an address, and a Visited column a yes or a date.
  const locationCell = readCell('location');
  const locationInCell = parseCoordinateText(
    readCell('coordinates') ?? locationCell ?? '',
  );
  const visitedCell = readCell('visited') ?? '';
  const visitedStatus = findStatus(visitedCell);
  const hasExtraCells = record.cells
    .slice(header.keys.length)
    .some(cell => cell.trim() !== '');

  return {
    rowNumber: record.rowNumber,
    skipReason: hasExtraCells ? 'tooManyCells' : undefined,
    name: readCell('name') ?? readCell('title'),
    address: readCell('address') ?? (locationInCell ? undefined : locationCell),
    areaName: readCell('area'),
    cityName: readCell('city'),
    location:
      parseAngles(readCell('latitude') ?? '', readCell('longitude') ?? '') ??
      locationInCell,
    url: readCell('url') ?? readCell('website'),
    notes: getCells(record, header, 'note'),
    placeTypes: splitValues(readCell('category'), /[;,/|]/),
    cuisines: splitValues(readCell('cuisines'), /[;,/|]/)
      .map(toCuisine)
      .filter(isPresent),
    tags: splitValues(
      readCell('tags'),
      format === 'mapstr-csv' ? '#' : /[;,#|]/,
    ),
    listNames: splitValues(readCell('lists'), /[;|]/),
    price: parsePrice(readCell('price') ?? ''),
    status: findStatus(readCell('status') ?? '') ?? visitedStatus,
    visitDates: splitDates(
      readCell('visitDates') ?? (visitedStatus ? '' : visitedCell),
    ),
    savedDate: readCell('savedDate'),
  };
}

/** Our own export: the cells lose their formula guard, and cuisines and lists keep the user's spelling. */
function readPlatemarkRow(
  { rowNumber, cells }: CsvRecord,
  header: Header,
): PlaceRow {
  const record = {
    rowNumber,
    cells: cells.map(cell => removeFormulaGuard(cell.trimStart())),
  };
  const readCell = (column: Column) => getCell(record, header, column);
  const platemarkId = readCell('platemarkId');
  return Object.assign(readCommonColumns(record, header, 'platemark-csv'), {
    cuisines: splitCellValues(readCell('cuisines') ?? '')
      .map(cuisine => toSingleLine(cuisine, MAX_CUISINE_LENGTH))
      .filter(isPresent),
    listNames: splitCellValues(readCell('lists') ?? ''),
    sourceRef:
      readCell('sourceRef') ?? (platemarkId && `platemark:${platemarkId}`),
    platemarkId,
  });
}

export function readCsvRow(
  record: CsvRecord,
  header: Header,
  format: TextFormat,
): PlaceRow {
  return format === 'platemark-csv'
    ? readPlatemarkRow(record, header)
    : readCommonColumns(record, header, format);
}
