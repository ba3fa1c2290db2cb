import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Asset, ImagePickerResponse } from 'react-native-image-picker';
import { directories, writeTestFile } from '../../test/native/fileSystemModule';
import { imagePickerModule } from '../../test/native/mediaModules';
import { mediaPicker } from './mediaPicker';

function createAsset(name: string, duration?: number): Asset {
  const filePath = `${directories.temporary}/rn_image_picker_lib_temp_${name}`;
  return { uri: pathToFileURL(writeTestFile(filePath, name)).href, duration };
}

function pickWithResponse(
  response: ImagePickerResponse,
  includesVideos = true,
) {
  imagePickerModule.launchImageLibrary.mockImplementation((_options, reply) => {
    reply(response);
  });
  return mediaPicker.pickMedia({ selectionLimit: 3, includesVideos });
}

async function pickAssets(...assets: Asset[]) {
  const result = await pickWithResponse({ assets });
  return result.ok ? result.value : [];
}

it.each([
  [false, 'photo'],
  [true, 'mixed'],
])('with includesVideos %s, asks for %s', async (includesVideos, mediaType) => {
  await pickWithResponse({ didCancel: true }, includesVideos);

  expect(imagePickerModule.launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaType,
      selectionLimit: 3,
      assetRepresentationMode: 'compatible',
      includeExtra: false,
    }),
    expect.any(Function),
  );
});

it('returns each kind with its duration', async () => {
  const items = await pickAssets(
    createAsset('a.jpg'),
    createAsset('b.mov', 60.4),
    createAsset('c.mov', 0),
  );

  expect(items).toMatchObject([
    { kind: 'photo', durationSec: null },
    { kind: 'video', durationSec: 60.4 },
    { kind: 'video', durationSec: 0 },
  ]);
});

it("keeps a video's file extension", async () => {
  const items = await pickAssets(createAsset('b.mov', 5));

  expect(items.map(item => path.extname(item.path))).toEqual(['.mov']);
});

it("removes the library's unreported copies from the cache", async () => {
  writeTestFile(`${directories.caches}/rn_image_picker_lib_temp_9.jpg`, 'copy');

  const items = await pickAssets(createAsset('a.jpg'));

  expect(fs.readdirSync(directories.caches)).toEqual(
    items.map(item => path.basename(item.path)),
  );
});

it('keeps the files of an earlier selection', async () => {
  const items = await pickAssets(createAsset('a.jpg'));

  await pickAssets(createAsset('b.jpg'));

  expect(items.map(item => fs.readFileSync(item.path, 'utf8'))).toEqual([
    'a.jpg',
  ]);
});

it('returns no items when the user cancels', async () => {
  const result = await pickWithResponse({ didCancel: true });

  expect(result).toEqual({ ok: true, value: [] });
});

it('reports denied access', async () => {
  const result = await pickWithResponse({ errorCode: 'permission' });

  expect(result).toEqual({ ok: false, error: 'permissionDenied' });
});

it('rejects on any other error', async () => {
  await expect(
    pickWithResponse({ errorCode: 'others', errorMessage: 'Unsupported' }),
  ).rejects.toThrow('Unsupported');
});
