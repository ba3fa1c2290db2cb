import { getPlace, seedPlace, seedVisit } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from '../../../test/testDiary';
import { getPersonVisitCounts } from '../queries/counts';
import { deletePerson, mergePeople, renamePerson } from './people';

let diary: TestDiary;
let placeId: string;
let mayaId: string;
let theoId: string;

const getNames = () => diary.store.getState().people.map(({ name }) => name);

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedPlace(diary, 'Osteria');
  await seedVisit(diary, placeId, { companionNames: ['Maya', 'Theo'] });
  await seedVisit(diary, placeId, { companionNames: ['Maya'] });
  [mayaId = '', theoId = ''] = diary.store
    .getState()
    .people.map(({ id }) => id);
});

describe('renamePerson', () => {
  it('accepts a change of letter case', async () => {
    await renamePerson(diary, mayaId, ' MAYA ');

    expect(getNames()).toEqual(['MAYA', 'Theo']);
  });

  it.each([' theo', '  ', 'x'.repeat(41)])(
    'rejects the name "%s"',
    async name => {
      await expect(renamePerson(diary, mayaId, name)).rejects.toThrow();
    },
  );
});

describe('mergePeople', () => {
  it('gives the target every visit, counting a shared one once', async () => {
    await mergePeople(diary, mayaId, theoId);

    expect([...(await getPersonVisitCounts(diary))]).toEqual([[theoId, 2]]);
  });

  it('removes the source from the people and the places', async () => {
    await mergePeople(diary, mayaId, theoId);

    expect(getNames()).toEqual(['Theo']);
    expect(getPlace(diary, placeId).personIds).toEqual([theoId]);
  });

  it('replaces the source at a place that the target has not visited', async () => {
    const otherPlaceId = await seedPlace(diary, 'Trattoria');
    await seedVisit(diary, otherPlaceId, { companionNames: ['Maya'] });

    await mergePeople(diary, mayaId, theoId);

    expect(getPlace(diary, otherPlaceId).personIds).toEqual([theoId]);
    expect(diary.store.getState()).toMatchObject(await loadStoredData(diary));
  });

  it('rejects merging a person into themselves', async () => {
    await expect(mergePeople(diary, mayaId, mayaId)).rejects.toThrow('both');
  });
});

describe('deletePerson', () => {
  it('stores no companion for a place that loses its last one', async () => {
    await deletePerson(diary, mayaId);
    await deletePerson(diary, theoId);

    const { places } = await loadStoredData(diary);
    expect(places.get(placeId)?.personIds).toEqual([]);
  });

  it('keeps the visits and the other companions', async () => {
    await deletePerson(diary, mayaId);

    expect(getPlace(diary, placeId)).toMatchObject({
      visitCount: 2,
      personIds: [theoId],
    });
  });
});
