import { useNavigationState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { StoreSnapshotContext, useDiary } from '../store/DiaryContext';

interface TabLayoutProps {
  routeKey: string;
  children: ReactNode;
}

/** While another tab is selected, keeps `children` on the state that they last showed, so that a save does not render them. */
export function TabLayout({ routeKey, children }: TabLayoutProps) {
  const { store } = useDiary();
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.key === routeKey,
  );
  const snapshot = useMemo(
    () => (isSelected ? null : createStore(() => store.getState())),
    [isSelected, store],
  );
  return (
    <StoreSnapshotContext value={snapshot}>{children}</StoreSnapshotContext>
  );
}
