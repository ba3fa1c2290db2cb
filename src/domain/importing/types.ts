import type { Coordinates } from '../geo';
import type { Category, PlaceStatus, Price } from '../place';

/** For a ZIP, the limit also applies to the unpacked size of the entries that are read. */
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;

export type TextFormat =
  | 'takeout-geojson'
  | 'takeout-csv'
  | 'mapstr-geojson'
  | 'mapstr-csv'
  | 'beli-csv'
  | 'platemark-csv'
  | 'generic-csv'
  | 'generic-geojson'
  | 'kml'
  | 'gpx';

export type ImportFormat =
  | TextFormat
  | 'takeout-zip'
  | 'mapstr-zip'
  | 'beli-zip'
  | 'kmz'
  | 'generic-zip';

export type ImportError =
  | 'fileTooLarge'
  | 'tooManyRows'
  /** A place's note is longer than `MAX_STORED_NOTE_LENGTH`. */
  | 'noteTooLong'
  | 'notUtf8'
  /** Truncated or malformed JSON, XML or ZIP. */
  | 'damagedFile'
  /** A CSV cell whose opening quote is not closed. */
  | 'unclosedQuote'
  /** Text without a header row that names a name, link or coordinate column. */
  | 'missingHeader'
  /** An Excel, OpenDocument or Numbers file, which must be saved as CSV first. */
  | 'spreadsheetWorkbook'
  | 'unsupportedFormat'
  | 'noPlaces';

export type SkipReason =
  | 'noNameOrLocation'
  /** A web page that was saved to a Google list. */
  | 'webPage'
  /** A line or a polygon. */
  | 'notAPoint'
  /** More cells than the header has, so the columns cannot be trusted. */
  | 'tooManyCells'
  /** The last row of a spreadsheet, which sums up the others. */
  | 'totalRow'
  /** A whole entry of a ZIP; `rowNumber` is 0. */
  | 'unreadableFile';

export interface RowSource {
  /** The picked file, or the entry of a ZIP, without its directory. */
  fileName: string;
  /** From 1: the row as a spreadsheet numbers it, or the position of the feature in the file. */
  rowNumber: number;
}

export interface SkippedRow extends RowSource {
  reason: SkipReason;
  name: string | null;
}

/** A date that was left out of a place that is otherwise imported. */
export interface SkippedDate extends RowSource {
  /** `ambiguousDate`: no value in the column determines the order of day and month. */
  reason: 'ambiguousDate' | 'invalidDate';
  value: string;
}

export interface ImportedPlace {
  name: string | null;
  location: Coordinates | null;
  locationHint: Coordinates | null;
  /** Always whole, even when it is longer than `MAX_NOTE_LENGTH`. */
  note: string | null;
  category: Category;
  cuisines: string[];
  price: Price | null;
  /** Null when the file does not say. */
  status: PlaceStatus | null;
  areaName: string | null;
  address: string | null;
  /** Branches in one city can share it, so it identifies only a place without a `location`. */
  sourceRef: string | null;
  sourceUrl: string | null;
  listNames: string[];
  /** Local dates as `YYYY-MM-DD`, ascending. They are not checked against the clock. */
  visitDates: string[];
  /** An ISO 8601 timestamp in UTC. */
  savedAt: string | null;
  /** The relative position in the file's ranking, between 0 (best) and 1. */
  rankPosition: number | null;
  /** The id that the place had in the diary that exported it. */
  platemarkId: string | null;
}

export interface ParsedImport {
  format: ImportFormat;
  places: ImportedPlace[];
  skippedRows: SkippedRow[];
  skippedDates: SkippedDate[];
}

/** One text file, before the rows that describe the same place are joined. */
export interface ParsedFile extends ParsedImport {
  format: TextFormat;
}
