import fs from 'node:fs';
import { getMediaFileNames, type Visit } from '../../../src/domain/visit';
import { getMediaPath } from '../../../src/storage/mediaFiles';
import { selectAllVisits } from '../../../src/storage/repositories/visits';
import { getAvatarFileNames } from '../../../src/store/actions/places';
import type { Diary, DiaryData } from '../../../src/store/diary';
import { getAllPlaces, getRankedPlaces } from '../../../src/store/selectors';
import { listMediaFileNames } from '../../seed';
import { loadStoredData } from '../../testDiary';
import type { DiaryModel } from './model';

function runQuery(diary: Diary, sql: string) {
  return diary.database.runExclusive(connection => connection.execute(sql));
}

function mapById<Item extends { id: string }, Value>(
  items: readonly Item[],
  toValue: (item: Item) => Value,
): Map<string, Value> {
  return new Map(items.map(item => [item.id, toValue(item)]));
}

export function readMediaFile(diary: Diary, fileName: string): string {
  const path = getMediaPath(diary.services.fileSystem, fileName);
  return fs.readFileSync(path, 'utf8');
}

async function expectValidRanking(diary: Diary, data: DiaryData) {
  const rows = await runQuery(
    diary,
    'SELECT * FROM ranking ORDER BY rank_index',
  );
  expect(rows.map(row => row.rank_index)).toEqual([...rows.keys()]);
  expect(
    getRankedPlaces(data).filter(place => place.status !== 'been'),
  ).toEqual([]);
}

async function expectOnlyReferencedFiles(
  diary: Diary,
  data: DiaryData,
  visits: readonly Visit[],
) {
  const referencedNames = [
    ...getAllPlaces(data).flatMap(getAvatarFileNames),
    ...getMediaFileNames(visits.flatMap(visit => visit.media)),
  ];
  expect(await listMediaFileNames(diary)).toEqual(referencedNames.sort());
}

function toModel(
  diary: Diary,
  data: DiaryData,
  visits: readonly Visit[],
): DiaryModel {
  const personNamesById = mapById(data.people, person => person.name);
  return {
    places: mapById(getAllPlaces(data), ({ name, status, avatar }) => ({
      name,
      status,
      avatarKind: avatar?.kind ?? null,
    })),
    visits: mapById(visits, ({ placeId, date, personIds, media }) => ({
      placeId,
      date,
      personNames: personIds.map(id => personNamesById.get(id) ?? id),
      photoContents: media.map(item => readMediaFile(diary, item.fileName)),
    })),
    lists: mapById(data.lists, ({ name, placeIds }) => ({ name, placeIds })),
    ranking: [...data.ranking],
    personNames: new Set(personNamesById.values()),
  };
}

export async function expectInvariants(diary: Diary, model: DiaryModel) {
  const storedData = await loadStoredData(diary);
  const state = diary.store.getState();
  const visits = await diary.database.runExclusive(selectAllVisits);

  expect(state).toEqual({ ...state, ...storedData });
  expect(getAllPlaces(state)).toEqual(getAllPlaces(storedData));
  expect(await runQuery(diary, 'PRAGMA foreign_key_check')).toEqual([]);
  await expectValidRanking(diary, storedData);
  await expectOnlyReferencedFiles(diary, storedData, visits);
  expect(toModel(diary, storedData, visits)).toEqual(model);
}
