import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/tokens';

interface RevealProps {
  delayMs?: number;
  initialScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and scales its children in on mount, or shows them at once under Reduce Motion. */
export function Reveal({
  delayMs = 0,
  initialScale = 0.96,
  style,
  children,
}: RevealProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        delayMs,
        withTiming(1, {
          duration: DURATIONS_MS.slow,
          easing: Easing.out(Easing.back(1.6)),
        }),
      ),
    );
  }, [delayMs, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
