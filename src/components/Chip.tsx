import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from '../theme/tokens';
import { Emoji } from './Emoji';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` and `radio` announce `isSelected` as the checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  /** Adds a chevron, for a chip that opens a sheet. */
  isDropdown?: boolean;
  /** Replaces the border with a shadow, for a chip over the map. */
  isFloating?: boolean;
  emoji?: string;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  isDropdown = false,
  isFloating = false,
  emoji,
  icon,
  trailingIcon = isDropdown ? faChevronDown : undefined,
  isDisabled,
  'aria-label': accessibleLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const unselectedStyle = isFloating
    ? { backgroundColor: colors.card, borderColor: colors.card }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : unselectedStyle,
          isFloating && styles.floating,
        ]}
      >
        {emoji ? <Emoji emoji={emoji} size={14} /> : null}
        {icon && <InlineIcon icon={icon} size={12} color={foreground} />}
        <Text
          variant="caption"
          weight="semibold"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <InlineIcon icon={trailingIcon} size={11} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 280, justifyContent: 'center', paddingVertical: 5 },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  floating: { paddingHorizontal: 10, boxShadow: SHADOWS.control },
  label: { flexShrink: 1 },
});
