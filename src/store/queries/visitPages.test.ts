import { seedPlace, seedVisit } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { VISIT_PAGE_SIZE } from '../../storage/repositories/visitPages';
import { getVisitCountsByMonth } from './counts';
import { getVisitPage } from './visitPages';
import { getLatestPlaceVisit } from './visits';

const MARCH = '2026-03-10T19:00:00-05:00';
const MAY = '2026-05-10T19:00:00-05:00';

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedPlace(diary, 'Noodle Almanac');
});

async function searchVisitIds(query: string): Promise<string[]> {
  const { visits } = await getVisitPage(diary, query);
  return visits.map(visit => visit.id);
}

it('lists visits newest first', async () => {
  const mayId = await seedVisit(diary, placeId, { date: MAY });
  const marchId = await seedVisit(diary, placeId, { date: MARCH });

  expect(await searchVisitIds('')).toEqual([mayId, marchId]);
});

it('returns each visit once across pages, also when dates are equal', async () => {
  const visitIds: string[] = [];
  while (visitIds.length < VISIT_PAGE_SIZE + 3) {
    visitIds.push(await seedVisit(diary, placeId));
  }

  const firstPage = await getVisitPage(diary, '');
  const secondPage = await getVisitPage(diary, '', firstPage.visits.at(-1));

  const visits = [...firstPage.visits, ...secondPage.visits];
  expect(visits.map(visit => visit.id).sort()).toEqual(visitIds.sort());
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

it('searches dishes without regard to case or accents', async () => {
  const dishes = [{ name: 'Phở bò', again: true }];
  const visitId = await seedVisit(diary, placeId, { dishes });
  await seedVisit(diary, placeId);

  expect(await searchVisitIds('PHO')).toEqual([visitId]);
});

it('requires every term, in the dishes or the note', async () => {
  const dishes = [{ name: 'Ramen', again: false }];
  const visitId = await seedVisit(diary, placeId, {
    dishes,
    note: 'By the window',
  });
  await seedVisit(diary, placeId, { dishes });

  expect(await searchVisitIds('window ramen')).toEqual([visitId]);
});

it('finds a dish together with the name of its place', async () => {
  const dishes = [{ name: 'Ramen', again: false }];
  const visitId = await seedVisit(diary, placeId, { dishes });
  await seedVisit(diary, await seedPlace(diary, 'Kumo Counter'), { dishes });

  expect(await searchVisitIds('almanac ramen')).toEqual([visitId]);
});

it('finds no visit by the name of its place alone', async () => {
  await seedVisit(diary, placeId, { note: 'By the window' });

  expect(await searchVisitIds('noodle almanac')).toEqual([]);
});

it('treats SQL wildcards as text', async () => {
  const visitId = await seedVisit(diary, placeId, { note: '20% off' });
  await seedVisit(diary, placeId, { note: 'Full price' });

  expect(await searchVisitIds('%')).toEqual([visitId]);
});

it('counts visits by their local month', async () => {
  await seedVisit(diary, placeId, { date: MAY });
  await seedVisit(diary, placeId, { date: '2026-05-31T23:30:00-05:00' });

  expect(await getVisitCountsByMonth(diary)).toEqual(new Map([['2026-05', 2]]));
});

it('finds the latest visit of a place by its date', async () => {
  const mayId = await seedVisit(diary, placeId, { date: MAY });
  await seedVisit(diary, placeId, { date: MARCH });

  expect((await getLatestPlaceVisit(diary, placeId))?.id).toBe(mayId);
});
