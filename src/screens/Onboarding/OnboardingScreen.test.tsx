import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../../../test/renderApp';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

it('asks for the location only after the three cards', async () => {
  const requestPermission = jest.spyOn(
    diary.services.geolocation,
    'requestPermission',
  );
  const user = await launchApp(diary.services);
  await pressButton(user, 'Next');
  await pressButton(user, 'Next');
  await pressButton(user, 'Get started');
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton(user, 'Continue');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('completes when the location is declined', async () => {
  diary.services.geolocation.setPermissionGranted(false);
  const user = await launchApp(diary.services);

  await pressButton(user, 'Skip');
  await pressButton(user, 'Continue');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  const { settings } = await loadStoredData(diary);
  expect(settings.hasCompletedOnboarding).toBe(true);
});

it('shows a message when completion cannot be saved', async () => {
  const user = await launchApp(diary.services);
  await setWritesFailing(diary, true);

  await pressButton(user, 'Skip');
  await pressButton(user, 'Continue');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});
