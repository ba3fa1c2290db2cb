import { v4 as createId } from 'uuid';
import type { FileSystem } from '../services/files';

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Creates an empty directory that the share sheet can read and that lasts until the next launch. */
export async function createTemporaryDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  const path = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.makeDirectory(path);
  return path;
}

/** Also removes picked and resized files, so no selection may be in progress. */
export async function removeTemporaryFiles(
  fileSystem: FileSystem,
): Promise<void> {
  await Promise.all([
    fileSystem.remove(getTemporaryRoot(fileSystem)),
    fileSystem.removeStrayFiles(),
  ]);
}
