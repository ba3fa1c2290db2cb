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

type DiaryRecords = Pick<
  Dump,
  'places' | 'ranking' | 'comparisons' | 'people' | 'visits' | 'lists'
>;

/** The tables must be empty. */
export async function insertDiaryRecords(
  connection: SqlConnection,
  records: DiaryRecords,
): Promise<void> {
  await insertPlaces(connection, records.places);
  await insertRanks(connection, records.ranking, 0);
  await insertComparisons(connection, records.comparisons);
  await insertPeople(connection, records.people);
  await insertVisits(connection, records.visits);
  await insertLists(connection, records.lists);
}

/** Replaces the diary's rows with those of `dump`, which becomes the last backup. Needs a transaction. */
export async function replaceRowsWithDump(
  connection: SqlConnection,
  dump: Dump,
): Promise<void> {
  for (const table of PARENT_TABLES) {
    await connection.execute(`DELETE FROM ${table}`);
  }
  await insertDiaryRecords(connection, dump);
  await writeSettings(connection, {
    ...dump.settings,
    lastBackupAt: dump.createdAt,
  });
}
