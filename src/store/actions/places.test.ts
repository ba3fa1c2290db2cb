import {
  getPlace,
  getRankedNames,
  listMediaFileNames,
  seedPlace,
  seedRankedPlace,
  seedVisit,
  stagePhotos,
  WICKER_PARK,
} from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { createPlaceDraft } from '../../domain/place';
import { createList } from './lists';
import {
  deletePlace,
  mergeDraftIntoPlace,
  mergeSavedPlaces,
  updatePlace,
} from './places';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

describe('addPlace', () => {
  it('stores every field for the next launch', async () => {
    const draft = createPlaceDraft({
      name: "Robert'); DROP TABLE places;-- 🍜",
      location: WICKER_PARK,
      category: 'bar',
      cuisines: ['Ramen', 'Uzbek'],
      price: 3,
      areaName: 'Home',
      sourceRef: 'ref',
      sourceUrl: 'https://example.com/place',
      note: 'Line one\nLine two',
    });
    const placeId = await seedPlace(diary, draft.name, draft);

    const reopened = await openTestDiary(diary.services);

    expect(getPlace(reopened, placeId)).toMatchObject(draft);
  });

  it.each(['', '   ', 'x'.repeat(81)])('refuses the name "%s"', async name => {
    await expect(seedPlace(diary, name)).rejects.toThrow(/required|tooLong/);
  });

  it('counts an emoji as one character of the name', async () => {
    const placeId = await seedPlace(diary, '🍜'.repeat(80));

    expect(getPlace(diary, placeId).name).toBe('🍜'.repeat(80));
  });

  it('refuses 0,0 as a location', async () => {
    await expect(
      seedPlace(diary, 'Null Island', { location: { lat: 0, lng: 0 } }),
    ).rejects.toThrow('outOfRange');
  });

  it('stores each cuisine once, in its built-in spelling', async () => {
    const placeId = await seedPlace(diary, 'Osteria', {
      cuisines: [' italian', 'ITALIAN'],
    });

    expect(getPlace(diary, placeId).cuisines).toEqual(['Italian']);
  });

  it('leaves the store unchanged when the write fails', async () => {
    await setWritesFailing(diary, true);

    await expect(seedPlace(diary, 'Osteria')).rejects.toMatchObject({
      code: 'SQLITE_READONLY',
    });

    expect(diary.store.getState().places.size).toBe(0);
  });
});

describe('updatePlace', () => {
  it('clears the rank when Been becomes Want', async () => {
    const placeId = await seedRankedPlace(diary, 'First');
    await seedRankedPlace(diary, 'Second');

    await updatePlace(diary, placeId, { status: 'want' });

    expect(getRankedNames(diary)).toEqual(['Second']);
  });

  it('keeps the visits when Been becomes Want', async () => {
    const placeId = await seedRankedPlace(diary, 'Osteria');
    await seedVisit(diary, placeId);

    await updatePlace(diary, placeId, { status: 'want' });

    expect(getPlace(diary, placeId).visitCount).toBe(1);
  });

  it('keeps the identity of every other place', async () => {
    const editedId = await seedPlace(diary, 'Edited');
    const otherId = await seedPlace(diary, 'Other');
    const otherBefore = getPlace(diary, otherId);

    await updatePlace(diary, editedId, { price: 2 });

    expect(getPlace(diary, otherId)).toBe(otherBefore);
  });
});

describe('mergeDraftIntoPlace', () => {
  it('adds the draft to the saved place without adding a place', async () => {
    const placeId = await seedPlace(diary, 'Osteria', { note: 'Old' });

    await mergeDraftIntoPlace(
      diary,
      placeId,
      createPlaceDraft({ name: 'osteria', note: 'New', status: 'been' }),
    );

    expect([...diary.store.getState().places.values()]).toMatchObject([
      { id: placeId, name: 'Osteria', note: 'Old\n\nNew', status: 'been' },
    ]);
  });
});

describe('mergeSavedPlaces', () => {
  it('unites the visits', async () => {
    const keptId = await seedPlace(diary, 'Kept');
    const removedId = await seedPlace(diary, 'Removed');
    await seedVisit(diary, keptId);
    await seedVisit(diary, removedId);

    await mergeSavedPlaces(diary, keptId, removedId);

    expect(getPlace(diary, keptId).visitCount).toBe(2);
  });

  it('unites the lists without repeats', async () => {
    const keptId = await seedPlace(diary, 'Kept');
    const removedId = await seedPlace(diary, 'Removed');
    await createList(diary, 'Both', [removedId, keptId]);
    await createList(diary, 'One', [removedId]);

    await mergeSavedPlaces(diary, keptId, removedId);

    expect(diary.store.getState().lists.map(list => list.placeIds)).toEqual([
      [keptId],
      [keptId],
    ]);
  });

  it('keeps the rank of the kept place', async () => {
    const removedId = await seedRankedPlace(diary, 'Removed');
    await seedRankedPlace(diary, 'Middle');
    const keptId = await seedRankedPlace(diary, 'Kept');

    await mergeSavedPlaces(diary, keptId, removedId);

    expect(getRankedNames(diary)).toEqual(['Middle', 'Kept']);
  });

  it('gives an unranked kept place the rank of the other', async () => {
    const removedId = await seedRankedPlace(diary, 'Removed');
    await seedRankedPlace(diary, 'Second');
    const keptId = await seedPlace(diary, 'Kept');

    await mergeSavedPlaces(diary, keptId, removedId);

    expect(getRankedNames(diary)).toEqual(['Kept', 'Second']);
  });
});

describe('deletePlace', () => {
  it('closes the gap in the ranking', async () => {
    const placeId = await seedRankedPlace(diary, 'First');
    await seedRankedPlace(diary, 'Second');

    await deletePlace(diary, placeId);

    const rows = await diary.database.runExclusive(connection =>
      connection.execute('SELECT rank_index FROM ranking'),
    );
    expect(rows).toEqual([{ rank_index: 0 }]);
  });

  it('removes the media files of its visits', async () => {
    const placeId = await seedPlace(diary, 'Osteria');
    await seedVisit(diary, placeId, { media: await stagePhotos(diary, 2) });

    await deletePlace(diary, placeId);

    expect(await listMediaFileNames(diary)).toEqual([]);
  });

  it('leaves the store equal to a fresh load', async () => {
    const placeId = await seedRankedPlace(diary, 'Osteria');
    await createList(diary, 'Dates', [placeId]);

    await deletePlace(diary, placeId);

    expect(diary.store.getState()).toMatchObject(await loadStoredData(diary));
  });
});
