import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/tokens';

/** A shared value that eases from `initialValue` to each `targetValue`, or jumps to it under Reduce Motion. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue = 0,
  durationMs: number = DURATIONS_MS.normal,
): SharedValue<number> {
  const animatedValue = useSharedValue(initialValue);
  useEffect(() => {
    animatedValue.set(
      withTiming(targetValue, {
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedValue, durationMs, targetValue]);
  return animatedValue;
}
