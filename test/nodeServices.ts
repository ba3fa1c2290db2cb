import path from 'node:path';
import { createFakeBilling } from '../dev/fakes/billing';
import { createFakeClock } from '../dev/fakes/clock';
import { createFakeConnectivity } from '../dev/fakes/connectivity';
import { createFakeGeolocation } from '../dev/fakes/geolocation';
import { createFakeLifecycle } from '../dev/fakes/lifecycle';
import { createFakeLinks } from '../dev/fakes/links';
import { createFakeWidget } from '../dev/fakes/widget';
import { createFflateZipArchive } from '../dev/fakes/zipArchive';
import {
  DIARY_DATABASE_NAME,
  GAZETTEER_DATABASE_NAME,
} from '../src/services/database';
import type { Services } from '../src/services/services';
import type { Views } from '../src/services/views';
import { createFakeMediaPicker, createFakeMediaProcessor } from './fakeMedia';
import { createNodeFileSystem, nodeByteStorage } from './nodeFileSystem';
import {
  openSqliteConnection,
  type TestSqlConnection,
} from './sqliteConnection';

export const TEST_NOW = new Date('2027-01-10T18:00:00Z');

/** Relative to the repository root, where Jest and the benchmark run. */
export const GAZETTEER_PATH = path.resolve(
  'assets/gazetteer',
  GAZETTEER_DATABASE_NAME,
);

const NO_VIEWS: Views = {
  MapView: () => null,
  Pager: () => null,
  DateTimePicker: () => null,
};

export type NodeServices = ReturnType<typeof createNodeServices>;

/** Real SQLite and real files under `rootDirectory`, and a fake for everything else. */
export function createNodeServices(rootDirectory: string) {
  const clock = createFakeClock(TEST_NOW);
  const fileSystem = createNodeFileSystem(rootDirectory);
  const connections = new Map<string, TestSqlConnection>();

  /** Like the phone's adapter, opens each file once. */
  function openConnection(filePath: string, readonly: boolean) {
    const connection =
      connections.get(filePath) ?? openSqliteConnection(filePath, { readonly });
    connections.set(filePath, connection);
    return Promise.resolve(connection);
  }

  const plainServices: Pick<
    Services,
    | 'platform'
    | 'appIcon'
    | 'databases'
    | 'documentPicker'
    | 'haptics'
    | 'locale'
    | 'shareSheet'
    | 'views'
  > = {
    platform: 'ios',
    appIcon: { setIcon: () => Promise.resolve() },
    databases: {
      openDiary: () =>
        openConnection(
          `${fileSystem.diaryDirectory}/${DIARY_DATABASE_NAME}`,
          false,
        ),
      openGazetteer: () => openConnection(GAZETTEER_PATH, true),
    },
    documentPicker: {
      pickDocument: () => Promise.resolve(null),
      saveDocument: () => Promise.resolve(true),
    },
    haptics: { trigger: () => undefined },
    locale: {
      getLanguageTag: () => 'en-US',
      getCurrency: () => 'USD',
      getDecimalSeparator: () => '.',
      uses24HourClock: () => true,
    },
    shareSheet: {
      shareText: () => Promise.resolve(true),
      shareFiles: () => Promise.resolve(true),
    },
    views: NO_VIEWS,
  };

  return {
    ...plainServices,
    billing: createFakeBilling(clock),
    clock,
    connectivity: createFakeConnectivity(),
    fileSystem,
    geolocation: createFakeGeolocation(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    mediaPicker: createFakeMediaPicker(fileSystem),
    mediaProcessor: createFakeMediaProcessor(fileSystem),
    widget: createFakeWidget(),
    zipArchive: createFflateZipArchive(nodeByteStorage),
    closeConnections: () => {
      connections.forEach(connection => connection.close());
      connections.clear();
    },
  };
}
