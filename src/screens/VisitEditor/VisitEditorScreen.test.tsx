import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_COORDINATES } from '../../../dev/fakes/geolocation';
import { advanceTime } from '../../../test/advanceTime';
import { loadStoredPlaces } from '../../../test/placeFlows';
import { pressButton, renderApp, type User } from '../../../test/renderApp';
import { seedPlace, seedRankedPlace, seedVisit } from '../../../test/seed';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { updateSettings } from '../../store/actions/settings';
import { getPlaceVisits } from '../../store/queries/visits';

/** 40 m north of the device. */
const NEARBY = {
  ...DEFAULT_COORDINATES,
  lat: DEFAULT_COORDINATES.lat + 0.00036,
};

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedRankedPlace(diary, 'Noodle Almanac', {
    location: NEARBY,
  });
});

async function openNewVisit(): Promise<User> {
  const user = await renderApp(diary);
  await pressButton(user, 'Log a visit');
  return user;
}

async function openStoredVisit(): Promise<User> {
  const user = await renderApp(diary);
  await pressButton(user, 'Noodle Almanac, Been');
  await pressButton(user, 'Details');
  await pressButton(user, /^Thu 31 December/);
  await screen.findByRole('heading', { name: 'Edit visit' });
  return user;
}

async function saveAndLoadVisits(user: User) {
  await pressButton(user, 'Save visit');
  await screen.findByRole('heading', { name: 'Noodle Almanac' });
  return getPlaceVisits(diary, placeId);
}

