import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { openStatsDiary } from '../../../test/statsDiary';

async function openRecap() {
  const diary = await openStatsDiary();
  const user = await renderApp(diary);
  await openTab(user, 'Stats');
  await pressButton(user, 'Your 2026 recap');
  await screen.findByRole('img', { name: 'Card 1 of 6: Total visits' });
  return { services: diary.services, user };
}

it('describes the card that a swipe reaches', async () => {
  await openRecap();

  fireEvent(screen.getByTestId('pager'), 'pageChange', 2);

  expect(
    screen.getByRole('img', {
      name: '2026 · Top place, Nothing beat Basilico, #2 of 4 in your ranking, Worth 4 visits',
    }),
  ).toBeOnTheScreen();
});

it('returns to the first card when another year is picked', async () => {
  const { user } = await openRecap();
  await pressButton(user, 'Next card');

  await pressButton(user, 'Year: 2026');
  await user.press(await screen.findByRole('radio', { name: '2027' }));

  expect(
    await screen.findByRole('img', { name: 'Card 1 of 4: Total visits' }),
  ).toBeOnTheScreen();
});

it('shows a message when the image cannot be written', async () => {
  const { services, user } = await openRecap();
  jest
    .spyOn(services.mediaProcessor, 'captureView')
    .mockRejectedValue(new Error('The disk is full.'));

  await pressButton(user, 'Share');

  expect(
    await screen.findByText('Couldn’t make the image. Try again.'),
  ).toBeOnTheScreen();
});
