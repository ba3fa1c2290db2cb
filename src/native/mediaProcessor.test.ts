import { getThumbnailAsync } from 'expo-video-thumbnails';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { PixelRatio, Platform, type View } from 'react-native';
import {
  directories,
  fileSystemModule,
  writeTestFile,
} from '../../test/native/fileSystemModule';
import {
  imageResizerModule,
  viewShotModule,
} from '../../test/native/mediaModules';
import { mediaProcessor } from './mediaProcessor';

// The library's JavaScript only forwards its arguments to the Expo module.
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('resizeImage', () => {
  const image = { path: '/cache/resized.jpg', width: 2048, height: 1536 };

  beforeEach(() =>
    imageResizerModule.createResizedImage.mockResolvedValue({
      ...image,
      size: 500_000,
    }),
  );

  it('requests a JPEG that is only scaled down and has no metadata', async () => {
    await mediaProcessor.resizeImage('/cache/a b.jpg', 2048);

    const onlyScaleDown = true;
    const keepMeta = false;
    expect(imageResizerModule.createResizedImage.mock.calls).toEqual([
      [
        ...['file:///cache/a%20b.jpg', 2048, 2048, 'JPEG', 85, 'contain'],
        ...[onlyScaleDown, 0, null, keepMeta],
      ],
    ]);
  });

  it('returns the path and size of the new file', async () => {
    expect(await mediaProcessor.resizeImage('/a.jpg', 2048)).toEqual(image);
  });

  it('rejects without calling the library when the disk is full', async () => {
    fileSystemModule.getFSInfo.mockResolvedValueOnce({ freeSpace: 1000 });

    await expect(mediaProcessor.resizeImage('/a.jpg', 2048)).rejects.toThrow(
      '1000 are free',
    );
    expect(imageResizerModule.createResizedImage).not.toHaveBeenCalled();
  });
});

describe('extractVideoFrame', () => {
  const size = { width: 1080, height: 1920 };

  beforeEach(() => {
    jest
      .mocked(getThumbnailAsync)
      .mockResolvedValue({ uri: 'file:///my%20cache/frame.jpg', ...size });
  });

  it('requests the first frame by file URI', async () => {
    await mediaProcessor.extractVideoFrame('/my cache/b.mov');

    expect(getThumbnailAsync).toHaveBeenCalledWith(
      'file:///my%20cache/b.mov',
      expect.objectContaining({ time: 0 }),
    );
  });

  it('returns the path and size of the frame', async () => {
    expect(await mediaProcessor.extractVideoFrame('/b.mov')).toEqual({
      path: '/my cache/frame.jpg',
      ...size,
    });
  });
});

describe('captureView', () => {
  // The library accepts a view's numeric tag in place of the view.
  const view = 42 as unknown as View;
  const size = { width: 1080, height: 1920 };
  const targetPath = `${directories.caches}/recap.png`;

  beforeEach(() => {
    const capturePath = writeTestFile(`${directories.temporary}/1.png`, 'new');
    viewShotModule.captureRef.mockResolvedValue(
      Platform.OS === 'ios' ? capturePath : pathToFileURL(capturePath).href,
    );
  });

  it('requests points on iOS and pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await mediaProcessor.captureView(view, size, targetPath);

    const expectedSize =
      Platform.OS === 'ios' ? { width: 360, height: 640 } : size;
    expect(viewShotModule.captureRef).toHaveBeenCalledWith(
      view,
      expect.objectContaining({ format: 'png', ...expectedSize }),
    );
  });

  it('replaces an earlier capture at targetPath', async () => {
    writeTestFile(targetPath, 'earlier');

    await mediaProcessor.captureView(view, size, targetPath);

    expect(fs.readFileSync(targetPath, 'utf8')).toBe('new');
  });
});
