import { screen } from '@testing-library/react-native';
import { SCHEMA_VERSION } from '../../../src/storage/migrations';
import { readSnapshot } from '../../diarySnapshot';
import { fakeViews } from '../../fakeViews';
import { launchApp, pressButton, renderApp } from '../../renderApp';
import { openLinkedDiary } from '../linkedDiary';

const { MapView } = fakeViews;

afterEach(() => {
  fakeViews.MapView = MapView;
  jest.restoreAllMocks();
});

describe('after a render error', () => {
  async function renderWithFailingMap() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const mapView = jest.fn((): null => {
      throw new Error('The map failed to render.');
    });
    fakeViews.MapView = mapView;
    const { diary } = await openLinkedDiary();
    return { mapView, user: await renderApp(diary) };
  }

  it('the recovery screen replaces the app', async () => {
    await renderWithFailingMap();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('Try again returns to the Map once the error is gone', async () => {
    const { mapView, user } = await renderWithFailingMap();
    mapView.mockImplementation(() => null);

    await pressButton(user, 'Try again');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('Try again keeps the recovery screen while the error remains', async () => {
    const { user } = await renderWithFailingMap();

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });
});

it('changes no row or file of a newer diary, also on Try again', async () => {
  const { diary } = await openLinkedDiary();
  await diary.database.runExclusive(connection =>
    connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
  );
  const before = await readSnapshot(diary);
  const user = await launchApp(diary.services);

  await pressButton(user, 'Try again');

  await screen.findByText('Update Platemark');
  expect(await readSnapshot(diary)).toEqual(before);
});
