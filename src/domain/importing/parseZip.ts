import { fail, succeed, type Result } from '../result';
import { parseTextFile } from './parseTextFile';
import {
  MAX_IMPORT_ROWS,
  type ImportError,
  type ImportFormat,
  type ParsedFile,
  type ParsedImport,
  type SkippedRow,
  type TextFormat,
} from './types';
import { readZipEntries } from './zipEntries';

const SERVICE_ZIP_FORMATS: Partial<Record<TextFormat, ImportFormat>> = {
  'takeout-geojson': 'takeout-zip',
  'takeout-csv': 'takeout-zip',
  'mapstr-geojson': 'mapstr-zip',
  'mapstr-csv': 'mapstr-zip',
  'beli-csv': 'beli-zip',
  'platemark-csv': 'platemark-csv',
};

/** The errors of an entry that holds other data, such as an account's settings. */
const UNRELATED_ENTRY_ERRORS: ImportError[] = [
  'missingHeader',
  'unsupportedFormat',
  'noPlaces',
];

/** In a service's export, a table in no known format lists something else: followers, or home and work addresses. */
function belongsToService({ format }: ParsedFile): boolean {
  return !format.startsWith('generic-');
}

function combineFiles(
  files: ParsedFile[],
  unreadableFiles: SkippedRow[],
): ParsedImport {
  const serviceFormat = files
    .map(({ format }) => SERVICE_ZIP_FORMATS[format])
    .find(Boolean);
  const placeFiles = serviceFormat ? files.filter(belongsToService) : files;
  return {
    format:
      serviceFormat ??
      (files.every(({ format }) => format === 'kml') ? 'kmz' : 'generic-zip'),
    places: placeFiles.flatMap(file => file.places),
    skippedRows: [
      ...unreadableFiles,
      ...placeFiles.flatMap(file => file.skippedRows),
    ],
    skippedDates: placeFiles.flatMap(file => file.skippedDates),
  };
}

/** Reads every file of places in `zip`. An unreadable entry is reported and does not block the others. */
export function parseZip(zip: Uint8Array): Result<ParsedImport, ImportError> {
  const entries = readZipEntries(zip);
  if (!entries.ok) {
    return entries;
  }
  const files: ParsedFile[] = [];
  const unreadableFiles: SkippedRow[] = [];
  let firstError: ImportError | undefined;
  let remainingRowCount = MAX_IMPORT_ROWS;

  for (const { fileName, bytes } of entries.value) {
    const file = parseTextFile(fileName, bytes, remainingRowCount);
    if (file.ok) {
      files.push(file.value);
      remainingRowCount -=
        file.value.places.length + file.value.skippedRows.length;
    } else if (file.error === 'tooManyRows') {
      return file;
    } else if (!UNRELATED_ENTRY_ERRORS.includes(file.error)) {
      firstError ??= file.error;
      unreadableFiles.push({
        fileName,
        rowNumber: 0,
        reason: 'unreadableFile',
        name: null,
      });
    }
  }
  const combined = combineFiles(files, unreadableFiles);
  return firstError && combined.places.length === 0
    ? fail(firstError)
    : succeed(combined);
}
