import { clear, createStore, delMany, entries, setMany } from 'idb-keyval';
import { getParentDirectory } from '../../../src/services/paths';
import { STORAGE_PREFIX } from '../device/scenario';

/** A file's bytes, or null for a directory. */
export type VolumeEntry = Uint8Array | null;

/** The simulated disk: read synchronously from memory, and written through to IndexedDB. */
export interface Volume {
  readonly entries: ReadonlyMap<string, VolumeEntry>;
  /** Throws if `path` is not a file. */
  readFile(path: string): Uint8Array;
  /** Creates the missing parent directories of `path`. */
  write(path: string, entry: VolumeEntry): Promise<void>;
  /** Like `write`, but within a batch only the last `createBytes` for `path` is called. */
  writeLazily(path: string, createBytes: () => Uint8Array): Promise<void>;
  /** Removes `path` and everything under it. */
  remove(path: string): Promise<void>;
  /** Runs `task` in memory, then writes the result to IndexedDB at once. */
  runBatch(task: () => Promise<void>): Promise<void>;
  /** Erases the disk. Later writes are not persisted, so the caller must reload. */
  erase(): Promise<void>;
}

export function isWithinPath(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

export async function openVolume(): Promise<Volume> {
  const store = createStore(STORAGE_PREFIX, 'files');
  const entriesByPath = new Map(await entries<string, VolumeEntry>(store));
  const deferredFiles = new Map<string, () => Uint8Array>();
  let isWriteThrough = true;

  const volume: Volume = {
    entries: entriesByPath,

    readFile(path) {
      const bytes = entriesByPath.get(path);
      if (!bytes) {
        throw new Error(`ENOENT: no file at ${path}`);
      }
      return bytes;
    },

    async write(path, entry) {
      const changes: [string, VolumeEntry][] = [[path, entry]];
      let parentPath = getParentDirectory(path);
      while (parentPath && !entriesByPath.has(parentPath)) {
        changes.push([parentPath, null]);
        parentPath = getParentDirectory(parentPath);
      }
      changes.forEach(change => entriesByPath.set(...change));
      if (isWriteThrough) {
        await setMany(changes, store);
      }
    },

    async writeLazily(path, createBytes) {
      if (isWriteThrough) {
        await volume.write(path, createBytes());
      } else {
        deferredFiles.set(path, createBytes);
      }
    },

    async remove(rootPath) {
      const paths = [...entriesByPath.keys()].filter(path =>
        isWithinPath(path, rootPath),
      );
      paths.forEach(path => entriesByPath.delete(path));
      if (isWriteThrough) {
        await delMany(paths, store);
      }
    },

    async runBatch(task) {
      isWriteThrough = false;
      try {
        await task();
        for (const [path, createBytes] of deferredFiles) {
          await volume.write(path, createBytes());
        }
      } finally {
        deferredFiles.clear();
        isWriteThrough = true;
      }
      await clear(store);
      await setMany([...entriesByPath], store);
    },

    erase() {
      isWriteThrough = false;
      return clear(store);
    },
  };
  return volume;
}
