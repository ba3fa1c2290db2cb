import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from '../services/views';

export function Pager({ ref, style, children, onPageChange }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(
    ref,
    () => ({
      setPage: pageIndex =>
        isMotionReduced
          ? pagerRef.current?.setPageWithoutAnimation(pageIndex)
          : pagerRef.current?.setPage(pageIndex),
    }),
    [isMotionReduced],
  );

  // The library overwrites the `style` prop of each direct child, so each page gets a wrapper.
  return (
    <PagerView
      ref={pagerRef}
      style={style}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {children.map(page => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}
