import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_COORDINATES } from '../../../dev/fakes/geolocation';
import { advanceTime } from '../../../test/advanceTime';
import { pressButton, type User } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { seedPlace, seedRankedPlace, seedVisit } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { createList } from '../../store/actions/lists';
import { deletePlace, updatePlace } from '../../store/actions/places';
import { updateSettings } from '../../store/actions/settings';

const NEARBY = { lat: 41.9025, lng: -87.6615 };
const FURTHER_WEST = { lat: 41.9, lng: -87.672 };
const PARIS = { lat: 48.86, lng: 2.35 };

let diary: TestDiary;
let osteriaId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  osteriaId = await seedRankedPlace(diary, 'Osteria', {
    location: NEARBY,
    cuisines: ['Italian'],
    price: 3,
  });
  await seedPlace(diary, 'Taqueria', { location: FURTHER_WEST, price: 1 });
});

function getPinLabels(): unknown[] {
  return screen
    .queryAllByRole('button', { name: /^\w+, (Been|Want)$/ })
    .map((pin): unknown => pin.props.accessibilityLabel)
    .sort();
}

async function applyFilter(user: User, title: string, option: string | RegExp) {
  await pressButton(user, title);
  await user.press(screen.getByRole('checkbox', { name: option }));
  await pressButton(user, 'Done');
}

async function searchFor(user: User, query: string) {
  await user.type(screen.getByRole('searchbox'), query);
}

describe('pins', () => {
  it('names each pin with its status', async () => {
    await renderNavigator(diary);

    expect(getPinLabels()).toEqual(['Osteria, Been', 'Taqueria, Want']);
  });

  it('updates a pin when its place is edited', async () => {
    await renderNavigator(diary);

    await act(() =>
      updatePlace(diary, osteriaId, { name: 'Enoteca', status: 'want' }),
    );

    expect(getPinLabels()).toEqual(['Enoteca, Want', 'Taqueria, Want']);
  });

  it('lists the places on one spot', async () => {
    await seedPlace(diary, 'Cellar', { location: NEARBY });
    const { user } = await renderNavigator(diary);

    await pressButton(user, '2 places');
    await pressButton(user, /^Cellar/);

    expect(screen.getByText(/^Want to try/)).toBeOnTheScreen();
  });

  it('opens the editor at a long press', async () => {
    const { navigation } = await renderNavigator(diary);

    fireEvent(screen.getByTestId('map'), 'longPress', PARIS);
    await advanceTime(0);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PlaceEditor',
      params: { draft: { location: PARIS } },
    });
  });

  it('brings new places into view when no place is in view', async () => {
    diary.services.geolocation.setCoordinates({ lat: 35.68, lng: 139.77 });
    await renderNavigator(diary);

    await act(() => seedPlace(diary, 'Bistro', { location: PARIS }));

    expect(getPinLabels()).toEqual(['Bistro, Want']);
  });

  it('stays on the places in view when one is added elsewhere', async () => {
    await renderNavigator(diary);

    await act(() => seedPlace(diary, 'Bistro', { location: PARIS }));

    expect(getPinLabels()).toEqual(['Osteria, Been', 'Taqueria, Want']);
  });
});

describe('preview', () => {
  it('shows the rank, the visits and the distance', async () => {
    await seedVisit(diary, osteriaId);
    const { user } = await renderNavigator(diary);

    await pressButton(user, 'Osteria, Been');

    expect(screen.getByText('#1 of 1 · 1 visit · 220 m')).toBeOnTheScreen();
  });

  it('opens directions', async () => {
    const { user } = await renderNavigator(diary);

    await pressButton(user, 'Osteria, Been');
    await pressButton(user, 'Directions');

    expect(diary.services.links.getOutgoingLinks()).toEqual([
      { kind: 'directions', destination: NEARBY, name: 'Osteria' },
    ]);
  });

  it('closes when its place is deleted', async () => {
    const { user } = await renderNavigator(diary);
    await pressButton(user, 'Osteria, Been');

    await act(() => deletePlace(diary, osteriaId));

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
  });

  it('opens for a focused place that the filter hid', async () => {
    const { user, navigation } = await renderNavigator(diary);
    await applyFilter(user, 'Status', 'Want');

    act(() =>
      navigation.navigate('Tabs', {
        screen: 'Map',
        params: { focusedPlaceId: osteriaId },
      }),
    );
    await pressButton(user, 'Close preview');

    expect(getPinLabels()).toContain('Osteria, Been');
  });
});

