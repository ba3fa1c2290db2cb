import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { RootStackParamList } from './types';

export type RouteName = keyof RootStackParamList;

/** Whether the root stack holds any of `names`. False until the navigator is ready. */
export function useIsRouteOpen(names: readonly RouteName[]): boolean {
  const container = useContext(NavigationContainerRefContext);
  if (!container) {
    throw new Error('useIsRouteOpen was called outside NavigationContainer.');
  }
  const subscribe = useCallback(
    (onChange: () => void) => container.addListener('state', onChange),
    [container],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = container.isReady() ? container.getRootState() : undefined;
    return names.some(name => state?.routes.some(route => route.name === name));
  });
}
