import { getPlace, seedPlace, WICKER_PARK } from '../../../test/seed';
import { createFakePlaceSearch } from '../../../test/fakePlaceSearch';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { resolveMissingAreas } from './areas';
import { updatePlace } from './places';

const PILSEN = { lat: 41.8557, lng: -87.6576 };

let diary: TestDiary;

beforeEach(async () => {
  diary = {
    ...(await openTestDiary()),
    placeSearch: createFakePlaceSearch([
      { name: 'Wicker Park', location: WICKER_PARK },
      { name: 'Pilsen', location: PILSEN },
    ]),
  };
});

it('resolves the area when a place is saved online', async () => {
  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });

  expect(getPlace(diary, placeId).areaName).toBe('Wicker Park');
});

it('leaves the area null while offline', async () => {
  diary.store.setState({ isOnline: false });
  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });

  await resolveMissingAreas(diary);

  expect(getPlace(diary, placeId).areaName).toBeNull();
});

it('resolves a missing area once online again', async () => {
  diary.store.setState({ isOnline: false });
  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });
  diary.store.setState({ isOnline: true });

  await resolveMissingAreas(diary);

  expect(getPlace(diary, placeId).areaName).toBe('Wicker Park');
});

it('never resolves the area from a location hint', async () => {
  const placeId = await seedPlace(diary, 'Osteria', { locationHint: PILSEN });

  expect(getPlace(diary, placeId).areaName).toBeNull();
});

it('resolves the area again when the pin moves', async () => {
  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });

  await updatePlace(diary, placeId, { location: PILSEN });

  expect(getPlace(diary, placeId).areaName).toBe('Pilsen');
});

it('keeps an area that the user typed while moving the pin', async () => {
  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });

  await updatePlace(diary, placeId, { location: PILSEN, areaName: 'By work' });

  expect(getPlace(diary, placeId).areaName).toBe('By work');
});

it('saves the place when the lookup fails', async () => {
  jest
    .spyOn(diary.placeSearch, 'findAreaName')
    .mockRejectedValue(new Error('The gazetteer cannot be opened.'));

  const placeId = await seedPlace(diary, 'Osteria', { location: WICKER_PARK });

  expect(getPlace(diary, placeId).areaName).toBeNull();
});
