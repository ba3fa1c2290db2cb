import type { ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GUTTER, SPACING } from '../theme/tokens';

interface ChipRowProps {
  /** `scroll` is one line with its own gutters; `wrap` has no padding. */
  layout?: 'scroll' | 'wrap';
  style?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipRow({
  layout = 'scroll',
  style,
  scrollRef,
  children,
}: ChipRowProps) {
  if (layout === 'wrap') {
    return <View style={[styles.wrap, style]}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
