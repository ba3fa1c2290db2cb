import fs from 'node:fs';
import { requireValue } from '../../../dev/requireValue';
import {
  createArchiveBytes,
  createPickedDocument,
  ignoreProgress,
  listCachedFiles,
  openFullDiary,
  openProDiary,
  restoreArchive,
  VERSION_1_ARCHIVE_PATH,
} from '../../../test/backupDiary';
import { readSnapshot } from '../../../test/diarySnapshot';
import {
  cloneDiary,
  expectAtomicAction,
  FAULT_MODES,
} from '../../../test/faultInjection';
import {
  getRankedNames,
  listMediaFileNames,
  seedPlace,
  seedVisit,
  stagePhotos,
} from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { MAX_STORED_NOTE_LENGTH } from '../../domain/place';
import { getMediaPath } from '../../storage/mediaFiles';
import { getPlaceVisits } from '../queries/visits';
import { getAllPlaces, getRankedPlaces } from '../selectors';
import { createBackup, deliverBackup } from './backup';
import { deleteAllData } from './deleteAllData';
import { restoreBackup, stageBackup } from './restore';
import { updateSettings } from './settings';

let source: TestDiary;
let archive: Uint8Array;

beforeEach(async () => {
  source = await openFullDiary();
  const backup = requireValue(await createBackup(source, ignoreProgress));
  await deliverBackup(source, backup, 'shareSheet');
  archive = fs.readFileSync(backup.file.path);
});

async function listMediaPaths(diary: TestDiary) {
  const names = await listMediaFileNames(diary);
  return names.map(name => getMediaPath(diary.services.fileSystem, name));
}

async function readMediaContents(diary: TestDiary) {
  const paths = await listMediaPaths(diary);
  return paths.map(path => fs.readFileSync(path, 'utf8')).sort();
}

/** Has the backup's file names with other content, and a place and a photo of its own. */
async function openDivergedDiary() {
  const diary = await cloneDiary(source);
  for (const path of await listMediaPaths(diary)) {
    fs.appendFileSync(path, ' edited');
  }
  await seedVisit(diary, await seedPlace(diary, 'Newer'), {
    companionNames: ['Maya'],
    media: await stagePhotos(diary, 1),
  });
  return diary;
}

it('restores every row and file after Delete all data, under another root directory', async () => {
  const expected = await readSnapshot(source);
  await deleteAllData(source);
  const target = await cloneDiary(source);

  await restoreArchive(target, archive);

  expect(await readSnapshot(target)).toEqual(expected);
});

it('updates the store', async () => {
  const target = await openProDiary();

  await restoreArchive(target, archive);

  expect(getRankedNames(target)).toEqual(['Кафе Ёлка', 'Fig & Tinder']);
});

it('removes the records that the backup does not have', async () => {
  const target = await openDivergedDiary();

  await restoreArchive(target, archive);

  const { places, people } = source.store.getState();
  expect(target.store.getState().people).toEqual(people);
  expect([...target.store.getState().places.keys()]).toEqual([
    ...places.keys(),
  ]);
});

it('ends with only the backup’s files when both diaries have the same file names', async () => {
  const target = await openDivergedDiary();

  await restoreArchive(target, archive);

  expect(await readMediaContents(target)).toEqual(
    await readMediaContents(source),
  );
});

it('restores files that are missing from the diary', async () => {
  const expected = await readSnapshot(source);
  (await listMediaPaths(source)).forEach(path => fs.rmSync(path));

  await restoreArchive(source, archive);

  expect(await readSnapshot(source)).toEqual(expected);
});

it('keeps the device’s settings', async () => {
  const target = await openProDiary();
  const deviceSettings = {
    icon: 'midnight',
    hasCompletedOnboarding: true,
    isIncludedInCloudBackup: true,
  } as const;
  await updateSettings(target, deviceSettings);

  await restoreArchive(target, archive);

  expect(target.store.getState().settings).toMatchObject(deviceSettings);
});

it('keeps the entitlement', async () => {
  const target = await openProDiary();
  const { entitlement } = target.store.getState();

  await restoreArchive(target, archive);

  expect(target.store.getState().entitlement).toEqual(entitlement);
});

it('restores the longest text that a place can have', async () => {
  const fields = {
    name: '🍝'.repeat(80),
    note: '🍝'.repeat(MAX_STORED_NOTE_LENGTH),
  };
  await seedPlace(source, fields.name, fields);
  const target = await openProDiary();

  await restoreArchive(target, await createArchiveBytes(source));

  expect(getAllPlaces(target.store.getState()).at(-1)).toMatchObject(fields);
});

it('leaves no temporary file', async () => {
  const target = await openProDiary();

  await restoreArchive(target, archive);

  expect(listCachedFiles(target)).toEqual([]);
});

it('rejects without Pro', async () => {
  const document = createPickedDocument(source, archive);
  const backup = await stageBackup(source, document, ignoreProgress);

  await expect(
    restoreBackup(await openTestDiary(), requireValue(backup), ignoreProgress),
  ).rejects.toThrow('requires Pro');
});

describe.each(FAULT_MODES)(
  'a restore with the fault "%s" in each write',
  mode => {
    const prepareRestore = (diary: TestDiary) => () =>
      restoreArchive(diary, archive);

    it('is atomic when the diaries share file names', async () => {
      const target = await openDivergedDiary();

      expect(await expectAtomicAction(mode, target, prepareRestore)).toContain(
        'execute COMMIT',
      );
    });

    it('is atomic when the diaries are unrelated', async () => {
      const target = await openFullDiary();

      expect(await expectAtomicAction(mode, target, prepareRestore)).toContain(
        'execute COMMIT',
      );
    });
  },
);

describe('a version 1 archive', () => {
  let target: TestDiary;

  beforeEach(async () => {
    target = await openProDiary();
    await restoreArchive(target, fs.readFileSync(VERSION_1_ARCHIVE_PATH));
  });

  it('restores its places and ranking', () => {
    expect(getRankedPlaces(target.store.getState())).toMatchObject([
      { name: 'Кафе Ёлка', category: 'cafe', avatar: { kind: 'photo' } },
      {
        name: 'Fig & Tinder',
        location: { lat: 41.9088, lng: -87.6796 },
        cuisines: ['Italian', 'Pizza'],
        price: 3,
      },
    ]);
  });

  it('restores its people, lists and settings', () => {
    expect(target.store.getState()).toMatchObject({
      people: [{ name: 'Theo' }, { name: 'Inés' }],
      lists: [{ name: 'Date night', placeIds: { length: 2 } }],
      settings: { currency: 'EUR', theme: 'basil' },
    });
  });

  it('restores its visits', async () => {
    const [, place] = getRankedPlaces(target.store.getState());

    expect(await getPlaceVisits(target, place?.id ?? '')).toMatchObject([
      {
        date: '2026-12-31T23:30:00-06:00',
        dishes: [{ name: 'Crème brûlée', again: true }, { again: false }],
        personIds: { length: 2 },
        spent: 8650,
        media: [{ kind: 'photo' }, { kind: 'video', durationSec: 12.5 }],
      },
    ]);
  });

  it('restores its media files', async () => {
    expect(await listMediaFileNames(target)).toHaveLength(5);
  });
});
