import fs from 'node:fs';
import { Platform } from 'react-native';
import { describePlatform } from '../../test/native/describePlatform';
import {
  directories,
  fileSystemModule,
  writeTestFile,
} from '../../test/native/fileSystemModule';
import { fileSystem } from './fileSystem';

const filePath = `${directories.caches}/note.txt`;

beforeEach(() => jest.clearAllMocks());

it('finds the inbox where the native share sheet writes', async () => {
  const parentDirectory =
    Platform.OS === 'ios' ? directories.appGroup : directories.documents;

  expect(await fileSystem.getInboxDirectory()).toBe(`${parentDirectory}/inbox`);
});

it('reads back text in any script', async () => {
  await fileSystem.writeText(filePath, 'Café Пушкинъ 🍜');

  expect(await fileSystem.readText(filePath)).toBe('Café Пушкинъ 🍜');
});

it('reads bytes that are not valid UTF-8', async () => {
  writeTestFile(filePath, Uint8Array.of(0, 255, 128));

  expect([...(await fileSystem.readBytes(filePath))]).toEqual([0, 255, 128]);
});

it('reports the size of a file in bytes', async () => {
  writeTestFile(filePath, 'é');

  expect(await fileSystem.getByteCount(filePath)).toBe(2);
});

it('copies a file and keeps the source', async () => {
  writeTestFile(filePath, 'text');

  await fileSystem.copyFile(filePath, `${directories.caches}/copy.txt`);

  expect(fs.readdirSync(directories.caches)).toEqual(['copy.txt', 'note.txt']);
});

it('lists entries with paths under the given directory', async () => {
  writeTestFile(filePath, 'text');
  await fileSystem.makeDirectory(`${directories.caches}/shared`);

  expect(await fileSystem.listDirectory(directories.caches)).toMatchObject([
    { name: 'note.txt', path: filePath, byteCount: 4, isDirectory: false },
    { name: 'shared', isDirectory: true },
  ]);
});

it('lists no entries for a missing directory', async () => {
  const entries = await fileSystem.listDirectory(`${directories.caches}/none`);

  expect(entries).toEqual([]);
});

it('removes a directory with its content', async () => {
  writeTestFile(`${directories.caches}/shared/note.txt`, 'text');

  await fileSystem.remove(`${directories.caches}/shared`);

  expect(fs.readdirSync(directories.caches)).toEqual([]);
});

it('accepts the removal of a missing path', async () => {
  await expect(fileSystem.remove(filePath)).resolves.toBeUndefined();
});

describePlatform('ios', () => {
  it.each([true, false])('sets the iCloud exclusion to %s', async flag => {
    const { diaryDirectory } = fileSystem;

    await fileSystem.setExcludedFromCloudBackup(diaryDirectory, flag);

    expect(fileSystemModule.mkdir).toHaveBeenCalledWith(
      `${directories.library}/Diary`,
      { NSURLIsExcludedFromBackupKey: flag },
    );
  });

  it('does not set the iCloud flag when it creates a directory', async () => {
    await fileSystem.makeDirectory(fileSystem.diaryDirectory);

    expect(fileSystemModule.mkdir).toHaveBeenCalledWith(
      fileSystem.diaryDirectory,
      {},
    );
  });
});
