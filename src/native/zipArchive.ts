import { stat } from '@dr.pogodin/react-native-fs';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { assertCompleteEntries } from '../domain/backup/archiveEntries';
import type { ProgressListener, ZipArchive, ZipEntry } from '../services/files';
import { getFileName } from '../services/paths';
import { throwIfAborted } from '../services/throwIfAborted';
import { fileSystem } from './fileSystem';

interface Source {
  path: string;
  isDirectory: boolean;
  entries: ZipEntry[];
}

async function readSource(path: string): Promise<Source> {
  const stats = await stat(path);
  const isDirectory = stats.isDirectory();
  const entries = isDirectory
    ? await fileSystem.listDirectory(path)
    : [{ name: getFileName(path), byteCount: stats.size }];
  return { path, isDirectory, entries };
}

async function listEntries(archivePath: string): Promise<ZipEntry[]> {
  const entries = await listContents(archivePath);
  return entries.map(entry => ({ name: entry.path, byteCount: entry.size }));
}

/** Forwards the library's progress, which can decrease on Android, as an increasing fraction. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
  signal: AbortSignal | undefined,
): Promise<void> {
  throwIfAborted(signal);
  let fraction = 0;
  const subscription = subscribe(({ progress }) => {
    if (progress > fraction) {
      fraction = Math.min(progress, 1);
      onProgress(fraction);
    }
  });
  // The library's own `signal` option rejects while the native code is still writing files.
  const cancelOperation = () => void Promise.allSettled([cancel()]);
  signal?.addEventListener('abort', cancelOperation);
  try {
    await operation();
  } finally {
    signal?.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

export const zipArchive: ZipArchive = {
  async create(sourcePaths, archivePath, onProgress, signal) {
    const sources = await Promise.all(sourcePaths.map(readSource));
    // Android counts only the sources that it has reached, so a leading file would report 100%.
    const orderedPaths = [
      ...sources.filter(source => source.isDirectory),
      ...sources.filter(source => !source.isDirectory),
    ].map(source => source.path);

    // Android appends to an existing archive.
    await fileSystem.remove(archivePath);
    try {
      await runWithProgress(
        () => zip(orderedPaths, archivePath, NO_COMPRESSION),
        onProgress,
        signal,
      );
      // iOS ignores write errors, so a resolved `zip` does not prove that the archive is complete.
      assertCompleteEntries(
        archivePath,
        await listEntries(archivePath),
        sources.flatMap(source => source.entries),
      );
    } catch (error) {
      await fileSystem.remove(archivePath);
      throw error;
    }
  },

  listEntries,

  extract: (archivePath, targetDirectory, onProgress, signal) =>
    runWithProgress(
      () => unzip(archivePath, targetDirectory),
      onProgress,
      signal,
    ),
};
