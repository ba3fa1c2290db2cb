import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** The narrowest window in which the controls keep to one line each at the default text size. */
const MIN_CONTROLS_WIDTH = 255;

/** The largest text scale for controls over the map. They cannot scroll, and must leave the map visible. */
export function useControlFontScale(): number {
  const { width } = useWindowDimensions();
  return Math.min(MAX_FONT_SCALE, width / MIN_CONTROLS_WIDTH);
}
