import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { seedPlace, seedPro } from '../../../test/seed';
import { openStatsDiary } from '../../../test/statsDiary';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';

async function openStats(diary: TestDiary) {
  const user = await renderApp(diary);
  await openTab(user, 'Stats');
  await screen.findByLabelText(/^Visits: /);
  return user;
}

it('shows 0 visits for a diary that has only places', async () => {
  const diary = await openTestDiary();
  await seedPlace(diary, 'Fika');

  await openStats(diary);

  expect(screen.getByLabelText('Visits: 0')).toBeOnTheScreen();
});

it('opens on all time', async () => {
  await openStats(await openStatsDiary());

  expect(screen.getByLabelText('Visits: 12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Italian: 6 visits')).toBeOnTheScreen();
});

it('shows the figures and the recap of a selected year', async () => {
  const user = await openStats(await openStatsDiary());

  await pressButton(user, 'Year: All time');
  await user.press(await screen.findByRole('radio', { name: '2025' }));

  expect(await screen.findByLabelText('Visits: 3')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Your 2025 recap' }),
  ).toBeOnTheScreen();
});

it('lists the visits of a day selected in the calendar', async () => {
  const user = await openStats(await openStatsDiary());

  await pressButton(user, /Best month · 3 visits/);
  await user.press(
    await screen.findByRole('radio', { name: 'Sat 30 May 2026: 1 visit' }),
  );

  expect(
    await screen.findByRole('button', { name: /^Enoteca/ }),
  ).toBeOnTheScreen();
});

it('shows no amount on the free tier', async () => {
  await openStats(await openStatsDiary());

  expect(
    screen.getByRole('button', { name: 'Unlock spending' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/\$\d/)).not.toBeOnTheScreen();
});

it('shows spending and the excluded visits with Pro', async () => {
  const diary = await openStatsDiary();
  await seedPro(diary);

  await openStats(diary);

  expect(await screen.findByLabelText('May 2026: $78.25')).toBeOnTheScreen();
  expect(
    screen.getByText('2 visits paid in other currencies are left out.'),
  ).toBeOnTheScreen();
});
