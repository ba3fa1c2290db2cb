import { z } from 'zod';
import type { FileSystem } from '../services/files';
import { getMediaDirectory } from './mediaFiles';

// Orphaned media belongs to a database that was lost. No row refers to it, but it is the user's.

const fileNamesSchema = z.array(z.string());

export function getOrphanListPath(fileSystem: FileSystem): string {
  return `${fileSystem.diaryDirectory}/orphaned-media.json`;
}

/** Lists every media file as orphaned. Call it before creating the database, so that a crash cannot skip it. */
export async function recordOrphanedMedia(
  fileSystem: FileSystem,
): Promise<void> {
  const entries = await fileSystem.listDirectory(getMediaDirectory(fileSystem));
  if (entries.length > 0) {
    await fileSystem.writeText(
      getOrphanListPath(fileSystem),
      JSON.stringify(entries.map(entry => entry.name)),
    );
  }
}

/** Rejects if the list exists but cannot be read. */
export async function readOrphanedFileNames(
  fileSystem: FileSystem,
): Promise<Set<string>> {
  const path = getOrphanListPath(fileSystem);
  if (!(await fileSystem.exists(path))) {
    return new Set();
  }
  return new Set(
    fileNamesSchema.parse(JSON.parse(await fileSystem.readText(path))),
  );
}
