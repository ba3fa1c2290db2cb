import { useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useTheme } from '../theme/ThemeProvider';
import { GUTTER, SPACING } from '../theme/tokens';
import { KeyboardInsetView } from './KeyboardInsetView';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` puts the children in a scroll view with gutters and bottom
   * padding. `fixed` gives them the remaining space without padding, for a map
   * or a list that pads itself with `useBottomInset`.
   */
  layout?: 'scroll' | 'fixed';
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  isFullBleed = false,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const defaultScrollRef = useRef<ScrollView>(null);
  const activeScrollRef = scrollRef ?? defaultScrollRef;
  const handleScroll = useFocusedInputScroll(activeScrollRef);

  return (
    <KeyboardInsetView
      // The keyboard covers the footer's bottom inset.
      bottomOffset={footer ? bottomInset : 0}
      style={[
        styles.fill,
        { backgroundColor: colors.background },
        !isFullBleed && { paddingTop: insets.top },
      ]}
    >
      {header}
      {layout === 'scroll' ? (
        <ScrollView
          ref={activeScrollRef}
          // A keyboard can then scroll content that has no control.
          tabIndex={0}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              borderTopColor: colors.divider,
              paddingBottom: SPACING.md + bottomInset,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: GUTTER,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
  },
});
