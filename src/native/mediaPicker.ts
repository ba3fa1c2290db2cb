import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { fail, succeed } from '../domain/result';
import type { MediaPicker, PickedMedia } from '../services/media';
import { fileSystem } from './fileSystem';
import { toPath } from './fileUri';
import { moveToCache } from './moveToCache';
import { IMAGE_PICKER_FILE_PREFIX } from './strayFiles';

async function toPickedMedia({ uri, duration }: Asset): Promise<PickedMedia> {
  if (uri === undefined) {
    throw new Error('The media picker returned an asset without a uri.');
  }
  const path = await moveToCache(toPath(uri));
  // Only a video has a duration. Android truncates it to whole seconds.
  return duration === undefined
    ? { kind: 'photo', path, durationSec: null }
    : { kind: 'video', path, durationSec: duration };
}

async function removeLibraryFiles(): Promise<void> {
  const entries = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  await Promise.all(
    entries
      .filter(entry => entry.name.startsWith(IMAGE_PICKER_FILE_PREFIX))
      .map(entry => fileSystem.remove(entry.path)),
  );
}

export const mediaPicker: MediaPicker = {
  async pickMedia({ selectionLimit, includesVideos }) {
    const response = await launchImageLibrary({
      mediaType: includesVideos ? 'mixed' : 'photo',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
    try {
      if (response.errorCode === 'permission') {
        return fail('permissionDenied');
      }
      if (response.errorCode) {
        throw new Error(
          `The media picker failed: ${response.errorMessage ?? response.errorCode}`,
        );
      }
      const assets = response.assets ?? [];
      return succeed(await Promise.all(assets.map(toPickedMedia)));
    } finally {
      await removeLibraryFiles();
    }
  },
};
