import { unzipSync, type UnzipFileInfo } from 'fflate';
import { fail, succeed, type Result } from '../result';
import { getBaseName } from './fileNames';
import { MAX_IMPORT_BYTES, type ImportError } from './types';

interface ZipEntry {
  fileName: string;
  bytes: Uint8Array;
}

const PLACE_FILE = /\.(?:csv|tsv|json|geojson|kml|kmz|gpx)$/i;
/** macOS resource forks, and the contact details in Beli's export. */
const IGNORED_FILE = /^\._|^user_profile\.csv$/i;
const WORKBOOK_ENTRY =
  /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export function isZip(bytes: Uint8Array): boolean {
  const [first, second, third = 0] = bytes;
  // "PK" and then a control character, which distinguishes it from text that starts with these letters.
  return first === 0x50 && second === 0x4b && third < 0x09;
}

function isPlaceFile({ name }: UnzipFileInfo): boolean {
  return PLACE_FILE.test(name) && !IGNORED_FILE.test(getBaseName(name));
}

/** Reads the ZIP's directory without inflating anything. */
function listEntries(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter: entry => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function inflatePlaceFiles(
  zip: Uint8Array,
  maxByteCount: number,
): Result<ZipEntry[], ImportError> {
  try {
    const entries = listEntries(zip);
    if (entries.some(({ name }) => WORKBOOK_ENTRY.test(name))) {
      return fail('spreadsheetWorkbook');
    }
    // fflate never writes past an entry's declared size, so the declared sizes bound the memory.
    const byteCount = entries
      .filter(isPlaceFile)
      .reduce(
        (sum, entry) => sum + Math.max(entry.originalSize, entry.size),
        0,
      );
    if (byteCount > maxByteCount) {
      return fail('fileTooLarge');
    }
    const files = Object.entries(unzipSync(zip, { filter: isPlaceFile }));
    return succeed(
      files.map(([path, bytes]) => ({ fileName: getBaseName(path), bytes })),
    );
  } catch {
    return fail('damagedFile');
  }
}

function countBytes(entries: ZipEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.bytes.length, 0);
}

/** Inflates the entries that can hold places, including those of a KMZ inside `zip`, as Takeout delivers My Maps. */
export function readZipEntries(
  zip: Uint8Array,
): Result<ZipEntry[], ImportError> {
  const outerEntries = inflatePlaceFiles(zip, MAX_IMPORT_BYTES);
  if (!outerEntries.ok) {
    return outerEntries;
  }
  let remainingByteCount = MAX_IMPORT_BYTES - countBytes(outerEntries.value);
  const entryGroups: ZipEntry[][] = [];
  for (const entry of outerEntries.value) {
    const innerEntries = isZip(entry.bytes)
      ? inflatePlaceFiles(entry.bytes, remainingByteCount)
      : null;
    if (innerEntries?.ok === false) {
      return innerEntries;
    }
    remainingByteCount -= countBytes(innerEntries?.value ?? []);
    entryGroups.push(innerEntries?.value ?? [entry]);
  }
  return succeed(entryGroups.flat());
}
