import fs from 'node:fs';
import { DIARY_DATABASE_NAME } from '../../src/services/database';
import { getMediaPath } from '../../src/storage/mediaFiles';
import { deleteAllData } from '../../src/store/actions/deleteAllData';
import { openDiary } from '../../src/store/openDiary';
import { createArchiveBytes, restoreArchive } from '../backupDiary';
import { readSnapshot } from '../diarySnapshot';
import { interceptWrites, relaunchDiary } from '../faultInjection';
import { listMediaFileNames, seedPlace, seedPro } from '../seed';
import type { TestDiary } from '../testDiary';
import { openLinkedDiary } from './linkedDiary';

let diary: TestDiary;
let fileNames: string[];

beforeEach(async () => {
  ({ diary } = await openLinkedDiary());
  fileNames = await listMediaFileNames(diary);
});

function getDatabasePath() {
  return `${diary.services.fileSystem.diaryDirectory}/${DIARY_DATABASE_NAME}`;
}

function removeDatabase() {
  diary.services.closeConnections();
  fs.rmSync(getDatabasePath());
}

/** The first launch creates the database, and the second finds one that exists. */
async function launchTwice() {
  diary = await relaunchDiary(await relaunchDiary(diary));
}

it('keeps the media once the new diary is in use', async () => {
  removeDatabase();
  diary = await relaunchDiary(diary);
  await seedPlace(diary, 'Oak');

  diary = await relaunchDiary(diary);

  expect(await listMediaFileNames(diary)).toEqual(fileNames);
});

it('keeps the media when the database file is empty', async () => {
  diary.services.closeConnections();
  fs.truncateSync(getDatabasePath());

  await launchTwice();

  expect(await listMediaFileNames(diary)).toEqual(fileNames);
});

it('keeps the media wherever the first launch crashes', async () => {
  for (let crashIndex = 0, hasOpened = false; !hasOpened; crashIndex++) {
    ({ diary } = await openLinkedDiary());
    const expected = await listMediaFileNames(diary);
    removeDatabase();
    const { stop } = await interceptWrites(
      diary.services,
      index => index >= crashIndex,
    );
    hasOpened = (await openDiary(diary.services)).ok;
    stop();

    await launchTwice();

    expect({ crashIndex, names: await listMediaFileNames(diary) }).toEqual({
      crashIndex,
      names: expected,
    });
  }
});

it('has the whole diary again when the database file is put back', async () => {
  const expected = await readSnapshot(diary);
  const bytes = fs.readFileSync(getDatabasePath());
  removeDatabase();
  await launchTwice();

  diary.services.closeConnections();
  fs.writeFileSync(getDatabasePath(), bytes);

  expect(await readSnapshot(await relaunchDiary(diary))).toEqual(expected);
});

it('still removes a file that a later crash left', async () => {
  removeDatabase();
  await launchTwice();
  fs.writeFileSync(getMediaPath(diary.services.fileSystem, 'leftover.jpg'), '');

  diary = await relaunchDiary(diary);

  expect(await listMediaFileNames(diary)).toEqual(fileNames);
});

it('stores each file once after a backup of the lost diary is restored', async () => {
  const archive = await createArchiveBytes(diary);
  removeDatabase();
  diary = await relaunchDiary(diary);
  await seedPro(diary);

  await restoreArchive(diary, archive);

  expect(await listMediaFileNames(diary)).toHaveLength(fileNames.length);
});

it('leaves only the database after Delete all data', async () => {
  removeDatabase();
  await launchTwice();

  await deleteAllData(diary);

  expect(
    fs
      .readdirSync(diary.services.fileSystem.diaryDirectory, {
        recursive: true,
      })
      .sort(),
  ).toEqual([DIARY_DATABASE_NAME, 'media']);
});
