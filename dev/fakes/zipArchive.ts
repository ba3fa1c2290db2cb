import { unzipSync, zipSync } from 'fflate';
import type { ZipArchive, ZipEntry } from '../../src/services/files';
import { getFileName } from '../../src/services/paths';
import { throwIfAborted } from '../../src/services/throwIfAborted';

export interface ByteStorage {
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates the parent directories of `path`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the paths of the files in the directory at `path`, or `[path]` if it is a file. */
  listFiles(path: string): Promise<string[]>;
}

export function createFflateZipArchive(storage: ByteStorage): ZipArchive {
  return {
    async create(sourcePaths, archivePath, onProgress, signal) {
      const pathsBySource = await Promise.all(
        sourcePaths.map(path => storage.listFiles(path)),
      );
      const filePaths = pathsBySource.flat();
      const bytesByName: Record<string, Uint8Array> = {};
      for (const [index, path] of filePaths.entries()) {
        throwIfAborted(signal);
        bytesByName[getFileName(path)] = await storage.readBytes(path);
        onProgress((index + 1) / filePaths.length);
      }
      await storage.writeBytes(archivePath, zipSync(bytesByName, { level: 1 }));
    },

    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      unzipSync(await storage.readBytes(archivePath), {
        // Returning false reads the central directory without inflating the entry.
        filter({ name, originalSize }) {
          entries.push({ name, byteCount: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extract(archivePath, targetDirectory, onProgress, signal) {
      const files = Object.entries(
        unzipSync(await storage.readBytes(archivePath), {
          filter: ({ name }) => !name.endsWith('/'),
        }),
      );
      for (const [index, [name, bytes]] of files.entries()) {
        throwIfAborted(signal);
        await storage.writeBytes(`${targetDirectory}/${name}`, bytes);
        onProgress((index + 1) / files.length);
      }
    },
  };
}
