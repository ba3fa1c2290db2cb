import { v4 as createUuid } from 'uuid';
import { getMediaDirectory } from '../../../src/storage/mediaFiles';
import type { DiarySeed } from '../../sampleDiary/diarySeed';
import type { PreviewControls } from '../device/controls';
import { useDeviceRecords } from '../device/records';
import { useDeviceSettings } from '../device/settings';
import type { PreviewServices } from '../services/createPreviewServices';
import { INBOX_DIRECTORY } from '../services/fileSystem';
import type { Volume } from '../services/volume';
import { isAppRunning, quitApp, startApp } from './appProcess';

export function createControls(
  services: PreviewServices,
  volume: Volume,
): PreviewControls {
  function writeInboxFile(fileName: string, text: string): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    return volume.write(`${INBOX_DIRECTORY}/${fileName}`, bytes);
  }

  async function seedDiary(seed: DiarySeed): Promise<void> {
    const { writeDiarySeed } = await import('../../sampleDiary/writeDiarySeed');
    if (seed.proPlan) {
      services.billing.grantPurchase(seed.proPlan);
    }
    await volume.runBatch(() =>
      writeDiarySeed(services, seed, (path, bytes) =>
        volume.write(path, bytes),
      ),
    );
  }

  async function openApp(): Promise<void> {
    if (isAppRunning()) {
      services.lifecycle.enterForeground();
    } else {
      await startApp();
    }
  }

  return {
    billing: services.billing,
    updateSettings(changes) {
      useDeviceSettings.setState(changes);
    },
    getRecords: useDeviceRecords.getState,
    getSharedFiles: () => services.shareSheet.getSharedFiles(),
    removeMediaFiles: () =>
      volume.remove(getMediaDirectory(services.fileSystem)),
    seedDiary,
    openApp,
    quitApp,
    writeInboxFile,

    async setSchemaVersion(version) {
      const connection = await services.databases.openDiary();
      await connection.execute(`PRAGMA user_version = ${version}`);
    },

    async openLink(url) {
      services.links.deliverLink(url);
      await openApp();
    },

    async sharePlace(place) {
      const id = createUuid();
      const item = {
        version: 1,
        id,
        name: '',
        status: 'want',
        note: '',
        text: null,
        url: null,
        subject: null,
        lat: null,
        lng: null,
        sharedAt: services.clock.now().toISOString(),
        ...place,
      };
      await writeInboxFile(`${id}.json`, JSON.stringify(item));
      services.lifecycle.enterForeground();
    },

    async reinstallApp() {
      await volume.erase();
      useDeviceRecords.setState({
        ...useDeviceRecords.getInitialState(),
        isProvisioned: true,
        storeAccount: useDeviceRecords.getState().storeAccount,
      });
      location.reload();
    },

    async resetDevice() {
      await volume.erase();
      useDeviceRecords.setState(useDeviceRecords.getInitialState());
      useDeviceSettings.setState(useDeviceSettings.getInitialState());
      location.reload();
    },
  };
}
