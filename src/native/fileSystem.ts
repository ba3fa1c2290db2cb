import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  pathForGroup,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toUint8Array } from 'js-base64';
import { Platform } from 'react-native';
import type { FileSystem } from '../services/files';
import { getParentDirectory } from '../services/paths';
import { toFileUri } from './fileUri';
import { isStrayCacheEntry } from './strayFiles';

const APP_GROUP_ID = 'group.app.platemark';

/** The subdirectory of `Library` whose iCloud flag covers the database and the media. */
export const IOS_DIARY_DIRECTORY_NAME = 'Diary';

export const fileSystem: FileSystem = {
  // On Android, react-native-sqlite-storage always uses `databases`, next to `files`.
  diaryDirectory:
    Platform.OS === 'ios'
      ? `${String(LibraryDirectoryPath)}/${IOS_DIARY_DIRECTORY_NAME}`
      : `${getParentDirectory(DocumentDirectoryPath)}/databases`,

  cacheDirectory: CachesDirectoryPath,

  async getInboxDirectory() {
    const parentDirectory =
      Platform.OS === 'ios'
        ? await pathForGroup(APP_GROUP_ID)
        : DocumentDirectoryPath;
    return `${parentDirectory}/inbox`;
  },

  makeDirectory: path => mkdir(path),

  async setExcludedFromCloudBackup(path, isExcluded) {
    if (Platform.OS === 'ios') {
      // `mkdir` also sets the flag of a directory that exists.
      await mkdir(path, { NSURLIsExcludedFromBackupKey: isExcluded });
    }
  },

  async listDirectory(path) {
    const items = (await exists(path)) ? await readDir(path) : [];
    return items.map(item => ({
      name: item.name,
      // iOS can report `item.path` with a `/private` prefix.
      path: `${path}/${item.name}`,
      byteCount: item.size,
      isDirectory: item.isDirectory(),
    }));
  },

  exists,

  getByteCount: async path => (await stat(path)).size,

  getFreeByteCount: async () => (await getFSInfo()).freeSpace,

  readText: path => readFile(path, 'utf8'),

  readBytes: async path => toUint8Array(await readFile(path, 'base64')),

  writeText: (path, text) => writeFile(path, text, 'utf8'),

  copyFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath),

  moveFile: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),

  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  async removeStrayFiles() {
    const cacheEntries = await fileSystem.listDirectory(CachesDirectoryPath);
    // The iOS pickers write to `tmp` first. On Android, that path is the cache directory itself.
    const temporaryEntries =
      Platform.OS === 'ios'
        ? await fileSystem.listDirectory(TemporaryDirectoryPath)
        : [];
    await Promise.all(
      [
        ...cacheEntries.filter(entry => isStrayCacheEntry(entry.name)),
        ...temporaryEntries,
      ].map(entry => fileSystem.remove(entry.path)),
    );
  },

  getDisplayUri: toFileUri,
};
