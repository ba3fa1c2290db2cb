import { act, screen } from '@testing-library/react-native';
import { readImportFixture } from '../../../test/importFixtures';
import { pressButton } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { seedPlace, seedRankedPlace } from '../../../test/seed';
import { stubPickedDocument } from '../../../test/stubPickedDocument';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { getAllPlaces } from '../../store/selectors';

const CSV = 'Name,Lat,Lng\nFig,48,2\nOak,49,2';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function chooseFile(content: string | Uint8Array) {
  await stubPickedDocument(diary, 'places.csv', content);
  const { user, navigation } = await renderNavigator(diary);
  await act(async () => {
    navigation.navigate('ImportPlaces');
    await jest.advanceTimersByTimeAsync(0);
  });
  await pressButton(user, /^A spreadsheet/);
  await pressButton(user, 'Choose file');
  return { user, navigation };
}

it('leads from the empty map to restoring a backup', async () => {
  const { user, navigation } = await renderNavigator(diary);

  await pressButton(user, 'Import places');
  await pressButton(user, /^A Platemark backup/);

  expect(navigation.getCurrentRoute()?.name).toBe('Backup');
});

it('imports the ticked places with their chosen status', async () => {
  const { user } = await chooseFile(CSV);

  await user.press(await screen.findByRole('checkbox', { name: /^Fig/ }));
  await pressButton(user, 'Oak: Want. Change to Been');
  await pressButton(user, 'Import 1 place');

  await screen.findByRole('heading', { name: '1 place added' });
  expect(getAllPlaces(diary.store.getState())).toMatchObject([
    { name: 'Oak', status: 'been' },
  ]);
});

it('names the limit of a refused file', async () => {
  await chooseFile(`Name${'\nFig'.repeat(20_001)}`);

  expect(await screen.findByText(/more than 20,000 rows/)).toBeOnTheScreen();
});

it('explains skipped rows and dates', async () => {
  const { user } = await chooseFile(
    'Name,Visit date\nFig,03/04/2026\nOak,2030-01-01\nTotal,',
  );

  await user.press(await screen.findByRole('radio', { name: 'Skipped · 3' }));

  expect(screen.getByText(/spreadsheet’s total/)).toBeOnTheScreen();
  expect(screen.getByText(/either way round/)).toBeOnTheScreen();
  expect(screen.getByText(/in the future/)).toBeOnTheScreen();
});

it('says so when the diary already has everything', async () => {
  await seedPlace(diary, 'Fig', { location: { lat: 48, lng: 2 } });

  await chooseFile('Name,Lat,Lng\nFig,48,2');

  expect(await screen.findByText(/already have everything/)).toBeOnTheScreen();
});

it('offers ranking without opening it', async () => {
  await seedRankedPlace(diary, 'Elm');
  const { user, navigation } = await chooseFile(
    readImportFixture('beli-rankings.csv'),
  );

  await pressButton(user, 'Import 3 places');

  expect(await screen.findByText('3 places to rank')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe('ImportPlaces');
});

it('keeps the choices when the import fails', async () => {
  const { user } = await chooseFile(CSV);
  await user.press(await screen.findByRole('checkbox', { name: /^Fig/ }));
  await setWritesFailing(diary, true);

  await pressButton(user, 'Import 1 place');

  await screen.findByText('Couldn’t save. Nothing was changed.');
  expect(screen.getByRole('checkbox', { name: /^Fig/ })).not.toBeChecked();
});

it('goes back from the preview to the directions', async () => {
  const { user } = await chooseFile(CSV);
  await screen.findByRole('heading', { name: '2 places found' });

  await pressButton(user, 'Back');

  expect(await screen.findByText('From a spreadsheet')).toBeOnTheScreen();
});
