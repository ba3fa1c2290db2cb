import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import {
  openTab,
  pressButton,
  renderApp,
  type User,
} from '../../../test/renderApp';
import {
  seedPlace,
  seedRankedPlace,
  seedVisit,
  WICKER_PARK,
} from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

const flushUpdates = () => advanceTime(50);

async function openDiaryTab(name: string) {
  const user = await renderApp(diary);
  await openTab(user, 'Diary');
  await openTab(user, name);
  await flushUpdates();
  return user;
}

async function pressChip(user: User, name: string) {
  await user.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

async function searchDiary(text: string) {
  const user = await openDiaryTab('Ranking');
  await pressButton(user, 'Search your diary');
  await user.type(screen.getByLabelText('Places, dishes, notes'), text);
  await flushUpdates();
  return user;
}

const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });
const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', { name });

it('offers to add or import places when the diary is empty', async () => {
  await openDiaryTab('Ranking');

  expect(getButton('Add place')).toBeOnTheScreen();
  expect(getButton('Import places')).toBeOnTheScreen();
});

describe('Ranking', () => {
  beforeEach(async () => {
    await seedRankedPlace(diary, 'Alder');
    await seedRankedPlace(diary, 'Birch', { category: 'cafe' });
  });

  it('keeps the overall rank numbers under a filter', async () => {
    const user = await openDiaryTab('Ranking');

    await pressChip(user, 'Cafés');

    expect(getButton(/^Birch, Number 2/)).toBeOnTheScreen();
    expect(queryButton(/^Alder/)).toBeNull();
  });

  it('offers to clear a filter that matches nothing', async () => {
    const user = await openDiaryTab('Ranking');
    await pressChip(user, 'Bars');

    await pressButton(user, 'Clear filters');

    expect(getButton(/^Alder, Number 1/)).toBeOnTheScreen();
  });
});

describe('Want to try', () => {
  beforeEach(async () => {
    await seedPlace(diary, 'Near', { location: WICKER_PARK });
    await seedPlace(diary, 'Far', { location: { lat: 42.5, lng: -87.9 } });
  });

  const getFirstName = () => screen.getAllByText(/^(Near|Far)$/)[0];

  it('starts with the latest addition', async () => {
    await openDiaryTab('Want to try');

    expect(getFirstName()).toHaveTextContent('Far');
  });

  it('sorts by distance', async () => {
    const user = await openDiaryTab('Want to try');

    await pressChip(user, 'Nearest');

    expect(getFirstName()).toHaveTextContent('Near');
  });

  it('tells screen readers the distance', async () => {
    await openDiaryTab('Want to try');

    expect(
      await screen.findByRole('button', { name: /^Near, .*\d k?m$/ }),
    ).toBeOnTheScreen();
  });

  it('links to the device settings when location is denied', async () => {
    diary.services.geolocation.setPermissionGranted(false);
    const user = await openDiaryTab('Want to try');

    await pressChip(user, 'Nearest');

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });
});

it('groups visits by month, newest first', async () => {
  const placeId = await seedPlace(diary, 'Alder');
  await seedVisit(diary, placeId, { date: '2026-03-10T19:00:00-05:00' });
  await seedVisit(diary, placeId, { date: '2026-05-10T19:00:00-05:00' });

  await openDiaryTab('Visits');

  const headings = screen.getAllByRole('heading', { name: /2026$/ });
  expect(headings.map(heading => heading.children)).toEqual([
    ['May 2026'],
    ['March 2026'],
  ]);
});

describe('search', () => {
  it('finds a place by its area', async () => {
    await seedPlace(diary, 'Alder', { areaName: 'Pilsen' });

    await searchDiary('pilsen');

    expect(getButton(/^Alder/)).toBeOnTheScreen();
  });

  it('narrows the visits with each keystroke', async () => {
    const placeId = await seedPlace(diary, 'Alder');
    for (const name of ['Ramen', 'Ravioli']) {
      await seedVisit(diary, placeId, { dishes: [{ name, again: false }] });
    }

    await searchDiary('rav');

    expect(
      screen.getAllByRole('button', { name: /^Alder, 19 Dec/ }),
    ).toHaveLength(1);
    expect(getButton(/Ravioli$/)).toBeOnTheScreen();
  });

  it('shows more than five places on request', async () => {
    for (let number = 1; number <= 6; number++) {
      await seedPlace(diary, `Alder ${number}`);
    }
    const user = await searchDiary('alder');

    await pressButton(user, 'Show all 6 places');
    await flushUpdates();

    expect(getButton(/^Alder 6/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchDiary('zzz');

    expect(screen.getByText('Nothing in your diary')).toBeOnTheScreen();
  });
});
