import type { FileSystem } from '../services/files';

/** Removes each file or directory of `paths` and never rejects. Only for what a later launch removes otherwise. */
export async function discardFiles(
  fileSystem: FileSystem,
  paths: readonly string[],
): Promise<void> {
  await Promise.allSettled(paths.map(path => fileSystem.remove(path)));
}
