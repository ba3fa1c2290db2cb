import { sumByteCounts } from '../../domain/backup/archiveEntries';
import { DUMP_FILE_NAME } from '../../domain/backup/dump';
import {
  omitMissingMedia,
  type OmittedMedia,
} from '../../domain/backup/dumpMedia';
import { fail, succeed, type Result } from '../../domain/result';
import type { ProgressListener } from '../../services/files';
import { throwIfAborted } from '../../services/throwIfAborted';
import { selectDump } from '../../storage/dumpRows';
import { hasFreeSpace } from '../../storage/freeSpace';
import { getMediaDirectory } from '../../storage/mediaFiles';
import { assertPro } from '../assertPro';
import type { Diary } from '../diary';
import {
  createOutputFile,
  deliverOutputFile,
  type Destination,
  type OutputFile,
} from './outputFiles';
import { updateSettings } from './settings';

/** The dump is on disk twice, and a UTF-16 code unit takes up to three bytes. */
const MAX_BYTES_PER_DUMP_CODE_UNIT = 6;

export interface Backup {
  file: OutputFile;
  createdAt: string;
  omittedMedia: OmittedMedia[];
}

/** Writes the archive to a temporary directory. Rejects without Pro, or if `signal` is aborted. */
export async function createBackup(
  diary: Diary,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<Result<Backup, 'notEnoughSpace'>> {
  assertPro(diary, 'backup');
  const { clock, fileSystem, zipArchive } = diary.services;
  const mediaDirectory = getMediaDirectory(fileSystem);

  // Actions add and remove media files under this lock, so the files match the rows throughout.
  return diary.database.runExclusive(async connection => {
    const createdAt = clock.now().toISOString();
    const mediaFiles = await fileSystem.listDirectory(mediaDirectory);
    const { dump, omittedMedia } = omitMissingMedia(
      await selectDump(connection, diary.store.getState().settings, createdAt),
      new Set(mediaFiles.map(file => file.name)),
    );
    throwIfAborted(signal);
    const dumpText = JSON.stringify(dump);
    const requiredByteCount =
      sumByteCounts(mediaFiles) +
      dumpText.length * MAX_BYTES_PER_DUMP_CODE_UNIT;
    if (!(await hasFreeSpace(fileSystem, requiredByteCount))) {
      return fail('notEnoughSpace');
    }

    async function writeArchive(archivePath: string, directory: string) {
      const dumpPath = `${directory}/${DUMP_FILE_NAME}`;
      await fileSystem.writeText(dumpPath, dumpText);
      await zipArchive.create(
        mediaFiles.length > 0 ? [dumpPath, mediaDirectory] : [dumpPath],
        archivePath,
        onProgress,
        signal,
      );
      throwIfAborted(signal);
      await fileSystem.remove(dumpPath);
    }

    const file = await createOutputFile(diary, 'backup', 'zip', writeArchive);
    return succeed({ file, createdAt, omittedMedia });
  });
}

/** Resolves to false, and leaves `lastBackupAt` unchanged, if the user cancels. */
export async function deliverBackup(
  diary: Diary,
  { file, createdAt }: Backup,
  destination: Destination,
): Promise<boolean> {
  const isDelivered = await deliverOutputFile(diary, file, destination);
  if (isDelivered) {
    // The user has the backup even if its date cannot be stored.
    await Promise.allSettled([
      updateSettings(diary, { lastBackupAt: createdAt }),
    ]);
  }
  return isDelivered;
}
