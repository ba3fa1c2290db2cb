import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerNativeModule } from './registerNativeModule';

const isIos = Platform.OS === 'ios';

/** The app's sandbox. The space in its name exposes a missing percent-decoding. */
const container = fs.mkdtempSync(path.join(os.tmpdir(), 'platemark container'));

export const directories = {
  container,
  appGroup: `${container}/AppGroup`,
  /** The iOS bundle, or the assets of the APK. */
  bundle: `${container}/bundle`,
  caches: `${container}/${isIos ? 'Library/Caches' : 'cache'}`,
  documents: `${container}/${isIos ? 'Documents' : 'files'}`,
  library: `${container}/Library`,
  temporary: `${container}/${isIos ? 'tmp' : 'cache'}`,
};

export function writeTestFile(filePath: string, content: string | Uint8Array) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

beforeEach(() => {
  for (const directory of Object.values(directories)) {
    fs.mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => fs.rmSync(container, { recursive: true, force: true }));

async function readStats(filePath: string) {
  const stats = await fs.promises.stat(filePath);
  return { size: stats.size, type: stats.isDirectory() ? 'directory' : 'file' };
}

async function assertWritableTarget(targetPath: string) {
  await fs.promises.access(path.dirname(targetPath));
  if (isIos && fs.existsSync(targetPath)) {
    throw new Error(`${targetPath} already exists.`);
  }
}

/** The native module of react-native-fs, over a real temporary directory. */
export const fileSystemModule = registerNativeModule('ReactNativeFs', {
  getConstants: () => ({
    CachesDirectoryPath: directories.caches,
    DocumentDirectoryPath: directories.documents,
    LibraryDirectoryPath: isIos ? directories.library : undefined,
    TemporaryDirectoryPath: directories.temporary,
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'file',
  }),
  async copyFile(sourcePath: string, targetPath: string) {
    await assertWritableTarget(targetPath);
    await fs.promises.copyFile(sourcePath, targetPath);
  },
  copyFileAssets: jest.fn((name: string, targetPath: string) =>
    fs.promises.copyFile(`${directories.bundle}/${name}`, targetPath),
  ),
  exists: (filePath: string) => Promise.resolve(fs.existsSync(filePath)),
  getFSInfo: jest.fn(() => Promise.resolve({ freeSpace: 8_000_000_000 })),
  mkdir: jest.fn((directory: string, _options: object) =>
    fs.promises.mkdir(directory, { recursive: true }),
  ),
  async moveFile(sourcePath: string, targetPath: string) {
    await assertWritableTarget(targetPath);
    await fs.promises.rename(sourcePath, targetPath);
  },
  pathForGroup: (groupId: string) =>
    isIos && groupId === 'group.app.platemark'
      ? Promise.resolve(directories.appGroup)
      : Promise.reject(new Error(`No directory for ${groupId}.`)),
  async readDir(directory: string) {
    const names = await fs.promises.readdir(directory);
    return Promise.all(
      names.map(async name => ({
        name,
        path: `${isIos ? '/private' : ''}${directory}/${name}`,
        ...(await readStats(`${directory}/${name}`)),
      })),
    );
  },
  readFile: (filePath: string) => fs.promises.readFile(filePath, 'base64'),
  stat: readStats,
  unlink: (filePath: string) => fs.promises.rm(filePath, { recursive: true }),
  writeFile: (filePath: string, base64: string) =>
    fs.promises.writeFile(filePath, base64, 'base64'),
});
