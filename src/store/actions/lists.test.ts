import {
  getPlace,
  seedPlace,
  seedRankedPlace,
  WICKER_PARK,
} from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from '../../../test/testDiary';
import type { SharedList, SharedListPlace } from '../../domain/listLink';
import { getAllPlaces } from '../selectors';
import {
  addPlacesToList,
  createList,
  deleteList,
  importList,
  removePlaceFromList,
  renameList,
  setListPlaceIndex,
} from './lists';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function loadStoredLists() {
  const { lists, places } = await loadStoredData(diary);
  return lists.map(list => ({
    name: list.name,
    placeNames: list.placeIds.map(placeId => places.get(placeId)?.name),
  }));
}

describe('editing a list', () => {
  let listId: string;
  let lulaId: string;
  let kumoId: string;

  beforeEach(async () => {
    lulaId = await seedPlace(diary, 'Lula');
    kumoId = await seedPlace(diary, 'Kumo');
    listId = await createList(diary, 'Dates', [lulaId, kumoId]);
  });

  it('renames it', async () => {
    await renameList(diary, listId, ' Mum’s "best"; ');

    expect(await loadStoredLists()).toMatchObject([{ name: 'Mum’s "best";' }]);
  });

  it('refuses a blank name', async () => {
    await expect(renameList(diary, listId, ' ')).rejects.toThrow('required');
  });

  it('appends only the places that it lacks', async () => {
    await addPlacesToList(diary, listId, [
      await seedPlace(diary, 'Fig'),
      lulaId,
    ]);

    expect(await loadStoredLists()).toMatchObject([
      { placeNames: ['Lula', 'Kumo', 'Fig'] },
    ]);
  });

  it('removes a place', async () => {
    await removePlaceFromList(diary, listId, lulaId);

    expect(await loadStoredLists()).toMatchObject([{ placeNames: ['Kumo'] }]);
  });

  it('moves a place', async () => {
    await setListPlaceIndex(diary, listId, lulaId, 1);

    expect(await loadStoredLists()).toMatchObject([
      { placeNames: ['Kumo', 'Lula'] },
    ]);
  });

  it('keeps its places when it is deleted', async () => {
    await deleteList(diary, listId);

    const { lists, places } = await loadStoredData(diary);
    expect(lists).toEqual([]);
    expect([...places.keys()]).toEqual([lulaId, kumoId]);
  });
});

describe('importList', () => {
  const TACOS: SharedListPlace = {
    name: 'Tacos Centella',
    location: WICKER_PARK,
    cuisines: ['Mexican'],
    price: 1,
  };
  const CHURROS = { ...TACOS, name: 'Churro Eclipse' };
  const SHARED_LIST: SharedList = { name: 'Crawl', places: [TACOS, CHURROS] };
  const EXPECTED_LIST = {
    name: 'Crawl',
    placeNames: ['Tacos Centella', 'Churro Eclipse'],
  };

  it('creates the list in order', async () => {
    await importList(diary, SHARED_LIST);

    expect(await loadStoredLists()).toEqual([EXPECTED_LIST]);
  });

  it('adds the places as Want restaurants', async () => {
    await importList(diary, { name: 'Crawl', places: [TACOS] });

    expect(getAllPlaces(await loadStoredData(diary))).toMatchObject([
      { ...TACOS, status: 'want', category: 'restaurant' },
    ]);
  });

  it('lists a saved place without changing it or its rank', async () => {
    const placeId = await seedRankedPlace(diary, 'TACOS CENTELLA', {
      location: WICKER_PARK,
    });
    const savedPlace = getPlace(diary, placeId);

    await importList(diary, { name: 'Crawl', places: [TACOS] });

    const stored = await loadStoredData(diary);
    expect(getAllPlaces(stored)).toEqual([savedPlace]);
    expect(stored).toMatchObject({
      ranking: [placeId],
      lists: [{ placeIds: [placeId] }],
    });
  });

  it('adds a place that the link repeats once', async () => {
    await importList(diary, { name: 'Crawl', places: [TACOS, CHURROS, TACOS] });

    expect(await loadStoredLists()).toEqual([EXPECTED_LIST]);
  });

  it('lists a saved place once if two places of the link match it', async () => {
    const placeId = await seedRankedPlace(diary, TACOS.name, {
      location: WICKER_PARK,
    });
    // Each is 44 m from the saved place, and 89 m from the other.
    const places = [-0.0004, 0.0004].map(offset => ({
      ...TACOS,
      location: { ...WICKER_PARK, lat: WICKER_PARK.lat + offset },
    }));

    await importList(diary, { name: 'Crawl', places });

    expect(diary.store.getState().lists).toMatchObject([
      { placeIds: [placeId] },
    ]);
  });

  it('adds nothing the second time', async () => {
    const firstListId = await importList(diary, SHARED_LIST);

    const secondListId = await importList(diary, SHARED_LIST);

    expect(secondListId).toBe(firstListId);
    expect(await loadStoredLists()).toEqual([EXPECTED_LIST]);
    expect(diary.store.getState().places.size).toBe(2);
  });

  it('numbers the name, once, if another list has it', async () => {
    await createList(diary, 'crawl');

    await importList(diary, SHARED_LIST);
    await importList(diary, SHARED_LIST);

    expect(await loadStoredLists()).toEqual([
      { name: 'crawl', placeNames: [] },
      { ...EXPECTED_LIST, name: 'Crawl (2)' },
    ]);
  });

  it('keeps a numbered name within 40 characters', async () => {
    const name = 'a'.repeat(40);
    await createList(diary, name);

    await importList(diary, { ...SHARED_LIST, name });

    expect((await loadStoredLists())[1]?.name).toBe(`${'a'.repeat(36)} (2)`);
  });

  it('resolves the areas afterwards', async () => {
    await importList(diary, { name: 'Crawl', places: [TACOS] });
    await jest.advanceTimersByTimeAsync(0);

    expect(getAllPlaces(await loadStoredData(diary))[0]?.areaName).toMatch(
      /Chicago$/,
    );
  });

  it('adds no place if the list cannot be written', async () => {
    await diary.database.runExclusive(connection =>
      connection.execute(
        "CREATE TRIGGER refuse_lists BEFORE INSERT ON lists BEGIN SELECT RAISE(ABORT, 'refused'); END",
      ),
    );

    await expect(importList(diary, SHARED_LIST)).rejects.toHaveProperty(
      'message',
      'refused',
    );

    expect((await loadStoredData(diary)).places.size).toBe(0);
  });
});
