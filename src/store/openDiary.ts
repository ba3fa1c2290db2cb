import { createStore } from 'zustand';
import { fail, succeed, type Result } from '../domain/result';
import type { Services } from '../services/services';
import { createDatabase } from '../storage/database';
import { createPlaceSearch } from '../storage/gazetteer/placeSearch';
import { getMediaDirectory } from '../storage/mediaFiles';
import {
  migrateDatabase,
  SCHEMA_VERSION,
  selectSchemaVersion,
} from '../storage/migrations';
import { recordOrphanedMedia } from '../storage/orphanedMedia';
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
  const version = await selectSchemaVersion(connection);
  if (version > SCHEMA_VERSION) {
    return fail('newerVersion');
  }
  if (version === 0) {
    await recordOrphanedMedia(fileSystem);
  }
  await migrateDatabase(connection, version);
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
