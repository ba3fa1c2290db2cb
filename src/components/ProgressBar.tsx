import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { DURATIONS_MS, RADII } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. Without it, the bar is decorative. */
  label?: string;
  height?: number;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  height = 8,
  color = 'primary',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = useAnimatedNumber(fraction * 100, 0, DURATIONS_MS.slow);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { height, backgroundColor: colors.track }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADII.pill },
  fill: { height: '100%', borderRadius: RADII.pill },
});
