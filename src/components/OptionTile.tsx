import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn before the label, such as an emoji or a count. */
  children: ReactNode;
}

/** A bordered tile that takes the accent colour when selected. */
export function OptionTile({
  label,
  role,
  isSelected,
  onPress,
  'aria-label': accessibleLabel = label,
  style,
  children,
}: OptionTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibleLabel}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors.card, borderColor: colors.border },
        isSelected && {
          backgroundColor: colors.primaryTint,
          borderColor: colors.primary,
          boxShadow: `inset 0 0 0 1px ${colors.primary}`,
        },
        style,
      ]}
    >
      {children}
      <Text
        variant="footnote"
        weight="semibold"
        color={isSelected ? 'primary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.7}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
});
