import { createStore } from 'zustand';
import { fail, succeed, type Result } from '../domain/result';
import type { Services } from '../services/services';
import { createDatabase } from '../storage/database';
import { createPlaceSearch } from '../storage/gazetteer/placeSearch';
import { getMediaDirectory } from '../storage/mediaFiles';
import { migrateDatabase } from '../storage/migrations';
import { removeTemporaryFiles } from '../storage/temporaryFiles';
import type { Diary, DiaryState } from './diary';
import { loadDiaryData } from './loadDiaryData';

export type OpenDiaryError = 'newerVersion' | 'unreadable';

async function migrateAndLoad(
  services: Services,
): Promise<Result<Diary, 'newerVersion'>> {
  const { databases, fileSystem, locale } = services;
  await fileSystem.makeDirectory(getMediaDirectory(fileSystem));
  const connection = await databases.openDiary();
  await connection.execute('PRAGMA foreign_keys = ON');
  const migration = await migrateDatabase(connection);
  if (!migration.ok) {
    return migration;
  }
  const data = await loadDiaryData(connection, locale);
  return succeed({
    services,
    database: createDatabase(connection),
    placeSearch: createPlaceSearch(databases),
    store: createStore<DiaryState>(() => ({
      ...data,
      visitRevision: 0,
      isOnline: true,
    })),
    wasCreated: migration.value.wasCreated,
  });
}

/** Opens, migrates and loads the diary. A database that is newer or unreadable is left untouched. */
export async function openDiary(
  services: Services,
): Promise<Result<Diary, OpenDiaryError>> {
  await Promise.allSettled([removeTemporaryFiles(services.fileSystem)]);
  try {
    return await migrateAndLoad(services);
  } catch {
    return fail('unreadable');
  }
}
