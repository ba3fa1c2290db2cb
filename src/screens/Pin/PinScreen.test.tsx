import { fireEvent, screen } from '@testing-library/react-native';
import { dragMap, loadStoredPlaces } from '../../../test/placeFlows';
import { pressButton, renderApp } from '../../../test/renderApp';
import { seedPlace, WICKER_PARK } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { createNameRef } from '../../domain/sourceRef';
import { updateSettings } from '../../store/actions/settings';

const SOURCE_URL = 'https://maps.app.goo.gl/abc123';
const SEARCH_LABEL = 'Area name or maps link';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
  await seedPlace(diary, 'Lula', {
    locationHint: WICKER_PARK,
    sourceUrl: SOURCE_URL,
  });
});

async function openPinScreen() {
  const user = await renderApp(diary);
  await pressButton(user, /needs? a pin/);
  return user;
}

it('opens on the hint and finishes after the last place', async () => {
  await pressButton(await openPinScreen(), 'Confirm pin');

  expect(await screen.findByText('Everything’s on the map')).toBeOnTheScreen();
  expect(await loadStoredPlaces(diary)).toMatchObject([
    { location: WICKER_PARK },
  ]);
});

it('opens at the device without a hint, not where the map was left', async () => {
  const florence = { lat: 43.77, lng: 11.25 };
  diary = await openTestDiary();
  await seedPlace(diary, 'Movida');
  await updateSettings(diary, { mapCamera: { center: WICKER_PARK, zoom: 15 } });
  diary.services.geolocation.setCoordinates(florence);

  await pressButton(await openPinScreen(), 'Confirm pin');

  expect(await loadStoredPlaces(diary)).toMatchObject([{ location: florence }]);
});

it('starts with the place that was added last', async () => {
  diary.services.clock.setTime(new Date('2027-06-01T12:00:00Z'));
  await seedPlace(diary, 'Fig & Tinder');

  await openPinScreen();

  expect(screen.getByText('Fig & Tinder')).toBeOnTheScreen();
});

it('reports that a skipped place still needs a pin', async () => {
  await pressButton(await openPinScreen(), 'Skip');

  expect(screen.getByText(/^1 place still needs a pin/)).toBeOnTheScreen();
});

it('pins only the current place on a double tap', async () => {
  await seedPlace(diary, 'Fig & Tinder', { locationHint: WICKER_PARK });
  const user = await openPinScreen();

  await pressButton(user, 'Confirm pin');
  await pressButton(user, /^(Confirm pin|Pin saved)$/);

  expect(await screen.findByText('Pin 2 of 2')).toBeOnTheScreen();
  expect(await loadStoredPlaces(diary)).toMatchObject([
    { location: WICKER_PARK },
    { location: null },
  ]);
});

it('stores no location while the map is moving', async () => {
  const user = await openPinScreen();

  fireEvent(screen.getByTestId('map'), 'movingChange', true);
  await pressButton(user, 'Confirm pin');

  expect(await loadStoredPlaces(diary)).toMatchObject([{ location: null }]);
});

it('enables Confirm pin when the map comes to rest', async () => {
  await openPinScreen();

  fireEvent(screen.getByTestId('map'), 'movingChange', true);
  fireEvent(screen.getByTestId('map'), 'movingChange', false);

  expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeEnabled();
});

it('opens the source link', async () => {
  await pressButton(await openPinScreen(), 'Open in maps app');

  expect(diary.services.links.getOutgoingLinks()).toEqual([
    { kind: 'url', url: SOURCE_URL },
  ]);
});

it('moves the pin to pasted coordinates', async () => {
  const user = await openPinScreen();

  await user.paste(screen.getByLabelText(SEARCH_LABEL), '48.8566, 2.3522');
  await pressButton(user, 'Confirm pin');

  expect(await loadStoredPlaces(diary)).toMatchObject([
    { location: { lat: 48.8566, lng: 2.3522 } },
  ]);
});

it('explains a pasted link that has no position', async () => {
  const user = await openPinScreen();

  await user.paste(screen.getByLabelText(SEARCH_LABEL), SOURCE_URL);

  expect(screen.getByText(/^This link has no position/)).toBeOnTheScreen();
});

it('cannot confirm while the map is far out', async () => {
  await openPinScreen();

  dragMap(WICKER_PARK, 5);

  expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
});

it('merges into a duplicate at the confirmed position', async () => {
  const keptId = await seedPlace(diary, 'lula', { location: WICKER_PARK });
  const user = await openPinScreen();

  await pressButton(user, 'Confirm pin');
  await pressButton(user, 'Merge');

  expect(await loadStoredPlaces(diary)).toMatchObject([
    { id: keptId, sourceUrl: SOURCE_URL },
  ]);
});

describe('a place that was imported with only a city', () => {
  beforeEach(async () => {
    diary = await openTestDiary();
    await seedPlace(diary, 'Thistledown', {
      areaName: 'Portland, OR',
      sourceRef: createNameRef('Thistledown', 'Portland, OR'),
    });
  });

  it('opens on that city', async () => {
    await pressButton(await openPinScreen(), 'Confirm pin');

    const [place] = await loadStoredPlaces(diary);
    expect(place?.location?.lng).toBeCloseTo(-122.68, 1);
  });

  it('takes its area from its first pin', async () => {
    const user = await openPinScreen();

    await user.paste(screen.getByLabelText(SEARCH_LABEL), '41.9088, -87.6796');
    await pressButton(user, 'Confirm pin');

    const [place] = await loadStoredPlaces(diary);
    expect(place?.areaName).toMatch(/, Chicago$/);
  });

  it('can be looked up in the maps app', async () => {
    await pressButton(await openPinScreen(), 'Find it in maps app');

    expect(diary.services.links.getOutgoingLinks()).toMatchObject([
      { url: 'https://maps.apple.com/?q=Thistledown%2C%20Portland%2C%20OR' },
    ]);
  });
});
