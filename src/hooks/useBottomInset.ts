import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that covers the bottom of the screen: the tab bar on a tab root, else the safe-area inset. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(TabBarLayoutContext)?.height ?? insets.bottom;
}
