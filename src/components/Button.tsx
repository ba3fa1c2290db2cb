import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SHADOWS,
  SPACING,
} from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  tinted: { fill: 'primaryTint', foreground: 'primary' },
  neutral: { fill: 'surface', foreground: 'text' },
  plain: { fill: null, foreground: 'primary' },
  floating: { fill: 'card', foreground: 'primary' },
  inverse: { fill: 'text', foreground: 'background' },
  destructive: { fill: 'error', foreground: 'onPrimary' },
  destructiveTinted: { fill: 'errorTint', foreground: 'error' },
} as const satisfies Record<
  string,
  { fill: ColorName | null; foreground: ColorName }
>;

export type ButtonVariant = keyof typeof VARIANTS;

/** What a parent needs in order to draw a button on its caller's behalf. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconDefinition;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** A smaller button, for use inside a row or a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  // An icon would make a large label wrap.
  const showsIcon = !useLargeText() && !isBusy;
  const { fill, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isBusy) {
          onPress();
        }
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {showsIcon && icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'headline'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  floating: { boxShadow: SHADOWS.floating },
  label: { flexShrink: 1 },
});
