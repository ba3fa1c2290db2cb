import type { FileSystem } from '../../services/files';
import { deleteAllRows, purgeDeletedRows } from '../../storage/eraseDatabase';
import { getMediaDirectory } from '../../storage/mediaFiles';
import { getOrphanListPath } from '../../storage/orphanedMedia';
import { removeTemporaryFiles } from '../../storage/temporaryFiles';
import { commitChangeWithConnection } from '../commitChange';
import type { Diary } from '../diary';

async function emptyMediaDirectory(fileSystem: FileSystem): Promise<void> {
  await fileSystem.remove(getMediaDirectory(fileSystem));
  await fileSystem.makeDirectory(getMediaDirectory(fileSystem));
}

async function removeInbox(fileSystem: FileSystem): Promise<void> {
  await fileSystem.remove(await fileSystem.getInboxDirectory());
}

/**
 * Returns the app to its first launch, except for the entitlement. The widget follows the store.
 * Rejects and changes nothing if the rows cannot be deleted. `isComplete` is false if a later
 * step failed; the others still run.
 */
export async function deleteAllData(
  diary: Diary,
): Promise<{ isComplete: boolean }> {
  const { appIcon, fileSystem } = diary.services;
  // One lock spans every step, so that no action adds a file between the rows and the files.
  const results = await diary.database.runExclusive(async connection => {
    await commitChangeWithConnection(diary, connection, async () => {
      await deleteAllRows(connection);
      return { everything: true };
    });
    return [
      ...(await Promise.allSettled([
        emptyMediaDirectory(fileSystem),
        fileSystem.remove(getOrphanListPath(fileSystem)),
        removeInbox(fileSystem),
        removeTemporaryFiles(fileSystem),
      ])),
      // VACUUM needs free space, so it runs after the files are gone.
      ...(await Promise.allSettled([purgeDeletedRows(connection)])),
    ];
  });
  // The icon holds no data, so its failure does not make the deletion incomplete.
  await Promise.allSettled([appIcon.setIcon('classic')]);
  return { isComplete: results.every(result => result.status === 'fulfilled') };
}
