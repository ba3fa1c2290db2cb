import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLargeText } from '../../hooks/useLargeText';
import { useTheme } from '../../theme/ThemeProvider';
import {
  CONTROL_HEIGHT,
  GUTTER,
  PAGE_HEADER_HEIGHT,
  RADII,
  SHADOWS,
  SPACING,
} from '../../theme/tokens';
import type { ButtonAction } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const VARIANTS = {
  success: { icon: faCircleCheck, fill: 'inverse', foreground: 'onInverse' },
  info: { icon: faCircleInfo, fill: 'inverse', foreground: 'onInverse' },
  error: { icon: faCircleExclamation, fill: 'error', foreground: 'onPrimary' },
} as const;

export interface ToastOptions {
  tone?: keyof typeof VARIANTS;
  action?: ButtonAction;
}

interface ToastProps extends ToastOptions {
  message: string;
  onClose: () => void;
}

/** Appears below the header, clear of the header's controls, the keyboard and a footer. */
export function Toast({
  message,
  tone = 'success',
  action,
  onClose,
}: ToastProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, fill, foreground } = VARIANTS[tone];
  const offset = useAnimatedNumber(0, -SPACING.md);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const isStacked = useLargeText() && action !== undefined;
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.passive,
        { top: insets.top + PAGE_HEADER_HEIGHT + SPACING.sm },
      ]}
    >
      <Animated.View
        style={[
          styles.toast,
          isStacked && styles.stacked,
          { backgroundColor: colors[fill] },
          slideStyle,
        ]}
      >
        {!isStacked && <Icon icon={icon} size={18} color={foreground} />}
        <Text
          role="alert"
          variant="callout"
          weight="medium"
          color={foreground}
          // The screen reader announces the whole message.
          numberOfLines={action ? 3 : undefined}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color={foreground}
            weight="bold"
            align="end"
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.lg,
    boxShadow: SHADOWS.overlay,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-end',
    gap: 0,
    paddingBottom: SPACING.sm,
  },
  message: { flexShrink: 1, marginVertical: SPACING.md },
});
