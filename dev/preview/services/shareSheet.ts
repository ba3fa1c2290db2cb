import type { ShareSheet } from '../../../src/services/files';
import { getFileName } from '../../../src/services/paths';
import type { SharedFile } from '../device/controls';
import { recordEvent } from '../device/records';
import { useDeviceSettings } from '../device/settings';
import { toBlob } from './toBlob';
import type { Volume } from './volume';

interface PreviewShareSheet extends ShareSheet {
  getSharedFiles(): SharedFile[];
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(toBlob(bytes, mimeType));
  anchor.download = name;
  anchor.click();
}

/** Runs `share` unless the simulated user cancels, and resolves to whether it ran. */
function presentSheet(share: () => void): Promise<boolean> {
  return Promise.resolve().then(() => {
    const { isSharingCancelled } = useDeviceSettings.getState();
    if (!isSharingCancelled) {
      share();
    }
    return !isSharingCancelled;
  });
}

/** Shared files become downloads, and shared text appears in the panel. */
export function createShareSheet(volume: Volume): PreviewShareSheet {
  const sharedFiles: SharedFile[] = [];
  return {
    shareText: message =>
      presentSheet(() => recordEvent({ kind: 'sharedText', message })),
    shareFiles: (paths, mimeType) =>
      presentSheet(() => {
        for (const path of paths) {
          const name = getFileName(path);
          const file = { name, mimeType, bytes: volume.readFile(path) };
          sharedFiles.push(file);
          recordEvent({ kind: 'sharedFile', name });
          downloadFile(file);
        }
      }),
    getSharedFiles: () => sharedFiles,
  };
}
