import { v4 as createId } from 'uuid';
import { succeed } from '../src/domain/result';
import type { FileSystem } from '../src/services/files';
import type {
  MediaPicker,
  MediaProcessor,
  PickedMedia,
} from '../src/services/media';

async function writeCacheFile(fileSystem: FileSystem, extension: string) {
  const id = createId();
  const path = `${fileSystem.cacheDirectory}/${id}.${extension}`;
  await fileSystem.writeText(path, `content of ${id}`);
  return path;
}

export async function createPickedPhoto(
  fileSystem: FileSystem,
): Promise<PickedMedia> {
  const path = await writeCacheFile(fileSystem, 'heic');
  return { kind: 'photo', path, durationSec: null };
}

export async function createPickedVideo(
  fileSystem: FileSystem,
  durationSec: number,
): Promise<PickedMedia> {
  const path = await writeCacheFile(fileSystem, 'mov');
  return { kind: 'video', path, durationSec };
}

/** Picks one photo each time. Spy on `pickMedia` for another result. */
export function createFakeMediaPicker(fileSystem: FileSystem): MediaPicker {
  return {
    pickMedia: async () => succeed([await createPickedPhoto(fileSystem)]),
  };
}

/** Copies files where the real processor converts them, and reports 4:3 images. */
export function createFakeMediaProcessor(
  fileSystem: FileSystem,
): MediaProcessor {
  async function copyAsImage(sourcePath: string, width: number) {
    const path = `${fileSystem.cacheDirectory}/${createId()}.jpg`;
    await fileSystem.copyFile(sourcePath, path);
    return { path, width, height: width * 0.75 };
  }
  return {
    resizeImage: copyAsImage,
    extractVideoFrame: path => copyAsImage(path, 1440),
    captureView: (_view, size, targetPath) =>
      fileSystem.writeText(targetPath, JSON.stringify(size)),
  };
}
