import { fail, succeed } from '../../../src/domain/result';
import type { PickedDocument } from '../../../src/services/files';
import type { MediaPicker, PickedMedia } from '../../../src/services/media';
import { useDeviceSettings } from '../device/settings';
import { writeTemporaryFile } from './fileSystem';
import { readVideo } from './mediaProcessor';
import type { Volume } from './volume';

/** Opens the browser's file chooser. Resolves to no files if the user cancels. */
function chooseFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, options, { type: 'file' });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function copyToCache(volume: Volume, file: File): Promise<string> {
  const extension = file.name.slice(file.name.lastIndexOf('.') + 1);
  return writeTemporaryFile(volume, file, extension);
}

export function createMediaPicker(volume: Volume): MediaPicker {
  async function toPickedMedia(file: File): Promise<PickedMedia> {
    const path = await copyToCache(volume, file);
    if (!file.type.startsWith('video/')) {
      return { kind: 'photo', path, durationSec: null };
    }
    const durationSec = await readVideo(file, video => video.duration);
    return { kind: 'video', path, durationSec };
  }

  return {
    // `selectionLimit` is not enforced, as in Android's document picker.
    async pickMedia({ includesVideos }) {
      if (!useDeviceSettings.getState().isPhotoAccessAllowed) {
        return fail('permissionDenied');
      }
      const files = await chooseFiles({
        accept: includesVideos ? 'image/*,video/*' : 'image/*',
        multiple: true,
      });
      return succeed(await Promise.all(files.map(toPickedMedia)));
    },
  };
}

export async function pickDocument(
  volume: Volume,
): Promise<PickedDocument | null> {
  const [file] = await chooseFiles({ accept: '', multiple: false });
  return file
    ? { name: file.name, path: await copyToCache(volume, file) }
    : null;
}
