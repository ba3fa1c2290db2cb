import { isPresent } from '../collections';
import type { Coordinates } from '../geo';
import { memoizeByValue } from '../memoize';
import {
  MAX_AREA_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  type PlaceStatus,
  type Price,
} from '../place';
import { MAX_LIST_NAME_LENGTH } from '../placeList';
import { parseLink } from '../sharing/link';
import { parseMapLink } from '../sharing/parseMapLink';
import { toPlaceName } from '../sharing/placeName';
import { toSingleLine } from '../shortenText';
import { createNameRef } from '../sourceRef';
import { cleanText, removeDuplicateNames } from '../text';
import {
  detectDateOrder,
  parseDate,
  toTimestamp,
  type DateOrder,
} from './dates';
import type {
  ImportedPlace,
  ParsedFile,
  SkipReason,
  TextFormat,
} from './types';
import { findCategory, findCuisine, findListStatus } from './vocabulary';

/** A row or feature as the reader of a format found it, before validation. */
export interface PlaceRow {
  rowNumber: number;
  skipReason?: SkipReason;
  name?: string;
  address?: string;
  areaName?: string;
  cityName?: string;
  location?: Coordinates | null;
  url?: string;
  notes?: (string | undefined)[];
  /** Terms such as `cafe` or `bakery`, which give the category and can imply a cuisine. */
  placeTypes?: string[];
  cuisines?: string[];
  /** A tag becomes a cuisine when it names a built-in one, and a list otherwise. */
  tags?: string[];
  listNames?: string[];
  price?: Price | null;
  status?: PlaceStatus | null;
  visitDates?: string[];
  savedDate?: string;
  rankPosition?: number;
  sourceRef?: string;
  platemarkId?: string;
}

const MAX_ADDRESS_LENGTH = 300;

/** Joins the distinct `notes` into one, or returns null when all are blank. */
export function joinNotes(notes: (string | null | undefined)[]): string | null {
  const texts = notes.filter(isPresent).map(cleanText).filter(Boolean);
  return texts.length > 1 ? [...new Set(texts)].join('\n') : (texts[0] ?? null);
}

function toDistinctNames(names: (string | null)[]): string[] {
  return removeDuplicateNames(names.filter(isPresent));
}

const toListName = memoizeByValue((name: string) =>
  toSingleLine(name, MAX_LIST_NAME_LENGTH),
);

type Labels = Pick<
  ImportedPlace,
  'category' | 'cuisines' | 'listNames' | 'status'
>;

function createLabels({
  placeTypes = [],
  cuisines = [],
  tags = [],
  listNames = [],
}: PlaceRow): Labels {
  const listsAndTags = [
    ...listNames,
    ...tags.filter(tag => findCuisine(tag) === null),
  ];
  return {
    category: placeTypes.map(findCategory).find(isPresent) ?? 'restaurant',
    cuisines: toDistinctNames([
      ...cuisines,
      ...[...tags, ...placeTypes].map(findCuisine),
    ]),
    listNames: toDistinctNames(listsAndTags.map(toListName)),
    status: listsAndTags.map(findListStatus).find(isPresent) ?? null,
  };
}

function createImportedPlace(
  row: PlaceRow,
  visitDates: string[],
  savedDate: string | undefined,
): ImportedPlace {
  const url = cleanText(row.url ?? '');
  const linked = url ? parseMapLink(url) : null;
  // In our own export, "Dropped pin" is the stored name and not a placeholder.
  const name = row.platemarkId
    ? toSingleLine(row.name, MAX_PLACE_NAME_LENGTH)
    : (toPlaceName(row.name) ?? toPlaceName(linked?.name));
  const location = row.location ?? linked?.location ?? null;
  const address =
    toSingleLine(row.address, MAX_ADDRESS_LENGTH) ??
    toSingleLine(linked?.address, MAX_ADDRESS_LENGTH);
  const areaName = toSingleLine(
    [row.areaName, row.cityName].filter(isPresent).join(', '),
    MAX_AREA_NAME_LENGTH,
  );
  // With nothing else to match a second import by, the name alone identifies the place.
  const locality = address ?? areaName ?? (location ? null : '');
  const nameRef =
    name !== null && locality !== null ? createNameRef(name, locality) : null;
  const labels = createLabels(row);

  return {
    name,
    location,
    locationHint: location ? null : (linked?.locationHint ?? null),
    note: joinNotes(row.notes ?? []),
    category: labels.category,
    cuisines: labels.cuisines,
    price: row.price ?? null,
    status:
      row.status ??
      (visitDates.length > 0 || row.rankPosition !== undefined
        ? 'been'
        : labels.status),
    // For a pinned place, the gazetteer gives a more precise area than its city.
    areaName: location && !row.areaName ? null : areaName,
    address,
    sourceRef: row.sourceRef ?? linked?.providerId ?? nameRef,
    sourceUrl: linked || parseLink(url) ? url : null,
    listNames: labels.listNames,
    visitDates:
      visitDates.length > 1 ? [...new Set(visitDates)].sort() : visitDates,
    savedAt: savedDate ? toTimestamp(row.savedDate ?? '', savedDate) : null,
    rankPosition: row.rankPosition ?? null,
    platemarkId: row.platemarkId ?? null,
  };
}

/** Validates the `rows` of one file into places, and records what it leaves out. */
export function createParsedFile(
  fileName: string,
  format: TextFormat,
  rows: PlaceRow[],
): ParsedFile {
  const file: ParsedFile = {
    format,
    places: [],
    skippedRows: [],
    skippedDates: [],
  };
  const visitOrder = detectDateOrder(rows.flatMap(row => row.visitDates ?? []));
  const savedOrder =
    detectDateOrder(rows.map(row => row.savedDate ?? '')) ??
    (format === 'mapstr-csv' ? 'monthFirst' : null);

  function readDates(
    values: string[],
    order: DateOrder | null,
    rowNumber: number,
  ): string[] {
    return values.flatMap(value => {
      const date = parseDate(value, order);
      if (!date.ok) {
        file.skippedDates.push({
          fileName,
          rowNumber,
          reason: date.error,
          value,
        });
      }
      return date.ok ? [date.value] : [];
    });
  }

  for (const row of rows) {
    const { rowNumber, skipReason } = row;
    if (skipReason) {
      file.skippedRows.push({
        fileName,
        rowNumber,
        reason: skipReason,
        name: toPlaceName(row.name),
      });
      continue;
    }
    const visitDates = readDates(
      row.visitDates ?? [],
      visitOrder ?? savedOrder,
      rowNumber,
    );
    const savedDates = readDates(
      row.savedDate ? [row.savedDate] : [],
      savedOrder ?? visitOrder,
      rowNumber,
    );
    const place = createImportedPlace(row, visitDates, savedDates[0]);
    if (place.name === null && place.location === null) {
      file.skippedRows.push({
        fileName,
        rowNumber,
        reason: 'noNameOrLocation',
        name: null,
      });
    } else {
      file.places.push(place);
    }
  }
  return file;
}
