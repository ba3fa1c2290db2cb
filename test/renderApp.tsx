import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { fakeViews } from './fakeViews';
import type { NodeServices } from './nodeServices';
import { seedReturningUser } from './seed';
import type { TestDiary } from './testDiary';

/** Mounts the whole app as a launch does, and returns the simulated user. */
export async function launchApp(services: NodeServices) {
  render(<App services={{ ...services, views: fakeViews }} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

/**
 * Launches the app, past onboarding, on what was seeded into `diary`. The app opens the
 * database anew, so read its writes with `loadStoredData` or a query, not from `diary.store`.
 */
export async function renderApp(diary: TestDiary) {
  await seedReturningUser(diary);
  return launchApp(diary.services);
}

export type User = Awaited<ReturnType<typeof launchApp>>;

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('tab', { name }));
}
