import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SHADOWS } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { fill: 'surface', foreground: 'text' },
  tinted: { fill: 'primaryTint', foreground: 'primary' },
  floating: { fill: 'card', foreground: 'text' },
  plain: { fill: null, foreground: 'text' },
} as const;

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Overrides the icon colour of `variant`. */
  color?: ColorName;
  /** The visible size. The touch target is never smaller than 44 dp. */
  size?: number;
  shape?: 'circle' | 'square';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  color,
  size = 38,
  shape = 'circle',
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, foreground } = VARIANTS[variant];
  const borderRadius = shape === 'circle' ? RADII.pill : RADII.md;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.centered, style]}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, borderRadius },
          fill && { backgroundColor: colors[fill] },
          variant === 'floating' && styles.floating,
        ]}
      >
        <Icon
          icon={icon}
          size={Math.round(size * 0.44)}
          color={color ?? foreground}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  floating: { boxShadow: SHADOWS.floating },
});
