import { act, screen, within } from '@testing-library/react-native';
import { openTab, pressButton, type User } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { seedPlace, seedRankedPlace, seedVisit } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from '../../../test/testDiary';
import { DEFAULT_COORDINATES } from '../../../dev/fakes/geolocation';
import { updatePlace } from '../../store/actions/places';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function openDecide() {
  const app = await renderNavigator(diary);
  await openTab(app.user, 'Decide');
  return app;
}

async function seedWantPlaces(count: number) {
  const placeIds: string[] = [];
  while (placeIds.length < count) {
    placeIds.push(await seedPlace(diary, `Place ${placeIds.length + 1}`));
  }
  return placeIds;
}

async function chooseOption(user: User, chipName: RegExp, optionName: RegExp) {
  await pressButton(user, chipName);
  await user.press(await screen.findByRole('radio', { name: optionName }));
}

function getSuggestedNames() {
  return within(screen.getByLabelText('Suggestions'))
    .getAllByText(/^Place \d+$/)
    .map(text => String(text.props.children));
}

it('links an empty diary to Add place', async () => {
  const { user, navigation } = await openDecide();

  await pressButton(user, 'Add place');

  expect(navigation.getCurrentRoute()?.name).toBe('AddPlace');
});

it('offers to rank the waiting places when there are too few favourites', async () => {
  await seedRankedPlace(diary, 'Saffron');
  await seedPlace(diary, 'Kumo Counter', { status: 'been' });
  const { user, navigation } = await openDecide();

  await pressButton(user, 'Rank 1 place');

  expect(navigation.getCurrentRoute()?.name).toBe('Ranking');
});

it('shuffles to places that were not shown', async () => {
  await seedWantPlaces(6);
  const { user } = await openDecide();
  const firstNames = getSuggestedNames();

  await pressButton(user, 'Shuffle');

  expect(new Set([...firstNames, ...getSuggestedNames()]).size).toBe(6);
});

it('keeps the cards while the user opens a place and the diary changes', async () => {
  const [placeId = ''] = await seedWantPlaces(20);
  const { user } = await openDecide();
  const expectedNames = getSuggestedNames();

  await pressButton(user, new RegExp(`^${expectedNames[0]},`));
  await act(() => updatePlace(diary, placeId, { price: 2 }));
  await pressButton(user, 'Back');

  expect(getSuggestedNames()).toEqual(expectedNames);
});

it('suggests a dish to order again', async () => {
  const placeId = await seedRankedPlace(diary, 'Saffron');
  await seedVisit(diary, placeId, {
    dishes: [{ name: 'Shakshuka', again: true }],
  });

  await openDecide();

  expect(await screen.findByText('Order again: Shakshuka')).toBeOnTheScreen();
});

it('relaxes the filter that excludes the most in one tap', async () => {
  await seedWantPlaces(3);
  const { user } = await openDecide();
  await chooseOption(user, /^Price/, /^Up to \$$/);
  expect(screen.getByText('“Up to $” rules out 3 places.')).toBeOnTheScreen();

  await pressButton(user, 'Try any price');

  expect(getSuggestedNames()).toHaveLength(3);
});

it('offers the other mode when no filter is the cause', async () => {
  await seedRankedPlace(diary, 'Saffron');
  await seedWantPlaces(3);
  const { user } = await openDecide();

  await pressButton(user, 'Try somewhere new');

  expect(getSuggestedNames()).toHaveLength(3);
});

it('stores the edited cuisines of a mood', async () => {
  await seedPlace(diary, 'Place 1', { cuisines: ['Grandma’s'] });
  const { user } = await openDecide();
  await user.press(screen.getByRole('checkbox', { name: 'Comfort' }));

  await pressButton(user, 'Edit Comfort cuisines');
  await pressButton(user, 'Clear');
  await user.press(screen.getByRole('checkbox', { name: 'Grandma’s' }));
  await pressButton(user, 'Done');

  expect((await loadStoredData(diary)).settings.comfortCuisines).toEqual([
    'Grandma’s',
  ]);
  expect(getSuggestedNames()).toEqual(['Place 1']);
});

it('explains what a person means for new places', async () => {
  await seedVisit(diary, await seedPlace(diary, 'Saffron'), {
    companionNames: ['Maya'],
  });
  const { user } = await openDecide();

  await chooseOption(user, /^Going with/, /^Maya/);

  expect(
    screen.getByText('New places in cuisines you’ve eaten with Maya.'),
  ).toBeOnTheScreen();
});

describe('with location denied', () => {
  beforeEach(async () => {
    diary.services.geolocation.setPermissionGranted(false);
    await seedPlace(diary, 'Place 1', { location: DEFAULT_COORDINATES });
    const { user } = await openDecide();
    await chooseOption(user, /^Area/, /^Within 1 km/);
  });

  it('explains why a radius has no results', async () => {
    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  it('suggests places once the user returns from allowing it', async () => {
    diary.services.geolocation.setPermissionGranted(true);

    act(() => diary.services.lifecycle.enterForeground());

    expect(await screen.findByText('Place 1')).toBeOnTheScreen();
  });
});
