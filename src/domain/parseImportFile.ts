import { getBaseName } from './importing/fileNames';
import { joinPlaces } from './importing/joinPlaces';
import { parseTextFile } from './importing/parseTextFile';
import { parseZip } from './importing/parseZip';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ImportedPlace,
  type ImportError,
  type ParsedImport,
} from './importing/types';
import { isZip } from './importing/zipEntries';
import { MAX_STORED_NOTE_LENGTH } from './place';
import { fail, succeed, type Result } from './result';
import { countCharacters } from './text';

function hasOversizedNote({ note }: ImportedPlace): boolean {
  return (
    note !== null &&
    note.length > MAX_STORED_NOTE_LENGTH &&
    countCharacters(note) > MAX_STORED_NOTE_LENGTH
  );
}

/**
 * Reads the places of an exported file or ZIP, choosing the format by content.
 * `fileName` only names a Takeout list and the source of skipped rows.
 */
export function parseImportFile(
  fileName: string,
  bytes: Uint8Array,
): Result<ParsedImport, ImportError> {
  if (bytes.length > MAX_IMPORT_BYTES) {
    return fail('fileTooLarge');
  }
  const parsed = isZip(bytes)
    ? parseZip(bytes)
    : parseTextFile(getBaseName(fileName), bytes, MAX_IMPORT_ROWS);
  if (!parsed.ok) {
    return parsed;
  }
  const places = joinPlaces(parsed.value.places);
  if (places.some(hasOversizedNote)) {
    return fail('noteTooLong');
  }
  return places.length > 0
    ? succeed({ ...parsed.value, places })
    : fail('noPlaces');
}
