import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';

export const CELL_SIZE = 14;
export const CELL_GAP = 3;

/** The distance between the origins of neighbouring cells. */
export const CELL_PITCH = CELL_SIZE + CELL_GAP;

/** Indexed by visit count. Higher counts are opaque. */
const OPACITIES = [1, 0.5, 0.75];

interface HeatmapCellProps {
  visitCount: number;
  style?: StyleProp<ViewStyle>;
}

export function HeatmapCell({ visitCount, style }: HeatmapCellProps) {
  const { colors } = useTheme();
  const backgroundColor = visitCount > 0 ? colors.been : colors.track;
  const opacity = OPACITIES[visitCount];
  return <View style={[styles.cell, { backgroundColor, opacity }, style]} />;
}

const styles = StyleSheet.create({
  cell: { width: CELL_SIZE, height: CELL_SIZE, borderRadius: 4 },
});
