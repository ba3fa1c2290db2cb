import {
  copyFileAssets,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite, {
  type DatabaseParams,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import { cacheConnection } from '../services/cacheConnection';
import {
  DIARY_DATABASE_NAME,
  GAZETTEER_DATABASE_NAME,
  type Databases,
  type SqlConnection,
  type SqlRow,
} from '../services/database';
import { fileSystem, IOS_DIARY_DIRECTORY_NAME } from './fileSystem';
import { withTimeout } from './withTimeout';

/** iOS never calls back when `sqlite3_open_v2` fails. */
const OPEN_TIMEOUT_MS = 10_000;

/** Relative to Android's `files` directory. */
const ANDROID_GAZETTEER_DIRECTORY = 'gazetteer';

SQLite.enablePromise(true);

/** The library reports a failed statement as a plain object with a `message`. */
function toError(failure: unknown): Error {
  return new Error((failure as { message: string }).message);
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(sql, parameters = []) {
      try {
        const [result] = await database.executeSql(sql, [...parameters]);
        return result.rows.raw() as SqlRow[];
      } catch (failure) {
        throw toError(failure);
      }
    },
  };
}

async function openConnection(params: DatabaseParams): Promise<SqlConnection> {
  // The promise of `openDatabase` resolves even on failure; only its callbacks are reliable.
  const opening = new Promise<SQLiteDatabase>((resolve, reject) => {
    SQLite.openDatabase(params, resolve, failure => reject(toError(failure)));
  });
  const database = await withTimeout(opening, OPEN_TIMEOUT_MS, () => {
    throw new Error(
      `Opening ${params.name} timed out after ${OPEN_TIMEOUT_MS} ms.`,
    );
  });
  return createConnection(database);
}

function openDiary(): Promise<SqlConnection> {
  return openConnection({
    name:
      Platform.OS === 'ios'
        ? `${IOS_DIARY_DIRECTORY_NAME}/${DIARY_DATABASE_NAME}`
        : DIARY_DATABASE_NAME,
    location: 'Library',
  });
}

/**
 * SQLite cannot read from an APK. The library's own copy is not atomic, so an interrupted
 * first launch would leave a truncated file that it never replaces.
 */
async function copyGazetteerFromAssets(): Promise<void> {
  const directory = `${DocumentDirectoryPath}/${ANDROID_GAZETTEER_DIRECTORY}`;
  const path = `${directory}/${GAZETTEER_DATABASE_NAME}`;
  if (await fileSystem.exists(path)) {
    return;
  }
  // Drops an interrupted copy and the data of an earlier release.
  await fileSystem.remove(directory);
  await fileSystem.makeDirectory(directory);
  await copyFileAssets(GAZETTEER_DATABASE_NAME, `${path}.tmp`);
  await fileSystem.moveFile(`${path}.tmp`, path);
}

async function openGazetteer(): Promise<SqlConnection> {
  if (Platform.OS === 'android') {
    await copyGazetteerFromAssets();
  }
  // With `readOnly`, the file is opened in place. `~` stands for the app bundle.
  return openConnection({
    name: GAZETTEER_DATABASE_NAME,
    readOnly: true,
    createFromLocation:
      Platform.OS === 'ios'
        ? `~${GAZETTEER_DATABASE_NAME}`
        : `${ANDROID_GAZETTEER_DIRECTORY}/${GAZETTEER_DATABASE_NAME}`,
  });
}

export const databases: Databases = {
  openDiary: cacheConnection(openDiary),
  openGazetteer: cacheConnection(openGazetteer),
};
