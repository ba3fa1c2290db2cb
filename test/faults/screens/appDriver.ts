import { CommonActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import type { RootStackParamList } from '../../../src/navigation/types';
import { pressButton } from '../../renderApp';
import { renderNavigator } from '../../renderNavigator';
import type { TestDiary } from '../../testDiary';
import { openLinkedDiary } from '../linkedDiary';

export type AppDriver = Awaited<ReturnType<typeof renderLinkedDiary>>;

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the navigator on the linked diary, offline so that no area lookup writes in the background. */
export async function renderLinkedDiary() {
  const { diary, ids } = await openLinkedDiary();
  diary.store.setState({ isOnline: false });
  const { user, navigation } = await renderNavigator(diary);
  return {
    diary,
    ids,
    user,
    /** The root stack, from the bottom up. */
    getRouteNames: () =>
      navigation.getRootState()?.routes.map(route => route.name),
    /** Makes writes wait, as a slow one does. Resolves to a function that lets them finish. */
    async holdDatabaseLock() {
      const release = await new Promise<() => void>(onLocked => {
        void diary.database.runExclusive(() => new Promise<void>(onLocked));
      });
      return async () => {
        release();
        await advanceTime(0);
      };
    },
    seed: <Value>(change: (seeded: TestDiary) => Value | Promise<Value>) =>
      act(async () => await change(diary)),
    async navigate<Route extends keyof RootStackParamList>(
      route: Route,
      params?: RootStackParamList[Route],
    ) {
      await act(async () => {
        navigation.dispatch(CommonActions.navigate(route, params));
        await jest.advanceTimersByTimeAsync(0);
      });
      await advanceTime(0);
    },
    async press(...labels: (string | RegExp)[]) {
      for (const label of labels) {
        await pressButton(user, label);
      }
    },
    async paste(label: string, text: string) {
      await user.paste(await screen.findByLabelText(label), text);
    },
  };
}
