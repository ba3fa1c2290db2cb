import ImageResizer from '@bam.tech/react-native-image-resizer';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { MediaProcessor } from '../services/media';
import { fileSystem } from './fileSystem';
import { toFileUri, toPath } from './fileUri';

const JPEG_QUALITY_PERCENT = 85;

/** The size of an uncompressed pixel, which bounds the size of a JPEG. */
const BYTES_PER_PIXEL = 3;

/** On iOS, a failed write in the resizer is an uncaught exception that ends the process. */
async function assertFreeSpace(requiredByteCount: number): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new Error(
      `Resizing needs ${requiredByteCount} bytes, but ${freeByteCount} are free.`,
    );
  }
}

export const mediaProcessor: MediaProcessor = {
  async resizeImage(path, maxEdgePixels) {
    await assertFreeSpace(maxEdgePixels ** 2 * BYTES_PER_PIXEL);
    // The library applies the EXIF orientation itself.
    const rotation = 0;
    // Selects the cache directory; other values mean different things on each platform.
    const outputPath = null;
    const keepsMetadata = false;
    const image = await ImageResizer.createResizedImage(
      toFileUri(path),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      rotation,
      outputPath,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path: image.path, width: image.width, height: image.height };
  },

  async extractVideoFrame(path) {
    const { uri, width, height } = await getThumbnailAsync(toFileUri(path), {
      time: 0,
      quality: JPEG_QUALITY_PERCENT / 100,
    });
    return { path: toPath(uri), width, height };
  },

  async captureView(view, size, targetPath) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const captureUri = await captureRef(view, {
      format: 'png',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    await fileSystem.remove(targetPath);
    await fileSystem.moveFile(toPath(captureUri), targetPath);
  },
};
