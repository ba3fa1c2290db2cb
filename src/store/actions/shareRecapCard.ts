import type { View } from 'react-native';
import { createTemporaryDirectory } from '../../storage/temporaryFiles';
import type { Diary } from '../diary';

const IMAGE_SIZE = { width: 1080, height: 1920 };

/** Renders `view`, which must be 9:16, as a PNG and offers it through the share sheet. */
export async function shareRecapCard(
  diary: Diary,
  view: View,
  year: number,
): Promise<void> {
  const { fileSystem, mediaProcessor, shareSheet } = diary.services;
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/platemark-${year}-recap.png`;
  await mediaProcessor.captureView(view, IMAGE_SIZE, path);
  await shareSheet.shareFiles([path], 'image/png');
}
