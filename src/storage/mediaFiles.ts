import type { FileSystem } from '../services/files';
import { discardFiles } from './discardFiles';

export function getMediaDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.diaryDirectory}/media`;
}

export function getMediaPath(fileSystem: FileSystem, fileName: string): string {
  return `${getMediaDirectory(fileSystem)}/${fileName}`;
}

export function getMediaUri(fileSystem: FileSystem, fileName: string): string {
  return fileSystem.getDisplayUri(getMediaPath(fileSystem, fileName));
}

/** Never rejects: a file that cannot be removed now is removed as unreferenced at a later launch. */
export async function removeMediaFiles(
  fileSystem: FileSystem,
  fileNames: readonly string[],
): Promise<void> {
  await discardFiles(
    fileSystem,
    fileNames.map(name => getMediaPath(fileSystem, name)),
  );
}
