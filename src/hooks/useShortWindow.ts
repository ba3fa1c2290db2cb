import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 760;

/** Whether content must be drawn smaller to fit the window at the current text size. */
export function useShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_WINDOW_HEIGHT;
}
