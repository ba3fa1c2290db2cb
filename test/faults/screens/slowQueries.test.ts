import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../renderApp';
import { renderNavigator } from '../../renderNavigator';
import { openStatsDiary } from '../../statsDiary';
import { seedVisit } from '../../seed';
import type { TestDiary } from '../../testDiary';
import { renderLinkedDiary } from './appDriver';

/** Holds the database lock for the rest of the test, as a long import does. */
function blockQueries({ database }: TestDiary) {
  void database.runExclusive(() => new Promise(() => undefined));
}

it("does not show the previous day's visits while another day loads", async () => {
  const diary = await openStatsDiary();
  const { user } = await renderNavigator(diary);
  await openTab(user, 'Stats');
  await pressButton(user, /Best month · 3 visits/);
  await user.press(await screen.findByRole('radio', { name: /30 May 2026/ }));
  await screen.findByRole('button', { name: /^Enoteca/ });
  blockQueries(diary);

  await user.press(screen.getByRole('radio', { name: /^Sat 9 May 2026/ }));

  expect(screen.queryByRole('button', { name: /^Enoteca/ })).toBeNull();
});

it("does not suggest the previous place's dishes while another place loads", async () => {
  const app = await renderLinkedDiary();
  const dishes = [{ name: 'Ravioli', again: true }];
  await app.seed(diary => seedVisit(diary, app.ids.fig, { dishes }));
  await app.navigate('VisitEditor', { placeId: app.ids.fig });
  await screen.findByRole('button', { name: 'Add Ravioli' });
  blockQueries(app.diary);

  await app.press(/^Change place/);
  await app.paste('Search your places', 'Kumo');
  await app.press(/^Kumo/);

  await screen.findByRole('button', { name: /^Change place/ });
  expect(screen.queryByRole('button', { name: 'Add Ravioli' })).toBeNull();
});
