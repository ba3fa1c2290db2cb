import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import {
  dragMap,
  loadStoredPlaces,
  searchInAddPlace,
} from '../../../test/placeFlows';
import { pressButton, renderApp, type User } from '../../../test/renderApp';
import { seedPlace, seedRankedPlace, WICKER_PARK } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { updateSettings } from '../../store/actions/settings';

const LOGAN_SQUARE = { lat: 41.9277, lng: -87.7068 };

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

function selectOption(user: User, name: string) {
  return user.press(screen.getByRole('radio', { name }));
}

describe('a new place', () => {
  /** Opens the form for "Lula", pinned in Wicker Park. */
  async function openNewPlace() {
    const user = await renderApp(diary);
    await searchInAddPlace(
      user,
      'geo:41.9088,-87.6796?q=41.9088,-87.6796(Lula)',
    );
    return user;
  }

  it('is saved with every field', async () => {
    const user = await openNewPlace();

    await selectOption(user, 'Café');
    await pressButton(user, 'Brunch');
    await user.paste(screen.getByLabelText('Find or add a cuisine'), 'Uyghur');
    await pressButton(user, 'Add “Uyghur”');
    await selectOption(user, '$$');
    await user.paste(screen.getByLabelText('Area'), 'Near home');
    await user.paste(screen.getByLabelText('Note'), 'Go early');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      {
        name: 'Lula',
        category: 'cafe',
        cuisines: ['Brunch', 'Uyghur'],
        price: 2,
        status: 'want',
        areaName: 'Near home',
        note: 'Go early',
      },
    ]);
  });

  it('is saved where the pin was moved to', async () => {
    const user = await renderApp(diary);
    await searchInAddPlace(user, 'Lula');
    await pressButton(user, /^Add “Lula”/);

    await pressButton(user, 'Save place');
    dragMap(LOGAN_SQUARE);
    await pressButton(user, 'Confirm pin and save');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      { location: LOGAN_SQUARE },
    ]);
  });

  it('keeps its suggested pin when the Map saves its camera after the form opened', async () => {
    await updateSettings(diary, {
      mapCamera: { center: WICKER_PARK, zoom: 16 },
    });
    const user = await renderApp(diary);
    dragMap(LOGAN_SQUARE);
    await searchInAddPlace(user, 'Lula');
    await pressButton(user, /^Add “Lula”/);

    await advanceTime(1_000);
    await pressButton(user, 'Confirm pin');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      { location: WICKER_PARK },
    ]);
  });

  it('needs a name', async () => {
    const user = await openNewPlace();

    await user.clear(screen.getByLabelText('Name'));
    await pressButton(user, 'Save place');

    expect(screen.getByText('Give the place a name.')).toBeOnTheScreen();
  });

  it('opens the ranking flow when it is Been', async () => {
    await seedRankedPlace(diary, 'Fig & Tinder');
    const user = await openNewPlace();

    await selectOption(user, 'Been');
    await pressButton(user, 'Save place');

    expect(await screen.findByText('Which did you prefer?')).toBeOnTheScreen();
  });

  it('keeps its input when the write fails', async () => {
    const user = await openNewPlace();
    await setWritesFailing(diary, true);

    await pressButton(user, 'Save place');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lula');
  });

  it('asks before changes are discarded', async () => {
    const user = await openNewPlace();

    await selectOption(user, 'Bar');
    await pressButton(user, 'Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Merge', ['LULA']],
    ['Keep both', ['LULA', 'Lula']],
    ['Cancel', ['LULA']],
  ])('follows "%s" in the duplicate prompt', async (choice, expectedNames) => {
    await seedPlace(diary, 'LULA', { location: WICKER_PARK });
    const user = await openNewPlace();

    await pressButton(user, 'Save place');
    await pressButton(user, choice);

    const places = await loadStoredPlaces(diary);
    expect(places.map(place => place.name)).toEqual(expectedNames);
  });
});

describe('a saved place', () => {
  async function openSavedPlace() {
    const user = await renderApp(diary);
    await searchInAddPlace(user, 'Lula');
    await pressButton(user, /^Lula, Restaurant/);
    await pressButton(user, /^More/);
    await pressButton(user, /^Edit/);
    return user;
  }

  it('can be edited while its note is over the limit', async () => {
    const note = 'a'.repeat(2500);
    await seedPlace(diary, 'Lula', { note });
    const user = await openSavedPlace();

    await selectOption(user, '$$$');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([{ price: 3, note }]);
  });

  it('gets the area of its moved pin', async () => {
    await seedPlace(diary, 'Lula', { location: WICKER_PARK, areaName: 'Old' });
    const user = await openSavedPlace();

    await pressButton(user, 'Move pin');
    dragMap(LOGAN_SQUARE);
    await pressButton(user, 'Confirm pin');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      { areaName: 'Logan Square, Chicago' },
    ]);
  });

  it.each([
    ['Move to Want', 0],
    ['Cancel', 1],
  ])('follows "%s" when Been becomes Want', async (choice, rankedCount) => {
    await seedRankedPlace(diary, 'Lula');
    const user = await openSavedPlace();

    await selectOption(user, 'Want');
    await pressButton(user, 'Save place');
    await pressButton(user, choice);

    expect((await loadStoredData(diary)).ranking).toHaveLength(rankedCount);
  });

  it('opens the ranking flow when Want becomes Been', async () => {
    await seedRankedPlace(diary, 'Fig & Tinder');
    await seedPlace(diary, 'Lula');
    const user = await openSavedPlace();

    await selectOption(user, 'Been');
    await pressButton(user, 'Save place');

    expect(await screen.findByText('Which did you prefer?')).toBeOnTheScreen();
  });

  it('returns to the kept place after a merge', async () => {
    await seedPlace(diary, 'Fig & Tinder', { location: WICKER_PARK });
    await seedPlace(diary, 'Lula', { location: WICKER_PARK });
    const user = await openSavedPlace();

    await user.paste(screen.getByLabelText('Name'), 'fig & tinder');
    await pressButton(user, 'Save place');
    await pressButton(user, 'Merge');

    expect(
      await screen.findByRole('heading', { name: 'Fig & Tinder' }),
    ).toBeOnTheScreen();
  });
});
