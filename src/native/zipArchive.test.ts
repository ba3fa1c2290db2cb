import { zipSync } from 'fflate';
import fs from 'node:fs';
import { directories, writeTestFile } from '../../test/native/fileSystemModule';
import {
  emitZipProgress,
  zipArchiveModule,
} from '../../test/native/zipArchiveModule';
import { zipArchive } from './zipArchive';

const archivePath = `${directories.caches}/backup.zip`;
const dumpPath = `${directories.caches}/diary.json`;
const mediaDirectory = `${directories.container}/media`;
const targetDirectory = `${directories.caches}/restore`;

const createArchive = (onProgress = jest.fn()) =>
  zipArchive.create([dumpPath, mediaDirectory], archivePath, onProgress);

beforeEach(() => {
  writeTestFile(dumpPath, '{}');
  writeTestFile(`${mediaDirectory}/a.jpg`, 'photo');
  writeTestFile(`${mediaDirectory}/b.mp4`, 'a video');
});

it('stores files and the content of a directory at the root', async () => {
  await createArchive();

  expect(await zipArchive.listEntries(archivePath)).toEqual([
    { name: 'a.jpg', byteCount: 5 },
    { name: 'b.mp4', byteCount: 7 },
    { name: 'diary.json', byteCount: 2 },
  ]);
});

it('replaces an existing archive', async () => {
  await createArchive();
  fs.rmSync(`${mediaDirectory}/b.mp4`);

  await createArchive();

  expect(await zipArchive.listEntries(archivePath)).toHaveLength(2);
});

it('rejects and removes an archive that was written incompletely', async () => {
  zipArchiveModule.zipFiles.mockImplementationOnce(() =>
    fs.promises.writeFile(archivePath, zipSync({ 'a.jpg': new Uint8Array(1) })),
  );

  await expect(createArchive()).rejects.toThrow('lacks the complete entry');
  expect(fs.existsSync(archivePath)).toBe(false);
});

it('reports partial progress while it stores the media', async () => {
  const onProgress = jest.fn<undefined, [number]>();

  await createArchive(onProgress);

  expect(onProgress.mock.calls[0]?.[0]).toBeLessThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('never reports decreasing progress', async () => {
  const onProgress = jest.fn();
  zipArchiveModule.unzip.mockImplementationOnce(() => {
    [0.5, 0.25, 1.5].forEach(emitZipProgress);
    return Promise.resolve();
  });

  await zipArchive.extract(archivePath, targetDirectory, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('stops reporting progress after a failure', async () => {
  const onProgress = jest.fn();
  await expect(
    zipArchive.extract(dumpPath, targetDirectory, onProgress),
  ).rejects.toThrow();

  emitZipProgress(0.5);

  expect(onProgress).not.toHaveBeenCalled();
});

it('extracts the stored files', async () => {
  await createArchive();

  await zipArchive.extract(archivePath, targetDirectory, jest.fn());

  expect(fs.readFileSync(`${targetDirectory}/a.jpg`, 'utf8')).toBe('photo');
});

it.each([
  [
    'zipFiles',
    (signal: AbortSignal) =>
      zipArchive.create([dumpPath], archivePath, jest.fn(), signal),
  ],
  [
    'unzip',
    (signal: AbortSignal) =>
      zipArchive.extract(archivePath, targetDirectory, jest.fn(), signal),
  ],
] as const)(
  'cancels %s when the signal is aborted',
  async (method, runOperation) => {
    const controller = new AbortController();
    zipArchiveModule.cancel.mockClear();
    zipArchiveModule[method].mockImplementationOnce(() => {
      controller.abort();
      return Promise.reject(new Error('Operation cancelled'));
    });

    await Promise.allSettled([runOperation(controller.signal)]);

    expect(zipArchiveModule.cancel).toHaveBeenCalledTimes(1);
  },
);
