import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';
import {
  DURATIONS_MS,
  GUTTER,
  RADII,
  SHADOWS,
  SPACING,
} from '../../theme/tokens';
import { MAX_OVERLAY_TITLE_SCALE } from '../../theme/typography';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** A drag further or faster than these closes the sheet. */
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** The distance from the edge of the close button's touch target to its circle. */
const CLOSE_BUTTON_INSET = 6;

export interface SheetPanelProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** `scroll` adds a scroll view with gutters; `fixed` is for content that has its own list. */
  layout?: 'scroll' | 'fixed';
  /** Takes all the available height, so that the sheet keeps its size while its content changes. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  title,
  message,
  onClose,
  layout = 'scroll',
  isFullHeight = false,
  footer,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useAnimatedNumber(0, height / 2, DURATIONS_MS.slow);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  useAnnouncement(title);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0, { duration: DURATIONS_MS.fast }));
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        onClose();
      }
    });

  return (
    <View style={[styles.container, { marginTop: insets.top + SPACING.sm }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom + SPACING.sm,
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <View style={styles.titleRow}>
              <Text
                role="heading"
                variant="section"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_OVERLAY_TITLE_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon={faXmark}
                label={t('common.close')}
                size={32}
                color="muted"
                onPress={onClose}
              />
            </View>
            {message ? (
              <Text variant="subhead" color="muted" style={styles.message}>
                {message}
              </Text>
            ) : null}
          </View>
        </GestureDetector>
        {layout === 'scroll' ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.divider }]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    boxShadow: SHADOWS.overlay,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingLeft: GUTTER, paddingRight: GUTTER - CLOSE_BUTTON_INSET },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, marginVertical: SPACING.sm },
  message: { paddingRight: CLOSE_BUTTON_INSET, paddingBottom: SPACING.md },
  scrollContent: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
  },
});
