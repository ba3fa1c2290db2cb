import fs from 'node:fs';
import path from 'node:path';
import { createPickedPhoto } from '../../../test/fakeMedia';
import {
  listMediaFileNames,
  seedPlace,
  seedPro,
  seedRankedPlace,
  seedVisit,
  stagePhotos,
} from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { watchWidget } from '../watchWidget';
import { deleteAllData } from './deleteAllData';
import { createList } from './lists';
import { updateSettings } from './settings';

const MARKER = 'confidential';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
  // iOS opens the database in this mode.
  await diary.database.runExclusive(connection =>
    connection.execute('PRAGMA journal_mode = WAL'),
  );
  const placeId = await seedRankedPlace(diary, `${MARKER} place`);
  await seedVisit(diary, placeId, {
    note: `${MARKER} note`,
    companionNames: [`${MARKER} person`],
    media: await stagePhotos(diary, 2),
  });
  await createList(diary, `${MARKER} list`, [placeId]);
  await updateSettings(diary, { currency: 'EUR', comfortCuisines: [MARKER] });
});

/** Every file of the installation. */
function listFiles(): string[] {
  const rootDirectory = path.dirname(diary.services.fileSystem.diaryDirectory);
  return fs
    .readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .map(name => path.join(rootDirectory, name))
    .filter(filePath => fs.statSync(filePath).isFile());
}

it('leaves the data of a new installation', async () => {
  await deleteAllData(diary);

  const expectedData = await loadStoredData(await openTestDiary());
  expect(await loadStoredData(diary)).toEqual(expectedData);
});

it('keeps Pro', async () => {
  await seedPro(diary);

  await deleteAllData(diary);

  expect((await loadStoredData(diary)).entitlement?.isPro).toBe(true);
});

it('leaves no deleted text in the database or its write-ahead log', async () => {
  await deleteAllData(diary);

  expect(
    listFiles().filter(filePath => fs.readFileSync(filePath).includes(MARKER)),
  ).toEqual([]);
});

it('removes media, inbox, staged and picked files', async () => {
  const { fileSystem } = diary.services;
  const inboxDirectory = await fileSystem.getInboxDirectory();
  await fileSystem.makeDirectory(inboxDirectory);
  await fileSystem.writeText(`${inboxDirectory}/1.json.unreadable`, MARKER);
  await stagePhotos(diary, 1);
  await createPickedPhoto(fileSystem);

  await deleteAllData(diary);

  expect(
    listFiles().filter(filePath => !filePath.includes('diary.db')),
  ).toEqual([]);
});

it('clears the widget', async () => {
  watchWidget(diary);

  await deleteAllData(diary);

  expect(diary.services.widget.getContent()).toEqual({ lastVisit: null });
});

it('accepts a photo afterwards', async () => {
  await deleteAllData(diary);

  await seedVisit(diary, await seedPlace(diary, 'Osteria'), {
    media: await stagePhotos(diary, 1),
  });

  expect(await listMediaFileNames(diary)).toHaveLength(2);
});

it('keeps the media when the rows cannot be deleted', async () => {
  await setWritesFailing(diary, true);

  await Promise.allSettled([deleteAllData(diary)]);

  expect(await listMediaFileNames(diary)).toHaveLength(4);
});

it('reports a file that cannot be removed', async () => {
  jest
    .spyOn(diary.services.fileSystem, 'remove')
    .mockRejectedValueOnce(new Error('EBUSY'));

  expect(await deleteAllData(diary)).toEqual({ isComplete: false });
});
