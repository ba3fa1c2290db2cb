import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';

export const CELL_GAP = 3;

/** Indexed by visit count. */
const LEVELS = [
  { color: 'track', opacity: 1 },
  { color: 'beenPin', opacity: 0.6 },
  { color: 'beenPin', opacity: 0.85 },
] as const;
const HIGHEST_LEVEL = { color: 'been', opacity: 1 } as const;

interface HeatmapCellProps {
  visitCount: number;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function HeatmapCell({ visitCount, size, style }: HeatmapCellProps) {
  const { colors } = useTheme();
  const { color, opacity } = LEVELS[visitCount] ?? HIGHEST_LEVEL;
  const backgroundColor = colors[color];
  return (
    <View
      style={[
        styles.cell,
        { width: size, height: size, backgroundColor, opacity },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: 3 },
});
