import { screen } from '@testing-library/react-native';
import { DEFAULT_COORDINATES } from '../../../dev/fakes/geolocation';
import { loadStoredPlaces, searchInAddPlace } from '../../../test/placeFlows';
import { pressButton, renderApp } from '../../../test/renderApp';
import { seedPlace, WICKER_PARK } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

it('lists a saved place that matches', async () => {
  await seedPlace(diary, 'Café Lumière');

  await searchInAddPlace(await renderApp(diary), 'lumiere');

  expect(
    await screen.findByRole('button', { name: /^Café Lumière/ }),
  ).toBeOnTheScreen();
});

it('does not store an area as the location', async () => {
  const user = await renderApp(diary);
  await searchInAddPlace(user, 'Logan Square Chicago');

  await pressButton(user, /^Logan Square/);
  await user.paste(screen.getByLabelText('Name'), 'Lula');
  await pressButton(user, 'Save place');
  await pressButton(user, 'Save without a pin');

  const [place] = await loadStoredPlaces(diary);
  expect(place?.location).toBeNull();
  expect(place?.locationHint?.lat).toBeCloseTo(41.92, 1);
});

it('fills in the form from a pasted maps link', async () => {
  const user = await renderApp(diary);
  const sourceUrl = 'https://maps.apple.com/?q=Lula&ll=41.9088,-87.6796';

  await searchInAddPlace(user, sourceUrl);
  await pressButton(user, 'Save place');

  expect(await loadStoredPlaces(diary)).toMatchObject([
    { name: 'Lula', location: WICKER_PARK, sourceUrl },
  ]);
});

it('passes a pasted list link to Import list', async () => {
  await searchInAddPlace(await renderApp(diary), 'platemark://list?d=broken');

  expect(
    await screen.findByText(/This list link can.t be read/),
  ).toBeOnTheScreen();
});

it('says when the device is offline', async () => {
  diary.services.connectivity.setOnline(false);

  await pressButton(await renderApp(diary), 'Add place');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

describe('I’m here now', () => {
  async function pressHereNow() {
    const user = await renderApp(diary);
    await searchInAddPlace(user, 'Lula');
    await pressButton(user, /^I’m here now/);
    return user;
  }

  it('stores the device position once it is confirmed', async () => {
    const user = await pressHereNow();

    await pressButton(user, 'Confirm pin');
    await pressButton(user, 'Save place');

    expect(await loadStoredPlaces(diary)).toMatchObject([
      { name: 'Lula', location: DEFAULT_COORDINATES },
    ]);
  });

  it('offers the device settings when location is denied', async () => {
    diary.services.geolocation.setPermissionGranted(false);

    await pressButton(await pressHereNow(), 'Open Settings');

    expect(diary.services.links.getOutgoingLinks()).toEqual([
      { kind: 'deviceSettings' },
    ]);
  });

  it('can be retried when no position is found', async () => {
    diary.services.geolocation.setSignal('unavailable');
    const user = await pressHereNow();
    diary.services.geolocation.setSignal('accurate');

    await pressButton(user, 'Try again');

    expect(await screen.findByText('New place')).toBeOnTheScreen();
  });
});
