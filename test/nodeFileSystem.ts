import fs from 'node:fs';
import path from 'node:path';
import type { ByteStorage } from '../dev/fakes/zipArchive';
import type { FileSystem } from '../src/services/files';

const FREE_BYTE_COUNT = 64 * 1024 ** 3;

/** Wraps a synchronous call, so that it settles under Jest's fake timers. */
function toAsync<Parameters extends unknown[], Value>(
  call: (...parameters: Parameters) => Value,
) {
  return (...parameters: Parameters) =>
    new Promise<Value>(resolve => resolve(call(...parameters)));
}

const readBytes = toAsync(
  (filePath: string) => new Uint8Array(fs.readFileSync(filePath)),
);

function listDirectory(directory: string) {
  const names = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  return names.map(name => {
    const entryPath = `${directory}/${name}`;
    const stats = fs.statSync(entryPath);
    return {
      name,
      path: entryPath,
      byteCount: stats.size,
      isDirectory: stats.isDirectory(),
    };
  });
}

export const nodeByteStorage: ByteStorage = {
  readBytes,
  writeBytes: toAsync((filePath: string, bytes: Uint8Array) => {
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, bytes);
  }),
  listFiles: toAsync((sourcePath: string) =>
    fs.statSync(sourcePath).isDirectory()
      ? listDirectory(sourcePath).map(entry => entry.path)
      : [sourcePath],
  ),
};

/** Real files under `rootDirectory`. Like iOS, it refuses to copy or move onto an existing file. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const cacheDirectory = `${rootDirectory}/cache`;
  fs.mkdirSync(cacheDirectory, { recursive: true });
  return {
    diaryDirectory: `${rootDirectory}/diary`,
    cacheDirectory,
    getInboxDirectory: () => Promise.resolve(`${rootDirectory}/inbox`),
    makeDirectory: toAsync((directory: string) => {
      fs.mkdirSync(directory, { recursive: true });
    }),
    setExcludedFromCloudBackup: () => Promise.resolve(),
    listDirectory: toAsync(listDirectory),
    exists: toAsync((filePath: string) => fs.existsSync(filePath)),
    getByteCount: toAsync((filePath: string) => fs.statSync(filePath).size),
    getFreeByteCount: () => Promise.resolve(FREE_BYTE_COUNT),
    readText: toAsync((filePath: string) => fs.readFileSync(filePath, 'utf8')),
    readBytes,
    writeText: toAsync((filePath: string, text: string) =>
      fs.writeFileSync(filePath, text),
    ),
    copyFile: toAsync((sourcePath: string, targetPath: string) =>
      fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
    ),
    moveFile: toAsync((sourcePath: string, targetPath: string) => {
      fs.linkSync(sourcePath, targetPath);
      fs.unlinkSync(sourcePath);
    }),
    remove: toAsync((filePath: string) =>
      fs.rmSync(filePath, { recursive: true, force: true }),
    ),
    removeStrayFiles: toAsync(() =>
      listDirectory(cacheDirectory)
        .filter(entry => !entry.isDirectory)
        .forEach(entry => fs.rmSync(entry.path)),
    ),
    getDisplayUri: filePath => `file://${filePath}`,
  };
}
