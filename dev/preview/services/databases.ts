import initSqlJs, { type Database } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {
  DIARY_DATABASE_NAME,
  GAZETTEER_DATABASE_NAME,
  type Databases,
  type SqlConnection,
  type SqlRow,
  type SqlValue,
} from '../../../src/services/database';
import { useDeviceSettings } from '../device/settings';
import { DIARY_DIRECTORY } from './fileSystem';
import type { Volume } from './volume';

const DIARY_PATH = `${DIARY_DIRECTORY}/${DIARY_DATABASE_NAME}`;

const BEGIN_STATEMENT = /^\s*BEGIN\b/i;
const END_STATEMENT = /^\s*(COMMIT|END|ROLLBACK)\b/i;
const WRITE_STATEMENT =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM|PRAGMA user_version(?= =))\b/i;

const loadSqlJs = () => initSqlJs({ locateFile: () => sqlWasmUrl });

function runStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlRow[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      // Neither schema has a BLOB column.
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** `export()` reopens the connection, which resets `PRAGMA foreign_keys`. */
function exportDatabase(database: Database): Uint8Array {
  const [pragma] = runStatement(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${pragma?.foreign_keys ?? 0}`);
  return bytes;
}

function waitForSettingsChange(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = useDeviceSettings.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function openDiary(volume: Volume): Promise<SqlConnection> {
  const sqlJs = await loadSqlJs();
  const database = new sqlJs.Database(volume.entries.get(DIARY_PATH)?.slice());
  let isInTransaction = false;
  let hasUnsavedChanges = false;

  return {
    async execute(sql, parameters) {
      while (useDeviceSettings.getState().readMode === 'stall') {
        await waitForSettingsChange();
      }
      if (useDeviceSettings.getState().readMode === 'fail') {
        throw new Error('disk I/O error');
      }
      const isWrite = WRITE_STATEMENT.test(sql);
      if (isWrite && useDeviceSettings.getState().isDiskFull) {
        throw new Error('database or disk is full');
      }
      const rows = runStatement(database, sql, parameters);
      hasUnsavedChanges ||= isWrite;
      if (BEGIN_STATEMENT.test(sql)) {
        isInTransaction = true;
      } else if (END_STATEMENT.test(sql)) {
        isInTransaction = false;
      }
      if (hasUnsavedChanges && !isInTransaction) {
        hasUnsavedChanges = false;
        await volume.writeLazily(DIARY_PATH, () => exportDatabase(database));
      }
      return rows;
    },
  };
}

async function openGazetteer(): Promise<SqlConnection> {
  const url = new URL(
    `../../../assets/gazetteer/${GAZETTEER_DATABASE_NAME}`,
    import.meta.url,
  );
  const [sqlJs, response] = await Promise.all([loadSqlJs(), fetch(url)]);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const database = new sqlJs.Database(bytes);
  return {
    execute: (sql, parameters) =>
      Promise.resolve().then(() => runStatement(database, sql, parameters)),
  };
}

export function createDatabases(volume: Volume): Databases {
  return { openDiary: () => openDiary(volume), openGazetteer };
}
