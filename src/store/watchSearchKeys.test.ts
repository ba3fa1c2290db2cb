import { seedPlace } from '../../test/seed';
import { openTestDiary } from '../../test/testDiary';
import { searchPlaces } from '../domain/searchPlaces';
import { getAllPlaces } from './selectors';
import { watchSearchKeys } from './watchSearchKeys';

afterEach(() => jest.restoreAllMocks());

it('normalizes a new place before the first search', async () => {
  const diary = await openTestDiary();
  watchSearchKeys(diary);
  await seedPlace(diary, 'Crêperie');
  jest.runAllTimers();
  const normalize = jest.spyOn(String.prototype, 'normalize');

  const matches = searchPlaces(getAllPlaces(diary.store.getState()), 'crepe');

  expect(matches).toHaveLength(1);
  expect(normalize).not.toHaveBeenCalled();
});

it('leaves no timer once it is stopped', async () => {
  const stopWatching = watchSearchKeys(await openTestDiary());

  stopWatching();

  expect(jest.getTimerCount()).toBe(0);
});
