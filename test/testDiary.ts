import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { requireValue } from '../dev/requireValue';
import type { SqlRow } from '../src/services/database';
import { COMPUTE_PLACE_SUMMARIES } from '../src/storage/repositories/placeSummaries';
import type { Diary, DiaryData } from '../src/store/diary';
import { loadDiaryData } from '../src/store/loadDiaryData';
import { openDiary } from '../src/store/openDiary';
import { createNodeServices, type NodeServices } from './nodeServices';

export interface TestDiary extends Diary {
  services: NodeServices;
}

const cleanups: (() => void)[] = [];

afterAll(() => cleanups.splice(0).forEach(cleanUp => cleanUp()));

/** The services of a new installation, in a directory that is removed after the file's tests. */
export function createTestServices(): NodeServices {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'platemark-'));
  const services = createNodeServices(rootDirectory);
  cleanups.push(() => {
    services.closeConnections();
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  });
  return services;
}

/** Pass the services of another diary to open it again, as after a restart. */
export async function openTestDiary(
  services: NodeServices = createTestServices(),
): Promise<TestDiary> {
  return { ...requireValue(await openDiary(services)), services };
}

/** Sorts the comma-separated `person_ids`, which are in no particular order. */
function serializeSummary(row: SqlRow): string {
  return Object.values(row)
    .map(value => String(value).split(',').sort().join())
    .join(' ');
}

/** What the next launch would load from the database. Rejects if a stored place summary is stale. */
export function loadStoredData(diary: Diary): Promise<DiaryData> {
  return diary.database.runExclusive(async connection => {
    const storedSummaries = new Set(
      (await connection.execute('SELECT * FROM place_summaries')).map(
        serializeSummary,
      ),
    );
    const staleRows = (await connection.execute(COMPUTE_PLACE_SUMMARIES))
      .map(serializeSummary)
      .filter(summary => !storedSummaries.has(summary));
    if (staleRows.length > 0) {
      throw new Error(`place_summaries lacks ${JSON.stringify(staleRows)}.`);
    }
    return loadDiaryData(connection, diary.services.locale);
  });
}

/** Makes SQLite reject every write, as a full disk does, or accept writes again. */
export async function setWritesFailing(
  diary: Diary,
  isFailing: boolean,
): Promise<void> {
  await diary.database.runExclusive(connection =>
    connection.execute(`PRAGMA query_only = ${Number(isFailing)}`),
  );
}
