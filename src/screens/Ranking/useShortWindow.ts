import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 760;

/** Whether a question must be drawn smaller to fit the window without scrolling. */
export function useShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
