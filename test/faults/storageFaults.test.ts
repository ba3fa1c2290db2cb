import fs from 'node:fs';
import { DIARY_DATABASE_NAME } from '../../src/services/database';
import { mergeInbox } from '../../src/store/actions/inbox';
import { removeUnreferencedMedia } from '../../src/store/actions/media';
import { openDiary } from '../../src/store/openDiary';
import { readSnapshot } from '../diarySnapshot';
import { interceptWrites } from '../faultInjection';
import { sharePlace } from '../inbox';
import { listMediaFileNames, seedPlace, seedVisit, stagePhotos } from '../seed';
import { openTestDiary, type TestDiary } from '../testDiary';
import { openLinkedDiary, type LinkedIds } from './linkedDiary';

const PAGE_BYTE_COUNT = 4096;

let diary: TestDiary;
let ids: LinkedIds;

beforeEach(async () => {
  ({ diary, ids } = await openLinkedDiary());
});

function executeSql(sql: string) {
  return diary.database.runExclusive(connection => connection.execute(sql));
}

describe('when SQLite has no free page', () => {
  const saveLongNote = () =>
    seedPlace(diary, 'Oak', { note: 'x'.repeat(10 * PAGE_BYTE_COUNT) });

  // SQLite raises a limit that is too low to the current page count.
  beforeEach(() => executeSql('PRAGMA max_page_count = 1'));

  it('a save changes nothing', async () => {
    const before = await readSnapshot(diary);

    await expect(saveLongNote()).rejects.toThrow('disk is full');

    expect(await readSnapshot(diary)).toEqual(before);
  });

  it('a save succeeds once there is space again', async () => {
    await Promise.allSettled([saveLongNote()]);
    await executeSql('PRAGMA max_page_count = 1000');

    const placeId = await saveLongNote();

    expect(diary.store.getState().places.has(placeId)).toBe(true);
  });
});

it('saves again without a restart after COMMIT and ROLLBACK both failed', async () => {
  const { writes, stop } = await interceptWrites(diary.services, index =>
    /^execute (COMMIT|ROLLBACK)/.test(writes[index] ?? ''),
  );
  await Promise.allSettled([seedPlace(diary, 'Failed')]);
  stop();

  await Promise.allSettled([seedPlace(diary, 'Retried')]);
  await seedPlace(diary, 'Saved');

  expect(
    await executeSql(
      "SELECT name FROM places WHERE name IN ('Failed', 'Saved')",
    ),
  ).toEqual([{ name: 'Saved' }]);
});

it('keeps the photos of a COMMIT that took effect but reported an error', async () => {
  const connection = await diary.services.databases.openDiary();
  const execute = connection.execute.bind(connection);
  jest.spyOn(connection, 'execute').mockImplementation(async (sql, values) => {
    const rows = await execute(sql, values);
    return sql === 'COMMIT' ? Promise.reject(new Error('I/O error')) : rows;
  });
  const media = await stagePhotos(diary, 1);

  await Promise.allSettled([seedVisit(diary, ids.kumo, { media })]);

  expect(await listMediaFileNames(diary)).toContain(media[0]?.fileName);
});

describe('a share whose file cannot be read for a moment', () => {
  beforeEach(async () => {
    const { fileSystem } = diary.services;
    await sharePlace(diary, { name: 'Oak' });
    jest.spyOn(fileSystem, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
  });

  it('is reported as a failed save', async () => {
    expect(await mergeInbox(diary)).toMatchObject({
      failedCount: 1,
      unreadableCount: 0,
    });
  });

  it('is saved by the next merge', async () => {
    await mergeInbox(diary);

    expect((await mergeInbox(diary)).addedPlaceIds).toHaveLength(1);
  });
});

it.each([
  ['an unknown value', '"neon"'],
  ['malformed JSON', '"ba'],
])('opens with the default for a setting that has %s', async (_name, json) => {
  await executeSql(`INSERT INTO settings VALUES ('theme', '${json}')`);

  const { store } = await openTestDiary(diary.services);

  expect(store.getState().settings.theme).toBe('classic');
});

it('changes neither the database nor the media at launch, whichever page is corrupt', async () => {
  const { services } = diary;
  const path = `${services.fileSystem.diaryDirectory}/${DIARY_DATABASE_NAME}`;
  const intactBytes = fs.readFileSync(path);
  const fileNames = await listMediaFileNames(diary);

  for (let offset = 0; offset < intactBytes.length; offset += PAGE_BYTE_COUNT) {
    const bytes = Buffer.from(intactBytes).fill(
      0,
      offset,
      offset + PAGE_BYTE_COUNT,
    );
    services.closeConnections();
    fs.writeFileSync(path, bytes);

    const result = await openDiary(services);
    if (result.ok) {
      await Promise.allSettled([removeUnreferencedMedia(result.value)]);
    }

    expect({
      offset,
      isUnchanged: fs.readFileSync(path).equals(bytes),
      fileNames: await listMediaFileNames(diary),
    }).toEqual({ offset, isUnchanged: true, fileNames });
  }
});
