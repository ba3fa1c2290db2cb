import fs from 'node:fs';
import { directories, writeTestFile } from '../../test/native/fileSystemModule';
import { fileSystem } from './fileSystem';
import { moveToCache } from './moveToCache';

const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

it('removes a picked file', async () => {
  const pickedPath = await moveToCache(
    writeTestFile(`${directories.temporary}/a.heic`, 'photo'),
  );

  await fileSystem.removeStrayFiles();

  expect(fs.existsSync(pickedPath)).toBe(false);
});

it.each([
  ['the resizer', `${directories.caches}/${UUID}.JPEG`],
  ['the document picker', `${directories.caches}/${UUID}/document`],
  ['the frame extractor', `${directories.caches}/VideoThumbnails/1.jpg`],
  [
    'the image picker',
    `${directories.temporary}/rn_image_picker_lib_temp_1.jpg`,
  ],
])('removes the output of %s', async (_library, filePath) => {
  writeTestFile(filePath, 'content');

  await fileSystem.removeStrayFiles();

  expect(fs.existsSync(filePath)).toBe(false);
});

it('keeps the rest of the cache', async () => {
  const tilePath = writeTestFile(`${directories.caches}/tiles/1`, 'tile');

  await fileSystem.removeStrayFiles();

  expect(fs.existsSync(tilePath)).toBe(true);
});
