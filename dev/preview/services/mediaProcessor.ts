import type { ImageFile, MediaProcessor } from '../../../src/services/media';
import { captureElement } from './captureElement';
import { writeTemporaryFile } from './fileSystem';
import { toBlob } from './toBlob';
import type { Volume } from './volume';

const JPEG_QUALITY = 0.85;

/** Decodes the first frame of `blob`, then passes the video element to `read`. */
export async function readVideo<Value>(
  blob: Blob,
  read: (video: HTMLVideoElement) => Value | Promise<Value>,
): Promise<Value> {
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      video.onloadeddata = () => {
        // A frame can be drawn only after a seek has presented it.
        video.currentTime = 0;
      };
      video.onseeked = resolve;
      video.onerror = () => reject(new Error('The video cannot be decoded.'));
      video.preload = 'auto';
      video.src = URL.createObjectURL(blob);
    });
    return await read(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

export function createMediaProcessor(volume: Volume): MediaProcessor {
  async function writeJpeg(
    source: CanvasImageSource,
    width: number,
    height: number,
  ): Promise<ImageFile> {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('The canvas has no 2d context.');
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    const path = await writeTemporaryFile(volume, blob, 'jpg');
    return { path, width, height };
  }

  return {
    async resizeImage(path, maxEdgePixels) {
      const bitmap = await createImageBitmap(toBlob(volume.readFile(path)));
      const { width, height } = bitmap;
      const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
      return writeJpeg(
        bitmap,
        Math.max(1, Math.round(width * scale)),
        Math.max(1, Math.round(height * scale)),
      );
    },

    extractVideoFrame: async path =>
      readVideo(toBlob(volume.readFile(path)), video =>
        writeJpeg(video, video.videoWidth, video.videoHeight),
      ),

    async captureView(view, size, targetPath) {
      // In react-native-web, the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      await volume.write(targetPath, await captureElement(element, size));
    },
  };
}
