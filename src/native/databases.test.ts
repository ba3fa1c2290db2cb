import Database from 'better-sqlite3';
import fs from 'node:fs';
import { describePlatform } from '../../test/native/describePlatform';
import {
  directories,
  fileSystemModule,
  writeTestFile,
} from '../../test/native/fileSystemModule';
import { sqliteModule } from '../../test/native/sqliteModule';
import { GAZETTEER_DATABASE_NAME } from '../services/database';
import { fileSystem } from './fileSystem';

const diaryPath = `${fileSystem.diaryDirectory}/diary.db`;

/** Loads the adapter and the library anew, because both remember their open databases. */
function launchApp() {
  const reactNative = jest.requireActual<object>('react-native');
  jest.resetModules();
  // Keeps the registered native modules.
  jest.doMock('react-native', () => reactNative);
  return jest.requireActual<typeof import('./databases')>('./databases')
    .databases;
}

function bundleGazetteer(): void {
  const gazetteer = new Database(
    `${directories.bundle}/${GAZETTEER_DATABASE_NAME}`,
  );
  gazetteer.exec("CREATE TABLE area (name); INSERT INTO area VALUES ('Soho')");
  gazetteer.close();
}

beforeEach(async () => {
  jest.clearAllMocks();
  // The library schedules each statement with `setImmediate`.
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  await fileSystem.makeDirectory(fileSystem.diaryDirectory);
});

describe('openDiary', () => {
  it('creates diary.db in diaryDirectory', async () => {
    await launchApp().openDiary();

    expect(fs.existsSync(diaryPath)).toBe(true);
  });

  it('binds parameters and returns rows', async () => {
    const diary = await launchApp().openDiary();
    await diary.execute('CREATE TABLE place (name, lat, note)');
    await diary.execute('INSERT INTO place VALUES (?, ?, ?)', [
      "Lou's",
      41.89,
      null,
    ]);

    expect(await diary.execute('SELECT * FROM place')).toEqual([
      { name: "Lou's", lat: 41.89, note: null },
    ]);
  });

  it('keeps a transaction open across statements', async () => {
    const diary = await launchApp().openDiary();
    await diary.execute('CREATE TABLE place (name)');

    await diary.execute('BEGIN');
    await diary.execute("INSERT INTO place VALUES ('Avec')");
    await diary.execute('ROLLBACK');

    expect(await diary.execute('SELECT * FROM place')).toEqual([]);
  });

  it("rejects a failed statement with SQLite's message", async () => {
    const diary = await launchApp().openDiary();

    await expect(diary.execute('SELECT * FROM place')).rejects.toStrictEqual(
      new Error('no such table: place'),
    );
  });

  it('runs the statement that follows a failed one', async () => {
    const diary = await launchApp().openDiary();
    await diary.execute('SELECT * FROM place').catch(() => null);

    expect(await diary.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  it('opens the file once for concurrent calls', async () => {
    const databases = launchApp();

    const [first, second] = await Promise.all([
      databases.openDiary(),
      databases.openDiary(),
    ]);

    expect(first).toBe(second);
    expect(sqliteModule.open).toHaveBeenCalledTimes(1);
  });

  it('rejects when the file is not a database', async () => {
    writeTestFile(diaryPath, 'not a database');

    await expect(launchApp().openDiary()).rejects.toThrow('Could not open');
  });

  it('succeeds on a retry after a failed open', async () => {
    const databases = launchApp();
    writeTestFile(diaryPath, 'not a database');
    await databases.openDiary().catch(() => null);
    fs.rmSync(diaryPath);

    const diary = await databases.openDiary();

    expect(await diary.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  it('succeeds on a retry after an open that never called back', async () => {
    const databases = launchApp();
    sqliteModule.open.mockImplementationOnce(() => {});
    const opening = databases.openDiary();
    jest.runAllTimers();
    await expect(opening).rejects.toThrow('timed out');

    const diary = await databases.openDiary();

    expect(await diary.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });
});

describe('openGazetteer', () => {
  beforeEach(bundleGazetteer);

  it('reads the bundled file', async () => {
    const gazetteer = await launchApp().openGazetteer();

    expect(await gazetteer.execute('SELECT * FROM area')).toEqual([
      { name: 'Soho' },
    ]);
  });

  it('refuses a write', async () => {
    const gazetteer = await launchApp().openGazetteer();

    await expect(gazetteer.execute('DELETE FROM area')).rejects.toThrow(
      'readonly',
    );
  });

  describePlatform('android', () => {
    const copyDirectory = `${directories.documents}/gazetteer`;

    it('copies the asset on the first launch only', async () => {
      await launchApp().openGazetteer();
      await launchApp().openGazetteer();

      expect(fileSystemModule.copyFileAssets).toHaveBeenCalledTimes(1);
    });

    it('recovers from an interrupted copy', async () => {
      fileSystemModule.copyFileAssets.mockImplementationOnce((_name, path) => {
        writeTestFile(path, 'SQLite format 3');
        return Promise.reject(new Error('ENOSPC'));
      });
      await expect(launchApp().openGazetteer()).rejects.toThrow('ENOSPC');

      const gazetteer = await launchApp().openGazetteer();

      expect(await gazetteer.execute('SELECT * FROM area')).toHaveLength(1);
    });

    it('removes the copy of an earlier release', async () => {
      writeTestFile(`${copyDirectory}/gazetteer-2025-01.db`, 'earlier');

      await launchApp().openGazetteer();

      expect(fs.readdirSync(copyDirectory)).toEqual([GAZETTEER_DATABASE_NAME]);
    });
  });
});
