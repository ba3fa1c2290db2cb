import {
  assertCompleteEntries,
  readArchiveLayout,
  sumByteCounts,
  type ArchiveError,
} from '../domain/backup/archiveEntries';
import { DUMP_FILE_NAME, type Dump } from '../domain/backup/dump';
import { parseDump, type DumpError } from '../domain/backup/parseDump';
import { fail, succeed, type Result } from '../domain/result';
import type { PickedDocument, ProgressListener } from '../services/files';
import type { Services } from '../services/services';
import { hasFreeSpace } from './freeSpace';

/** The restored rows, their indexes and the journal, as a multiple of the dump's size. */
const DATABASE_BYTES_PER_DUMP_BYTE = 3;

export type BackupFileError =
  | ArchiveError
  | DumpError
  | 'damagedArchive'
  | 'notEnoughSpace'
  | 'extractionFailed';

export interface ExtractedBackup {
  dump: Dump;
  /** Holds every file that `dump` refers to. */
  mediaDirectory: string;
}

/** Validates the archive `document` and extracts it into the empty `targetDirectory`. */
export async function extractBackup(
  services: Services,
  document: PickedDocument,
  targetDirectory: string,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<Result<ExtractedBackup, BackupFileError>> {
  const { fileSystem, zipArchive } = services;
  const entries = await zipArchive.listEntries(document.path).catch(() => null);
  if (!entries) {
    // The libraries report a truncated archive and a file of another type alike.
    return fail(/\.zip$/i.test(document.name) ? 'damagedArchive' : 'notBackup');
  }
  const layout = readArchiveLayout(entries);
  if (!layout.ok) {
    return layout;
  }
  const { prefix, dumpByteCount, files } = layout.value;
  const requiredByteCount =
    sumByteCounts(entries) + dumpByteCount * DATABASE_BYTES_PER_DUMP_BYTE;
  if (!(await hasFreeSpace(fileSystem, requiredByteCount))) {
    return fail('notEnoughSpace');
  }

  const mediaDirectory = `${targetDirectory}/${prefix}`.replace(/\/$/, '');
  let dumpText: string;
  try {
    await zipArchive.extract(
      document.path,
      targetDirectory,
      onProgress,
      signal,
    );
    // iOS can ignore a write error.
    assertCompleteEntries(
      mediaDirectory,
      await fileSystem.listDirectory(mediaDirectory),
      files,
    );
    dumpText = await fileSystem.readText(`${mediaDirectory}/${DUMP_FILE_NAME}`);
  } catch {
    return fail('extractionFailed');
  }
  const dump = parseDump(dumpText, new Set(files.map(file => file.name)));
  return dump.ok ? succeed({ dump: dump.value, mediaDirectory }) : dump;
}
