import { getRankedNames, seedPlace, seedRankedPlace } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { saveRank } from './ranking';

let diary: TestDiary;
let firstId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  firstId = await seedRankedPlace(diary, 'First');
  await seedRankedPlace(diary, 'Second');
});

it('inserts a place at rankIndex', async () => {
  const placeId = await seedPlace(diary, 'New', { status: 'been' });

  await saveRank(diary, placeId, 1);

  expect(getRankedNames(diary)).toEqual(['First', 'New', 'Second']);
});

it('re-ranks a place among the others', async () => {
  await saveRank(diary, firstId, 1);

  expect(getRankedNames(diary)).toEqual(['Second', 'First']);
});

it('refuses a rankIndex past the end', async () => {
  await expect(saveRank(diary, firstId, 2)).rejects.toThrow(RangeError);
});

it('refuses a Want place', async () => {
  const placeId = await seedPlace(diary, 'Someday');

  await expect(saveRank(diary, placeId, 0)).rejects.toThrow('not a Been place');
});

it('keeps the old rank when a comparison cannot be written', async () => {
  const answer = { winnerId: 'missing', loserId: firstId, tie: false };

  await expect(saveRank(diary, firstId, 1, [answer])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });

  const reopened = await openTestDiary(diary.services);
  expect(getRankedNames(reopened)).toEqual(['First', 'Second']);
});
