import { v4 as createId } from 'uuid';
import {
  listDumpFileNames,
  renameDumpFiles,
} from '../../domain/backup/dumpMedia';
import { succeed, type Result } from '../../domain/result';
import type { PickedDocument, ProgressListener } from '../../services/files';
import { throwIfAborted } from '../../services/throwIfAborted';
import {
  extractBackup,
  type BackupFileError,
  type ExtractedBackup,
} from '../../storage/backupArchive';
import { discardFiles } from '../../storage/discardFiles';
import { replaceRowsWithDump } from '../../storage/dumpRows';
import { getMediaDirectory } from '../../storage/mediaFiles';
import { selectReferencedFileNames } from '../../storage/repositories/media';
import { createTemporaryDirectory } from '../../storage/temporaryFiles';
import { assertPro } from '../assertPro';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';

export type RestoreError = BackupFileError;

/** A validated backup. Pass it to either `restoreBackup` or `discardStagedBackup`. */
export interface StagedBackup extends ExtractedBackup {
  stagingDirectory: string;
}

/** Never rejects: the next launch removes what is left. */
export async function discardStagedBackup(
  diary: Diary,
  { stagingDirectory }: Pick<StagedBackup, 'stagingDirectory'>,
): Promise<void> {
  await discardFiles(diary.services.fileSystem, [stagingDirectory]);
}

/**
 * Extracts and validates `document` without changing the diary. Consumes the picked file.
 * Rejects without Pro, or if `signal` is aborted.
 */
export async function stageBackup(
  diary: Diary,
  document: PickedDocument,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<Result<StagedBackup, RestoreError>> {
  const { services } = diary;
  try {
    assertPro(diary, 'backup');
    const stagingDirectory = await createTemporaryDirectory(
      services.fileSystem,
    );
    const extracted = await extractBackup(
      services,
      document,
      stagingDirectory,
      onProgress,
      signal,
    );
    if (!extracted.ok || signal?.aborted) {
      await discardStagedBackup(diary, { stagingDirectory });
      throwIfAborted(signal);
    }
    return extracted.ok
      ? succeed({ ...extracted.value, stagingDirectory })
      : extracted;
  } finally {
    await discardFiles(services.fileSystem, [document.path]);
  }
}

function createUniqueFileName(fileName: string): string {
  return createId() + fileName.slice(fileName.lastIndexOf('.'));
}

/**
 * Replaces the diary with `backup`, and consumes its files even on failure. Rejects without Pro.
 * The old diary's files are untouched until the commit: a restored file whose name is taken gets a new one.
 * Until `onProgress` receives 1, aborting `signal` rolls the restore back and rejects.
 */
export async function restoreBackup(
  diary: Diary,
  backup: StagedBackup,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<void> {
  const { fileSystem } = diary.services;
  const fileNames = listDumpFileNames(backup.dump);
  try {
    assertPro(diary, 'backup');
    await commitChange(diary, async ({ connection, moveMediaFile }) => {
      const oldFiles = await fileSystem.listDirectory(
        getMediaDirectory(fileSystem),
      );
      const takenNames = new Set(oldFiles.map(file => file.name));
      const referencedNames = await selectReferencedFileNames(connection);
      const newNames = new Map<string, string>();
      for (const [index, name] of fileNames.entries()) {
        throwIfAborted(signal);
        const newName = takenNames.has(name)
          ? createUniqueFileName(name)
          : name;
        newNames.set(name, newName);
        await moveMediaFile(`${backup.mediaDirectory}/${name}`, newName);
        // The rows count as one more step.
        onProgress((index + 1) / (fileNames.length + 1));
      }
      await replaceRowsWithDump(
        connection,
        renameDumpFiles(backup.dump, newNames),
      );
      throwIfAborted(signal);
      onProgress(1);
      return {
        everything: true,
        // Orphaned media goes only if the backup has its own copy.
        removedFileNames: [...takenNames].filter(
          name => referencedNames.has(name) || newNames.has(name),
        ),
      };
    });
  } finally {
    await discardStagedBackup(diary, backup);
  }
}
