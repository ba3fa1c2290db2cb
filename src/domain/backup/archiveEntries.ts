import { fail, succeed, type Result } from '../result';
import { DUMP_FILE_NAME } from './dump';

/** The dump is parsed in memory. One of 5,000 places and 20,000 visits has about a tenth of this size. */
const MAX_DUMP_BYTE_COUNT = 150 * 1024 * 1024;

/** An absolute path, or one with a `..` segment. */
const UNSAFE_ENTRY_NAME = /^[/\\]|(^|[/\\])\.\.($|[/\\])/;

interface FileEntry {
  name: string;
  byteCount: number;
}

export type ArchiveError = 'unsafeEntry' | 'notBackup' | 'tooLarge';

interface ArchiveLayout {
  /** What precedes each file name: nothing, or `directory/` in a backup that was unzipped and zipped again. */
  prefix: string;
  dumpByteCount: number;
  /** The files that are in the dump's directory, by name without `prefix`. */
  files: FileEntry[];
}

export function sumByteCounts(entries: readonly FileEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteCount, 0);
}

/** Throws unless `actual`, the content of the archive or directory at `path`, has each of `expected` at its full size. */
export function assertCompleteEntries(
  path: string,
  actual: readonly FileEntry[],
  expected: readonly FileEntry[],
): void {
  const byteCounts = new Map(
    actual.map(entry => [entry.name, entry.byteCount]),
  );
  for (const { name, byteCount } of expected) {
    if (byteCounts.get(name) !== byteCount) {
      throw new Error(`${path} lacks the complete entry ${name}.`);
    }
  }
}

/** Checks the entries of a zip archive before anything is extracted. */
export function readArchiveLayout(
  entries: readonly FileEntry[],
): Result<ArchiveLayout, ArchiveError> {
  if (entries.some(entry => UNSAFE_ENTRY_NAME.test(entry.name))) {
    return fail('unsafeEntry');
  }
  const dumpEntry = entries.find(entry =>
    `/${entry.name}`.endsWith(`/${DUMP_FILE_NAME}`),
  );
  if (!dumpEntry) {
    return fail('notBackup');
  }
  if (dumpEntry.byteCount > MAX_DUMP_BYTE_COUNT) {
    return fail('tooLarge');
  }
  const prefix = dumpEntry.name.slice(0, -DUMP_FILE_NAME.length);
  const files = entries
    .filter(entry => entry.name.startsWith(prefix))
    .map(entry => ({ ...entry, name: entry.name.slice(prefix.length) }))
    .filter(entry => entry.name !== '' && !entry.name.includes('/'));
  return succeed({ prefix, dumpByteCount: dumpEntry.byteCount, files });
}
