import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import {
  StoreViewContext,
  useDiary,
  type StoreView,
} from '../store/DiaryContext';

type TabNavigation = Pick<
  NavigationProp<ParamListBase>,
  'addListener' | 'getState'
>;

export interface TabLayoutProps {
  route: { key: string };
  navigation: TabNavigation;
  children: ReactNode;
}

/** Follows `store` while the tab `routeKey` is selected, and otherwise repeats the last state that it returned. */
function createTabStore(
  store: StoreView,
  navigation: TabNavigation,
  routeKey: string,
): StoreView {
  let shownState = store.getState();
  return {
    getInitialState: store.getInitialState,
    getState() {
      const { routes, index } = navigation.getState();
      if (routes[index]?.key === routeKey) {
        shownState = store.getState();
      }
      return shownState;
    },
    subscribe(listener) {
      const subscriptions = [
        store.subscribe(listener),
        navigation.addListener('focus', () =>
          listener(store.getState(), shownState),
        ),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** Keeps a save from rendering `children` while another tab is selected. */
export function TabLayout({ route, navigation, children }: TabLayoutProps) {
  const { store } = useDiary();
  const tabStore = useMemo(
    () => createTabStore(store, navigation, route.key),
    [navigation, route.key, store],
  );
  return <StoreViewContext value={tabStore}>{children}</StoreViewContext>;
}
