import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../services/files';
import { toFileUri } from './fileUri';

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const result = await Share.open({ ...options, failOnCancel: false });
  return result.success;
}

export const shareSheet: ShareSheet = {
  shareText: message => openShareSheet({ message }),
  shareFiles: (paths, mimeType) =>
    openShareSheet({ urls: paths.map(toFileUri), type: mimeType }),
};
