import { appendToGroup } from '../collections';
import type { PlaceStatus } from '../place';
import { succeed, type Result } from '../result';
import { isGoogleMapsLink } from '../sharing/googleLinks';
import { parseLink } from '../sharing/link';
import { parseHeader, type Column, type Header } from './csvColumns';
import { getCell, readCsvRow } from './csvRows';
import { parseCsvTable, type CsvRecord, type CsvTable } from './csvTable';
import { getFileStem } from './fileNames';
import { createParsedFile, type PlaceRow } from './placeRows';
import { isTotalRow } from './totalRow';
import type { ImportError, ParsedFile, TextFormat } from './types';
import { toTermKey } from './vocabulary';

/** The columns of a Takeout list, whose header is localized except for `URL`. */
const TAKEOUT_COLUMNS: Column[] = ['title', 'note', 'url', 'tags', 'note'];
const TAKEOUT_URL_INDEX = TAKEOUT_COLUMNS.indexOf('url');

/** The keys that identify Beli's rankings, bookmarks, notes and labels. */
const BELI_HEADERS = [
  ['restaurant name', 'rank', 'created date'],
  ['business name', 'bookmarked date'],
  ['business name', 'note text'],
  ['business name', 'label name'],
];

function hasGoogleMapsLink(record: CsvRecord, header: Header): boolean {
  const link = parseLink(getCell(record, header, 'url') ?? '');
  return link !== null && isGoogleMapsLink(link);
}

function isTakeoutList({ header, records }: CsvTable): boolean {
  const { keys, columns } = header;
  return (
    keys.includes('url') &&
    !keys.includes('name') &&
    (columns.has('title') || keys[TAKEOUT_URL_INDEX] === 'url') &&
    [...columns.keys()].every(
      column => column === 'name' || TAKEOUT_COLUMNS.includes(column),
    ) &&
    // A list that has only web pages is distinguished from a spreadsheet by its exact header.
    (keys.join().startsWith('title,note,url') ||
      records.some(record => hasGoogleMapsLink(record, header)))
  );
}

function detectFormat(table: CsvTable): TextFormat {
  const { keys, columns } = table.header;
  if (columns.has('platemarkId')) {
    return 'platemark-csv';
  }
  if (keys.includes('usercomment')) {
    return 'mapstr-csv';
  }
  if (
    BELI_HEADERS.some(required => required.every(key => keys.includes(key)))
  ) {
    return 'beli-csv';
  }
  return isTakeoutList(table) ? 'takeout-csv' : 'generic-csv';
}

/** Relative positions by row number. Beli ranks each category separately, so each is scaled to the range 0 to 1. */
function getRankPositions(
  { header, records }: CsvTable,
  format: TextFormat,
): Map<number, number> {
  const rankings = new Map<string, { rowNumber: number; rank: number }[]>();
  for (const record of records) {
    const rank = parseInt(
      getCell(record, header, 'rank')?.normalize('NFKC').replace('#', '') ?? '',
      10,
    );
    if (rank > 0) {
      const category =
        format === 'beli-csv'
          ? toTermKey(getCell(record, header, 'category') ?? '')
          : '';
      appendToGroup(rankings, category, { rowNumber: record.rowNumber, rank });
    }
  }
  const positions = new Map<number, number>();
  for (const ranking of rankings.values()) {
    ranking
      .sort((first, second) => first.rank - second.rank)
      .forEach(({ rowNumber }, index) =>
        positions.set(rowNumber, (index + 0.5) / ranking.length),
      );
  }
  return positions;
}

function readTakeoutRows(
  { header, records }: CsvTable,
  listName: string,
): PlaceRow[] {
  const isInStandardOrder =
    header.keys[TAKEOUT_URL_INDEX] === 'url' &&
    (header.columns.get('title')?.[0] ?? 0) === 0;
  const { columns } = isInStandardOrder
    ? (parseHeader(TAKEOUT_COLUMNS) ?? header)
    : header;
  const takeoutHeader = { keys: header.keys, columns };
  return records.map(record => {
    const row = readCsvRow(record, takeoutHeader, 'takeout-csv');
    row.listNames = [listName];
    if (row.url && !hasGoogleMapsLink(record, takeoutHeader)) {
      row.skipReason ??= 'webPage';
    }
    return row;
  });
}

/** Beli's notes and labels do not determine the status. */
function getBeliStatus({ keys }: Header): PlaceStatus | null {
  if (keys.includes('bookmarked date')) {
    return 'want';
  }
  return keys.includes('rank') ? 'been' : null;
}

function readRows(table: CsvTable, format: TextFormat): PlaceRow[] {
  const { header, records } = table;
  const rankPositions = getRankPositions(table, format);
  const beliStatus = format === 'beli-csv' ? getBeliStatus(header) : null;
  return records.map(record => {
    const row = readCsvRow(record, header, format);
    row.rankPosition = rankPositions.get(record.rowNumber);
    row.status = beliStatus ?? row.status;
    return row;
  });
}

export function parseCsv(
  fileName: string,
  text: string,
  maxRowCount: number,
): Result<ParsedFile, ImportError> {
  const table = parseCsvTable(text, maxRowCount);
  if (!table.ok) {
    return table;
  }
  const format = detectFormat(table.value);
  const rows =
    format === 'takeout-csv'
      ? readTakeoutRows(table.value, getFileStem(fileName))
      : readRows(table.value, format);
  const lastRecord = table.value.records.at(-1);
  const lastRow = rows.at(-1);
  if (lastRecord && lastRow && isTotalRow(lastRecord, rows)) {
    lastRow.skipReason = 'totalRow';
  }
  return succeed(createParsedFile(fileName, format, rows));
}
