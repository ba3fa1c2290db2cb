import { seedPlace, seedVisit } from '../../test/seed';
import { openTestDiary, type TestDiary } from '../../test/testDiary';
import { updatePlace } from './actions/places';
import { deleteVisit } from './actions/visits';
import { watchWidget } from './watchWidget';

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedPlace(diary, 'Osteria', { cuisines: ['Pizza'] });
  watchWidget(diary);
});

function getLastVisit() {
  return diary.services.widget.getContent()?.lastVisit;
}

it('starts with the empty state', () => {
  expect(getLastVisit()).toBeNull();
});

it('shows a new visit on its local day', async () => {
  await seedVisit(diary, placeId, { date: '2026-12-31T23:30:00-06:00' });

  expect(getLastVisit()).toEqual({
    placeName: 'Osteria',
    emoji: '🍕',
    day: '2026-12-31',
  });
});

it('follows the visit date, not the order of logging', async () => {
  await seedVisit(diary, placeId, { date: '2026-12-31T12:00:00+00:00' });
  await seedVisit(diary, await seedPlace(diary, 'Earlier'), {
    date: '2026-01-01T12:00:00+00:00',
  });

  expect(getLastVisit()?.placeName).toBe('Osteria');
});

it('follows a renamed place', async () => {
  await seedVisit(diary, placeId);

  await updatePlace(diary, placeId, { name: 'Trattoria' });

  expect(getLastVisit()?.placeName).toBe('Trattoria');
});

it('is empty again after the only visit is deleted', async () => {
  await deleteVisit(diary, await seedVisit(diary, placeId));

  expect(getLastVisit()).toBeNull();
});
