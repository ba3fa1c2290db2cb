import { requireValue } from '../../dev/requireValue';
import { getMediaFileNames } from '../../src/domain/visit';
import { readInbox } from '../../src/storage/inboxFiles';
import { selectReferencedFileNames } from '../../src/storage/repositories/media';
import { resolveMissingAreas } from '../../src/store/actions/areas';
import { deleteAllData } from '../../src/store/actions/deleteAllData';
import { saveSharedPlace } from '../../src/store/actions/inbox';
import { removeUnreferencedMedia } from '../../src/store/actions/media';
import { deletePlace } from '../../src/store/actions/places';
import { restoreBackup, stageBackup } from '../../src/store/actions/restore';
import { getVisit } from '../../src/store/queries/visits';
import { getAllPlaces } from '../../src/store/selectors';
import {
  createArchiveBytes,
  createPickedDocument,
  ignoreProgress,
  restoreArchive,
} from '../backupDiary';
import { sharePlace } from '../inbox';
import {
  getPlace,
  listMediaFileNames,
  seedPlace,
  seedVisit,
  stagePhotos,
  WICKER_PARK,
} from '../seed';
import { loadStoredData, openTestDiary, type TestDiary } from '../testDiary';
import { openLinkedDiary, type LinkedIds } from './linkedDiary';

let diary: TestDiary;
let ids: LinkedIds;

beforeEach(async () => {
  ({ diary, ids } = await openLinkedDiary());
});

async function listMissingFileNames(): Promise<string[]> {
  const existingNames = await listMediaFileNames(diary);
  const names = await diary.database.runExclusive(selectReferencedFileNames);
  return [...names].filter(name => !existingNames.includes(name));
}

async function listPlaceNames(): Promise<string[]> {
  return getAllPlaces(await loadStoredData(diary)).map(place => place.name);
}

async function readVisitMedia() {
  return (await getVisit(diary, ids.visit))?.media ?? [];
}

async function stageOwnBackup() {
  const document = createPickedDocument(diary, await createArchiveBytes(diary));
  return requireValue(await stageBackup(diary, document, ignoreProgress));
}

describe('a visit editor that is out of date', () => {
  it('keeps the saved photo when it saves the same staged photo again', async () => {
    const media = await stagePhotos(diary, 1);
    await seedVisit(diary, ids.kumo, { media });

    await Promise.allSettled([seedVisit(diary, ids.kumo, { media })]);

    expect(await listMissingFileNames()).toEqual([]);
  });

  it('does not bring back a photo that another editor removed', async () => {
    const media = await readVisitMedia();
    await seedVisit(diary, ids.fig, { id: ids.visit, media: [] });

    await seedVisit(diary, ids.fig, { id: ids.visit, media });

    expect(await readVisitMedia()).toEqual([]);
  });

  it('keeps a photo whose file a restore has renamed', async () => {
    const media = await readVisitMedia();
    await restoreArchive(diary, await createArchiveBytes(diary));
    const restoredNames = getMediaFileNames(await readVisitMedia());

    await seedVisit(diary, ids.fig, { id: ids.visit, media });

    expect(await listMediaFileNames(diary)).toEqual(
      expect.arrayContaining(restoredNames),
    );
  });
});

describe('during Delete all data', () => {
  it('a restore that is waiting keeps its media', async () => {
    const backup = await stageOwnBackup();

    await Promise.allSettled([
      deleteAllData(diary),
      restoreBackup(diary, backup, ignoreProgress),
    ]);

    expect(await listMissingFileNames()).toEqual([]);
  });

  it('a share that was already read is not saved', async () => {
    await sharePlace(diary, { name: 'Oak' });
    const { files } = await readInbox(diary.services.fileSystem);

    await Promise.allSettled([
      deleteAllData(diary),
      ...files.map(file => saveSharedPlace(diary, file)),
    ]);

    expect(await listPlaceNames()).toEqual([]);
  });

  it('a visit to a deleted place is refused', async () => {
    const [, result] = await Promise.allSettled([
      deleteAllData(diary),
      seedVisit(diary, ids.fig),
    ]);

    expect(result.status).toBe('rejected');
  });
});

describe('during a restore', () => {
  it('a new place is added to the restored diary', async () => {
    const backup = await stageOwnBackup();

    await Promise.all([
      restoreBackup(diary, backup, ignoreProgress),
      seedPlace(diary, 'Oak'),
    ]);

    expect(await listPlaceNames()).toEqual(['Fig', 'Kumo', 'Lula', 'Oak']);
  });

  it('the launch clean-up removes no restored file', async () => {
    diary = await openTestDiary(diary.services);
    const backup = await stageOwnBackup();

    await Promise.all([
      restoreBackup(diary, backup, ignoreProgress),
      removeUnreferencedMedia(diary),
    ]);

    expect(await listMissingFileNames()).toEqual([]);
  });
});

it('backs up a whole diary while a place is being deleted', async () => {
  const [bytes] = await Promise.all([
    createArchiveBytes(diary),
    deletePlace(diary, ids.fig),
  ]);

  await restoreArchive(diary, bytes);

  expect(await readVisitMedia()).toHaveLength(1);
});

describe('an area lookup that is in flight', () => {
  let placeId: string;

  beforeEach(async () => {
    diary.store.setState({ isOnline: false });
    placeId = await seedPlace(diary, 'Oak', { location: WICKER_PARK });
    diary.store.setState({ isOnline: true });
  });

  function resolveAreasDuring(action: () => Promise<unknown>) {
    jest
      .spyOn(diary.placeSearch, 'findAreaName')
      .mockImplementationOnce(() => action().then(() => 'Wicker Park'));
    return resolveMissingAreas(diary);
  }

  it('leaves nothing after Delete all data', async () => {
    await resolveAreasDuring(() => deleteAllData(diary));

    expect(await listPlaceNames()).toEqual([]);
  });

  it('keeps the status that a visit set meanwhile', async () => {
    await resolveAreasDuring(() => seedVisit(diary, placeId));

    expect(getPlace(diary, placeId)).toMatchObject({
      status: 'been',
      areaName: 'Wicker Park',
    });
  });
});

it('edits a visit after the clock is set back before its date', async () => {
  diary.services.clock.setTime(new Date('2020-01-01T00:00:00Z'));

  await seedVisit(diary, ids.fig, { id: ids.visit, note: 'Edited' });

  expect(await getVisit(diary, ids.visit)).toMatchObject({ note: 'Edited' });
});
