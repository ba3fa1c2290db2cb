import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import type { FontWeight } from '../theme/typography';
import type { ButtonAction } from './Button';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
  weight?: FontWeight;
  /** The side that a label narrower than the touch target keeps to. */
  align?: 'start' | 'end';
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

/** A link-like button without padding, so that its label aligns with the text around it. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  weight = 'medium',
  align = 'start',
  isDisabled,
  'aria-label': accessibleLabel = label,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, align === 'end' && styles.end]}
    >
      {icon && <InlineIcon icon={icon} size={15} color={color} />}
      <Text
        variant="callout"
        color={color}
        weight={weight}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  end: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
