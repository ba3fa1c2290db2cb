import fs from 'node:fs';
import { v4 as createId } from 'uuid';
import { requireValue } from '../dev/requireValue';
import type { PickedDocument } from '../src/services/files';
import { setEmojiAvatar, setPhotoAvatar } from '../src/store/actions/avatars';
import { createBackup } from '../src/store/actions/backup';
import { createList } from '../src/store/actions/lists';
import { stageMedia } from '../src/store/actions/media';
import { deletePlace } from '../src/store/actions/places';
import { saveRank } from '../src/store/actions/ranking';
import { restoreBackup, stageBackup } from '../src/store/actions/restore';
import { updateSettings } from '../src/store/actions/settings';
import type { Diary } from '../src/store/diary';
import { createPickedPhoto, createPickedVideo } from './fakeMedia';
import {
  seedPlace,
  seedPro,
  seedRankedPlace,
  seedVisit,
  stagePhotos,
  WICKER_PARK,
} from './seed';
import { openTestDiary, type TestDiary } from './testDiary';

export const VERSION_1_ARCHIVE_PATH = 'test/fixtures/backup-v1.zip';

export function ignoreProgress(): void {}

export async function openProDiary(): Promise<TestDiary> {
  const diary = await openTestDiary();
  await seedPro(diary);
  return diary;
}

/** A Pro diary that uses every table and column of a backup: 3 places, 2 visits and 5 media files. */
export async function openFullDiary(): Promise<TestDiary> {
  const diary = await openProDiary();
  const { fileSystem } = diary.services;
  const fig = await seedRankedPlace(diary, 'Fig & Tinder', {
    location: WICKER_PARK,
    cuisines: ['Italian', 'Pizza'],
    price: 3,
    areaName: 'Wicker Park, Chicago',
    sourceRef: 'google:42',
    sourceUrl: 'https://maps.google.com/?cid=42',
    note: 'Book ahead.\nAsk for "table 4", by the window.',
  });
  const yolka = await seedRankedPlace(diary, 'Кафе Ёлка', { category: 'cafe' });
  const bar = await seedPlace(diary, '=1+1', {
    category: 'bar',
    locationHint: WICKER_PARK,
  });
  const closed = await seedRankedPlace(diary, 'Closed');
  await saveRank(diary, yolka, 0, [
    { winnerId: yolka, loserId: fig, tie: false },
    { winnerId: yolka, loserId: closed, tie: true },
  ]);
  await deletePlace(diary, closed);
  await seedVisit(diary, fig, {
    date: '2026-12-31T23:30:00-06:00',
    dishes: [
      { name: 'Crème brûlée', again: true },
      { name: 'Ravioli', again: false },
    ],
    companionNames: ['Theo', 'Inés'],
    spent: 8650,
    note: 'New Year’s Eve 🎉',
    media: [
      ...(await stagePhotos(diary, 1)),
      await stageMedia(diary, await createPickedVideo(fileSystem, 12.5)),
    ],
  });
  await seedVisit(diary, yolka, { currency: 'EUR' });
  await setEmojiAvatar(diary, bar, '🍸');
  await setPhotoAvatar(
    diary,
    yolka,
    (await createPickedPhoto(fileSystem)).path,
  );
  await createList(diary, 'Date night', [bar, fig]);
  await updateSettings(diary, {
    currency: 'EUR',
    theme: 'basil',
    mapCamera: { center: WICKER_PARK, zoom: 13 },
    comfortCuisines: ['Pizza'],
    adventurousCuisines: ['Georgian'],
  });
  return diary;
}

export async function createArchiveBytes(diary: Diary): Promise<Uint8Array> {
  const { file } = requireValue(await createBackup(diary, ignoreProgress));
  return diary.services.fileSystem.readBytes(file.path);
}

/** Puts `bytes` in the cache directory, as the document picker does. */
export function createPickedDocument(
  diary: Diary,
  bytes: Uint8Array,
  name = 'platemark-backup.zip',
): PickedDocument {
  const path = `${diary.services.fileSystem.cacheDirectory}/${createId()}`;
  fs.writeFileSync(path, bytes);
  return { name, path };
}

/** Stages and restores the archive `bytes`. Rejects if it is refused. */
export async function restoreArchive(
  diary: Diary,
  bytes: Uint8Array,
): Promise<void> {
  const document = createPickedDocument(diary, bytes);
  const staged = await stageBackup(diary, document, ignoreProgress);
  await restoreBackup(diary, requireValue(staged), ignoreProgress);
}

/** The names of the files under the cache directory. */
export function listCachedFiles({ services }: Diary): string[] {
  return fs
    .readdirSync(services.fileSystem.cacheDirectory, {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}
