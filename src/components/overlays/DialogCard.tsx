import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLargeText } from '../../hooks/useLargeText';
import { useNarrowWindow } from '../../hooks/useNarrowWindow';
import { useTheme } from '../../theme/ThemeProvider';
import { GUTTER, RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { MAX_OVERLAY_TITLE_SCALE } from '../../theme/typography';
import { Button, type ButtonAction, type ButtonVariant } from '../Button';
import { Text } from '../Text';

/** A longer label does not fit half of a dialog on a 320 dp screen. */
const MAX_INLINE_LABEL_LENGTH = 10;

interface DialogAction extends ButtonAction {
  variant?: ButtonVariant;
  isBusy?: boolean;
}

export interface DialogCardProps {
  title: string;
  message?: string;
  /** In order of importance: the first is at the top, or on the right of a pair. */
  actions?: readonly DialogAction[];
  children?: ReactNode;
}

export function DialogCard({
  title,
  message,
  actions = [],
  children,
}: DialogCardProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const isCompact = useNarrowWindow() || isLargeText;
  const scale = useAnimatedNumber(1, 0.94);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const isInline =
    !isLargeText &&
    actions.length === 2 &&
    actions.every(action => action.label.length <= MAX_INLINE_LABEL_LENGTH);
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.container,
        isCompact && styles.compactContainer,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.card, { backgroundColor: colors.card }, scaleStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            isCompact && styles.compactContent,
          ]}
        >
          <View style={styles.text}>
            <Text
              role="heading"
              variant="section"
              maxFontSizeMultiplier={MAX_OVERLAY_TITLE_SCALE}
            >
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="muted">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
          {actions.length > 0 && (
            <View style={[styles.actions, isInline && styles.inlineActions]}>
              {actions.map((action, index) => (
                <Button
                  key={index}
                  {...action}
                  style={isInline && styles.inlineAction}
                />
              ))}
            </View>
          )}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'box-none',
  },
  compactContainer: { paddingHorizontal: GUTTER },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: RADII.lg,
    boxShadow: SHADOWS.overlay,
  },
  content: { gap: 20, padding: SPACING.xl },
  compactContent: { gap: SPACING.lg, padding: 20 },
  text: { gap: SPACING.sm },
  actions: { gap: SPACING.sm },
  inlineActions: { flexDirection: 'row-reverse', gap: SPACING.md },
  inlineAction: { flex: 1 },
});