describe('the place', () => {
  it('is the nearest one, with its distance', async () => {
    await openNewVisit();

    expect(await screen.findByText('40 m away')).toBeOnTheScreen();
  });

  it('is asked for when location is denied', async () => {
    diary.services.geolocation.setPermissionGranted(false);

    await openNewVisit();

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  it.each(['inaccurate', 'slow'] as const)(
    'is asked for within 3 s when the signal is %s',
    async signal => {
      diary.services.geolocation.setSignal(signal);

      await openNewVisit();
      await advanceTime(3000);

      expect(screen.getByText(/^Couldn’t tell exactly/)).toBeOnTheScreen();
    },
  );

  it('leads to Ranking when it was a Want place', async () => {
    await seedPlace(diary, 'Quiet Kettle');
    const user = await openNewVisit();
    await pressButton(user, /^Change place/);
    await user.paste(screen.getByLabelText('Search your places'), 'kettle');
    await pressButton(user, /^Quiet Kettle/);

    await pressButton(user, 'Save visit');

    expect(await screen.findByText('Which did you prefer?')).toBeOnTheScreen();
  });
});

describe('a new visit', () => {
  it('saves a dish that was only typed, and no blank one', async () => {
    const user = await openNewVisit();
    await pressButton(user, 'Add a dish');
    await user.paste(screen.getByLabelText('Dish 1'), 'Beef pho ');
    await pressButton(user, 'Add a dish');

    expect(await saveAndLoadVisits(user)).toMatchObject([
      { dishes: [{ name: 'Beef pho', again: false }] },
    ]);
  });

  it('takes a dish from an earlier visit', async () => {
    const dishes = [{ name: 'Beef pho', again: true }];
    await seedVisit(diary, placeId, { dishes });
    const user = await openNewVisit();

    await pressButton(user, 'Add Beef pho');

    expect(await saveAndLoadVisits(user)).toMatchObject([
      { dishes },
      { dishes },
    ]);
  });

  it('selects a saved person whose name is typed in another case', async () => {
    await seedVisit(diary, placeId, { companionNames: ['Maya'] });
    const user = await openNewVisit();

    await pressButton(user, 'Add a person');
    await user.paste(screen.getByLabelText('Name'), 'MAYA');
    await pressButton(user, 'Add');

    expect(screen.getByRole('checkbox', { name: 'Maya' })).toBeChecked();
  });

  it('saves the amount in the chosen currency', async () => {
    const user = await openNewVisit();
    await user.paste(screen.getByLabelText('Spent'), '12,50');
    await pressButton(user, 'Currency: USD');
    await user.press(screen.getByRole('radio', { name: /^Euro/ }));

    expect(await saveAndLoadVisits(user)).toMatchObject([
      { spent: 1250, currency: 'EUR' },
    ]);
  });

  it.each([
    ['Spent', 'The amount can’t be negative.', '-5'],
    ['Note', 'Keep it to 2,000 characters.', 'x'.repeat(2001)],
  ])('refuses a bad %s with "%s"', async (label, expectedMessage, text) => {
    const user = await openNewVisit();
    await user.paste(screen.getByLabelText(label), text);

    await pressButton(user, 'Save visit');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a future date as soon as it is picked', async () => {
    const user = await openNewVisit();
    await pressButton(user, /^When/);

    fireEvent(
      screen.getByTestId('date-time-picker'),
      'change',
      new Date(2027, 0, 20),
    );

    expect(await screen.findByText(/^That’s still to come/)).toBeOnTheScreen();
  });

  it('keeps the input when the write fails', async () => {
    const user = await openNewVisit();
    await user.paste(screen.getByLabelText('Note'), 'Window table');
    await setWritesFailing(diary, true);

    await pressButton(user, 'Save visit');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Window table');
  });

  it('asks before discarding input', async () => {
    const user = await openNewVisit();
    await user.paste(screen.getByLabelText('Note'), 'Window table');

    await pressButton(user, 'Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without a question when only the place was found', async () => {
    const user = await openNewVisit();
    await screen.findByText('40 m away');

    await pressButton(user, 'Cancel');

    expect(screen.queryByRole('button', { name: 'Save visit' })).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('a stored visit', () => {
  beforeEach(() =>
    seedVisit(diary, placeId, {
      date: '2026-12-31T23:30:15+09:00',
      dishes: [{ name: 'Soba', again: true }],
      companionNames: ['Maya'],
      spent: 450000,
      currency: 'JPY',
    }),
  );

  it('keeps its offset and every field that was not edited', async () => {
    const [original] = await getPlaceVisits(diary, placeId);
    const user = await openStoredVisit();

    await user.paste(screen.getByLabelText('Note'), 'New Year');

    expect(await saveAndLoadVisits(user)).toEqual([
      { ...original, note: 'New Year' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    const user = await openStoredVisit();

    await pressButton(user, 'Delete visit');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  });
});

describe('on a trip', () => {
  const FLORENCE = { lat: 43.77, lng: 11.25 };

  it('offers the currency of the latest amount', async () => {
    await seedVisit(diary, placeId, { spent: 4200, currency: 'EUR' });
    const user = await openNewVisit();

    await pressButton(user, 'Use EUR, like last time');

    const [visit] = await saveAndLoadVisits(user);
    expect(visit?.currency).toBe('EUR');
  });

  it('starts the pin of a new place at the device, not where the map was left', async () => {
    await updateSettings(diary, { mapCamera: { center: NEARBY, zoom: 15 } });
    diary.services.geolocation.setCoordinates(FLORENCE);
    const user = await openNewVisit();

    await user.paste(await screen.findByRole('searchbox'), 'Trattoria');
    await pressButton(user, 'Add a new place');
    await pressButton(user, 'Confirm pin');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      { name: 'Noodle Almanac' },
      { name: 'Trattoria', location: FLORENCE },
    ]);
  });

  it('leaves the pin of a new place at the device when a later position request fails', async () => {
    const { geolocation, lifecycle } = diary.services;
    await updateSettings(diary, { mapCamera: { center: NEARBY, zoom: 15 } });
    geolocation.setCoordinates(FLORENCE);
    const user = await openNewVisit();
    await user.paste(await screen.findByRole('searchbox'), 'Trattoria');
    await pressButton(user, 'Add a new place');
    geolocation.setSignal('slow');

    act(() => lifecycle.enterForeground());
    await advanceTime(10_000);
    await pressButton(user, 'Confirm pin');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      { name: 'Noodle Almanac' },
      { name: 'Trattoria', location: FLORENCE },
    ]);
  });
});
