import fs from 'node:fs';
import type { NodeServices } from '../../test/nodeServices';
import { getRankedNames } from '../../test/seed';
import { createTestServices, openTestDiary } from '../../test/testDiary';
import { DIARY_DATABASE_NAME } from '../services/database';
import { SCHEMA_VERSION } from '../storage/migrations';
import type { Diary } from './diary';
import { openDiary } from './openDiary';
import { getPlaceVisits } from './queries/visits';
import { getRankedPlaces } from './selectors';

const VERSION_1_DATABASE = fs.readFileSync('test/fixtures/diary-v1.db');

/** The offset of `user_version` in a SQLite file header. */
const USER_VERSION_OFFSET = 60;

let services: NodeServices;
let databasePath: string;

beforeEach(() => {
  services = createTestServices();
  const { diaryDirectory } = services.fileSystem;
  fs.mkdirSync(diaryDirectory);
  databasePath = `${diaryDirectory}/${DIARY_DATABASE_NAME}`;
});

function selectSchema(diary: Diary) {
  return diary.database.runExclusive(connection =>
    connection.execute('SELECT name, sql FROM sqlite_master ORDER BY name'),
  );
}

function createDatabaseBytes(userVersion: number): Buffer {
  const bytes = Buffer.from(VERSION_1_DATABASE);
  bytes.writeInt32BE(userVersion, USER_VERSION_OFFSET);
  return bytes;
}

it("starts a new diary with the device's currency", async () => {
  jest.spyOn(services.locale, 'getCurrency').mockReturnValue('DKK');

  const diary = await openTestDiary(services);

  expect(diary.store.getState().settings.currency).toBe('DKK');
});

describe('a version 1 database', () => {
  let diary: Diary;

  beforeEach(async () => {
    fs.writeFileSync(databasePath, VERSION_1_DATABASE);
    diary = await openTestDiary(services);
  });

  it('ends with the schema of a new installation', async () => {
    const expected = await selectSchema(await openTestDiary());

    expect(await selectSchema(diary)).toEqual(expected);
  });

  it('keeps its ranking', () => {
    expect(getRankedNames(diary)).toEqual(['Кафе Ёлка', 'Fig & Tinder']);
  });

  it('keeps its people, lists, settings and entitlement', () => {
    expect(diary.store.getState()).toMatchObject({
      people: [{ name: 'Maya' }, { name: 'Theo' }],
      lists: [{ name: 'Date nights', placeIds: { length: 2 } }],
      settings: { currency: 'EUR', theme: 'basil' },
      entitlement: { isPro: true, product: 'yearly' },
    });
  });

  it('keeps its visits', async () => {
    const [, place] = getRankedPlaces(diary.store.getState());

    expect(await getPlaceVisits(diary, place?.id ?? '')).toMatchObject([
      {
        date: '2026-12-31T23:30:00-06:00',
        dishes: [{ name: 'Ravioli', again: true }],
        personIds: { length: 2 },
        spent: 8650,
        currency: 'USD',
        note: 'Window table',
        media: [{ kind: 'photo' }, { kind: 'video', durationSec: 12.5 }],
      },
    ]);
  });
});

describe.each([
  ['a newer database', createDatabaseBytes(SCHEMA_VERSION + 1), 'newerVersion'],
  ['a database that fails to migrate', createDatabaseBytes(0), 'unreadable'],
  ['a truncated database', VERSION_1_DATABASE.subarray(0, 9000), 'unreadable'],
  ['a file that is no database', Buffer.alloc(4096, 'x'), 'unreadable'],
])('%s', (_description, bytes, expectedError) => {
  beforeEach(() => fs.writeFileSync(databasePath, bytes));

  it(`is refused as ${expectedError}`, async () => {
    expect(await openDiary(services)).toEqual({
      ok: false,
      error: expectedError,
    });
  });

  it('is left untouched', async () => {
    await openDiary(services);

    expect(fs.readFileSync(databasePath).equals(bytes)).toBe(true);
  });
});
