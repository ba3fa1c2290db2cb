import type { DeviceLocale } from '../../../src/services/device';
import type { Services } from '../../../src/services/services';
import { createFakeBilling } from '../../fakes/billing';
import { createFakeClock } from '../../fakes/clock';
import { createFakeConnectivity } from '../../fakes/connectivity';
import { createFakeGeolocation } from '../../fakes/geolocation';
import { createFakeLifecycle } from '../../fakes/lifecycle';
import { createFakeLinks } from '../../fakes/links';
import { createFakeWidget } from '../../fakes/widget';
import { createFflateZipArchive } from '../../fakes/zipArchive';
import { recordEvent, useDeviceRecords } from '../device/records';
import {
  LOCALES,
  useDeviceSettings,
  type DeviceSettings,
} from '../device/settings';
import { DateTimePicker } from '../views/DateTimePicker';
import { MapView } from '../views/map/MapView';
import { Pager } from '../views/Pager';
import { createDatabases } from './databases';
import { createFileSystem } from './fileSystem';
import { createMediaProcessor } from './mediaProcessor';
import { createMediaPicker, pickDocument } from './pickers';
import { createShareSheet } from './shareSheet';
import { isWithinPath, type Volume } from './volume';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

const getLocale = () => LOCALES[useDeviceSettings.getState().languageTag];

const locale: DeviceLocale = {
  getLanguageTag: () => useDeviceSettings.getState().languageTag,
  getCurrency: () => getLocale().currency,
  getDecimalSeparator: () => getLocale().decimalSeparator,
  uses24HourClock: () => getLocale().uses24HourClock,
};

/** Creates the fakes that have state, and keeps them in sync with the device settings. */
function createConfiguredFakes() {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const geolocation = createFakeGeolocation();
  const billing = createFakeBilling(clock, {
    initialAccount: useDeviceRecords.getState().storeAccount,
    onAccountChange(storeAccount) {
      useDeviceRecords.setState({ storeAccount });
    },
  });

  function applySettings(settings: DeviceSettings): void {
    clock.setTime(settings.fixedTime ? new Date(settings.fixedTime) : null);
    billing.setMode(settings.billingMode);
    geolocation.setCoordinates(settings.coordinates);
    geolocation.setPermissionGranted(settings.isLocationAllowed);
    geolocation.setSignal(settings.locationSignal);
    connectivity.setOnline(settings.isOnline);
  }

  applySettings(useDeviceSettings.getState());
  useDeviceSettings.subscribe(applySettings);
  return { billing, clock, connectivity, geolocation };
}

export function createPreviewServices(volume: Volume) {
  const fileSystem = createFileSystem(volume);
  const shareSheet = createShareSheet(volume);
  return {
    ...createConfiguredFakes(),
    get platform() {
      return useDeviceSettings.getState().platform;
    },
    appIcon: {
      setIcon(appIcon) {
        useDeviceRecords.setState({ appIcon });
        return Promise.resolve();
      },
    },
    databases: createDatabases(volume),
    documentPicker: {
      pickDocument: () => pickDocument(volume),
      saveDocument: (path, mimeType) => shareSheet.shareFiles([path], mimeType),
    },
    fileSystem,
    haptics: { trigger: event => recordEvent({ kind: 'haptic', event }) },
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(recordEvent),
    locale,
    mediaPicker: createMediaPicker(volume),
    mediaProcessor: createMediaProcessor(volume),
    shareSheet,
    views: { DateTimePicker, MapView, Pager },
    widget: createFakeWidget(widgetContent => {
      useDeviceRecords.setState({ widgetContent });
    }),
    zipArchive: createFflateZipArchive({
      readBytes: path => fileSystem.readBytes(path),
      writeBytes: (path, bytes) => volume.write(path, bytes),
      listFiles: rootPath =>
        Promise.resolve(
          [...volume.entries]
            .filter(([path, entry]) => entry && isWithinPath(path, rootPath))
            .map(([path]) => path),
        ),
    }),
  } satisfies Services;
}
