import {
  DUMP_FORMAT,
  DUMP_VERSION,
  dumpSettingsSchema,
  type Dump,
} from '../domain/backup/dump';
import type { Place, PlaceRecord } from '../domain/place';
import type { Settings } from '../domain/settings';
import type { SqlConnection } from '../services/database';
import { insertLists, selectLists } from './repositories/lists';
import { insertPeople, selectPeople } from './repositories/people';
import { insertPlaces, selectAllPlaces } from './repositories/places';
import {
  insertComparisons,
  insertRanks,
  selectComparisons,
  selectRanking,
} from './repositories/ranking';
import { writeSettings } from './repositories/settings';
import { insertVisits, selectAllVisits } from './repositories/visits';

/** Deleting their rows cascades to every table except those of the settings, the entitlement and the inbox. */
const PARENT_TABLES = ['lists', 'people', 'places'];

function toPlaceRecord({
  visitCount: _visitCount,
  lastVisitDate: _lastVisitDate,
  personIds: _personIds,
  cover: _cover,
  ...record
}: Place): PlaceRecord {
  return record;
}

export async function selectDump(
  connection: SqlConnection,
  settings: Settings,
  createdAt: string,
): Promise<Dump> {
  return {
    format: DUMP_FORMAT,
    version: DUMP_VERSION,
    createdAt,
    settings: dumpSettingsSchema.parse(settings),
    places: (await selectAllPlaces(connection)).map(toPlaceRecord),
    ranking: await selectRanking(connection),
    comparisons: await selectComparisons(connection),
    people: await selectPeople(connection),
    visits: await selectAllVisits(connection),
    lists: await selectLists(connection),
  };
}

/** Replaces the diary's rows with those of `dump`, which becomes the last backup. Needs a transaction. */
export async function replaceRowsWithDump(
  connection: SqlConnection,
  dump: Dump,
): Promise<void> {
  for (const table of PARENT_TABLES) {
    await connection.execute(`DELETE FROM ${table}`);
  }
  await insertPlaces(connection, dump.places);
  await insertRanks(connection, dump.ranking, 0);
  await insertComparisons(connection, dump.comparisons);
  await insertPeople(connection, dump.people);
  await insertVisits(connection, dump.visits);
  await insertLists(connection, dump.lists);
  await writeSettings(connection, {
    ...dump.settings,
    lastBackupAt: dump.createdAt,
  });
}
