import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import { DeviceEventEmitter, Platform } from 'react-native';
import { writeTestFile } from './fileSystemModule';
import { registerNativeModule } from './registerNativeModule';

export function emitZipProgress(progress: number): void {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
}

function listFiles(sourcePath: string): string[] {
  return fs.statSync(sourcePath).isDirectory()
    ? fs.readdirSync(sourcePath).map(name => path.join(sourcePath, name))
    : [sourcePath];
}

async function readArchive(archivePath: string) {
  return unzipSync(await fs.promises.readFile(archivePath));
}

/** Android appends to an existing archive, and counts only the sources that it has reached. */
async function zipFiles(sourcePaths: string[], archivePath: string) {
  const isAndroid = Platform.OS === 'android';
  const files =
    isAndroid && fs.existsSync(archivePath)
      ? await readArchive(archivePath)
      : {};
  let writtenCount = 0;
  for (const [index, sourcePath] of sourcePaths.entries()) {
    const countedSources = isAndroid
      ? sourcePaths.slice(0, index + 1)
      : sourcePaths;
    const totalCount = countedSources.flatMap(listFiles).length;
    for (const filePath of listFiles(sourcePath)) {
      files[path.basename(filePath)] = fs.readFileSync(filePath);
      writtenCount += 1;
      emitZipProgress(writtenCount / totalCount);
    }
  }
  fs.writeFileSync(archivePath, zipSync(files));
}

/** The native module of react-native-zip-archive, over real zip files. */
export const zipArchiveModule = registerNativeModule('RNZipArchive', {
  zipFiles: jest.fn(zipFiles),
  cancel: jest.fn(() => Promise.resolve()),
  async listContents(archivePath: string) {
    const files = Object.entries(await readArchive(archivePath));
    return files.map(([name, bytes]) => ({ path: name, size: bytes.length }));
  },
  unzip: jest.fn(async (archivePath: string, targetDirectory: string) => {
    const files = Object.entries(await readArchive(archivePath));
    for (const [name, bytes] of files) {
      writeTestFile(`${targetDirectory}/${name}`, bytes);
    }
  }),
});