describe('filters', () => {
  it.each([
    ['Status', 'Been'],
    ['Cuisine', /^Italian/],
    ['Price', /A treat/],
    ['Person', 'Maya'],
    ['List', /^Date night/],
  ])('keeps the pins that match %s', async (title, option) => {
    await seedVisit(diary, osteriaId, { companionNames: ['Maya'] });
    await createList(diary, 'Date night', [osteriaId]);
    const { user } = await renderNavigator(diary);

    await applyFilter(user, title, option);

    expect(getPinLabels()).toEqual(['Osteria, Been']);
  });

  it('offers all places when nothing matches', async () => {
    const { user } = await renderNavigator(diary);
    await applyFilter(user, 'Price', /Everyday/);

    await pressButton(user, 'Show all places');

    expect(getPinLabels()).toHaveLength(2);
  });

  it('moves to matches that are out of view', async () => {
    await seedPlace(diary, 'Bistro', { location: PARIS, price: 2 });
    const { user } = await renderNavigator(diary);
    await applyFilter(user, 'Price', /Everyday/);

    await pressButton(user, 'Show 1 match elsewhere');

    expect(getPinLabels()).toEqual(['Bistro, Want']);
  });

  it.each([
    ['Person', 'Maya', { people: [] }],
    ['List', /^Date night/, { lists: [] }],
  ])('drops a deleted %s', async (title, option, stateAfterDeletion) => {
    await seedVisit(diary, osteriaId, { companionNames: ['Maya'] });
    await createList(diary, 'Date night', [osteriaId]);
    const { user } = await renderNavigator(diary);
    await applyFilter(user, title, option);

    act(() => diary.store.setState(stateAfterDeletion));

    expect(getPinLabels()).toHaveLength(2);
  });
});

describe('search', () => {
  it('moves to the pin of a result', async () => {
    await seedPlace(diary, 'Bistro', { location: PARIS });
    const { user } = await renderNavigator(diary);

    await searchFor(user, 'bis');
    await pressButton(user, /^Bistro/);

    expect(getPinLabels()).toEqual(['Bistro, Want']);
  });

  it('opens the detail of a result without a pin', async () => {
    const placeId = await seedPlace(diary, 'Bistro');
    const { user, navigation } = await renderNavigator(diary);

    await searchFor(user, 'bis');
    await pressButton(user, /^Bistro/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PlaceDetail',
      params: { placeId },
    });
  });
});

describe('camera', () => {
  it('reopens where it was left', async () => {
    await seedPlace(diary, 'Bistro', { location: PARIS });
    await updateSettings(diary, { mapCamera: { center: PARIS, zoom: 14 } });

    await renderNavigator(diary);

    expect(getPinLabels()).toEqual(['Bistro, Want']);
  });

  it('opens on the saved places without a position', async () => {
    diary.services.geolocation.setPermissionGranted(false);
    await renderNavigator(diary);

    expect(getPinLabels()).toHaveLength(2);
  });

  it('is saved after it comes to rest', async () => {
    await renderNavigator(diary);

    await advanceTime(1000);

    expect(diary.store.getState().settings.mapCamera?.center).toEqual(
      DEFAULT_COORDINATES,
    );
  });

  it('is saved without rendering the map again', async () => {
    await renderNavigator(diary);
    const mapProps = screen.getByTestId('map').props;

    await advanceTime(1000);

    expect(screen.getByTestId('map').props).toBe(mapProps);
  });

  it('offers the device settings when locating is denied', async () => {
    diary.services.geolocation.setPermissionGranted(false);
    const { user } = await renderNavigator(diary);

    await pressButton(user, 'Show my location');
    await pressButton(user, 'Open Settings');

    expect(diary.services.links.getOutgoingLinks()).toEqual([
      { kind: 'deviceSettings' },
    ]);
  });
});

it('opens the pin screen from the banner', async () => {
  await seedPlace(diary, 'Bistro');
  const { user, navigation } = await renderNavigator(diary);

  await pressButton(user, '1 place needs a pin');

  expect(navigation.getCurrentRoute()?.name).toBe('Pin');
});

it('measures from the new position after a return to the foreground', async () => {
  const { user } = await renderNavigator(diary);
  await pressButton(user, 'Osteria, Been');

  diary.services.geolocation.setCoordinates(FURTHER_WEST);
  act(() => diary.services.lifecycle.enterForeground());

  expect(await screen.findByText(/^#1 of 1 · 9\d0 m$/)).toBeOnTheScreen();
});
