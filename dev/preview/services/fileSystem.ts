import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../../src/services/files';
import { getFileName, getParentDirectory } from '../../../src/services/paths';
import { useDeviceSettings } from '../device/settings';
import { toBlob } from './toBlob';
import { isWithinPath, type Volume } from './volume';

export const DIARY_DIRECTORY = '/documents/diary';
export const INBOX_DIRECTORY = '/shared/inbox';
const CACHE_DIRECTORY = '/cache';
const FREE_BYTE_COUNT = 8 * 1024 ** 3;

/** Stores `blob` as a new file in the cache directory and returns its path. */
export async function writeTemporaryFile(
  volume: Volume,
  blob: Blob,
  extension: string,
): Promise<string> {
  const path = `${CACHE_DIRECTORY}/${createUuid()}.${extension}`;
  await volume.write(path, new Uint8Array(await blob.arrayBuffer()));
  return path;
}

/** Runs `read` as an asynchronous operation, so that an exception becomes a rejection. */
function readAsync<Value>(read: () => Value): Promise<Value> {
  return Promise.resolve().then(read);
}

export function createFileSystem(volume: Volume): FileSystem {
  const displayUris = new WeakMap<Uint8Array, string>();

  function assertWritable(path: string): void {
    const parentPath = getParentDirectory(path);
    if (parentPath !== CACHE_DIRECTORY && !volume.entries.has(parentPath)) {
      throw new Error(`ENOENT: no directory at ${parentPath}`);
    }
    if (useDeviceSettings.getState().isDiskFull) {
      throw new Error(`ENOSPC: no space left to write ${path}`);
    }
  }

  async function copyTree(sourcePath: string, targetPath: string) {
    assertWritable(targetPath);
    if (!volume.entries.has(sourcePath)) {
      throw new Error(`ENOENT: no file at ${sourcePath}`);
    }
    if (volume.entries.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath} already exists`);
    }
    for (const [path, entry] of [...volume.entries]) {
      if (isWithinPath(path, sourcePath)) {
        await volume.write(targetPath + path.slice(sourcePath.length), entry);
      }
    }
  }

  return {
    diaryDirectory: DIARY_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getInboxDirectory: () => Promise.resolve(INBOX_DIRECTORY),
    makeDirectory: path => volume.write(path, null),
    // The browser has no cloud backup.
    setExcludedFromCloudBackup: () => Promise.resolve(),
    listDirectory: directoryPath =>
      readAsync(() =>
        [...volume.entries]
          .filter(([path]) => getParentDirectory(path) === directoryPath)
          .map(([path, entry]) => ({
            name: getFileName(path),
            path,
            byteCount: entry?.length ?? 0,
            isDirectory: entry === null,
          })),
      ),
    exists: path => readAsync(() => volume.entries.has(path)),
    getByteCount: path => readAsync(() => volume.readFile(path).length),
    getFreeByteCount: () =>
      readAsync(() =>
        useDeviceSettings.getState().isDiskFull ? 0 : FREE_BYTE_COUNT,
      ),
    readText: path =>
      readAsync(() => new TextDecoder().decode(volume.readFile(path))),
    readBytes: path => readAsync(() => volume.readFile(path)),
    async writeText(path, text) {
      assertWritable(path);
      await volume.write(path, new TextEncoder().encode(text));
    },
    copyFile: copyTree,
    async moveFile(sourcePath, targetPath) {
      await copyTree(sourcePath, targetPath);
      await volume.remove(sourcePath);
    },
    remove: path => volume.remove(path),
    async removeStrayFiles() {
      for (const [path, entry] of [...volume.entries]) {
        if (entry && getParentDirectory(path) === CACHE_DIRECTORY) {
          await volume.remove(path);
        }
      }
    },
    getDisplayUri(path) {
      const bytes = volume.entries.get(path);
      if (!bytes) {
        // An empty resource fails to decode, as a missing file does on a phone.
        return 'data:,';
      }
      const uri = displayUris.get(bytes) ?? URL.createObjectURL(toBlob(bytes));
      displayUris.set(bytes, uri);
      return uri;
    },
  };
}
