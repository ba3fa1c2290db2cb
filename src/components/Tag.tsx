import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  /** `pill` is the smaller, bolder form for a status. */
  shape?: 'rounded' | 'pill';
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  shape = 'rounded',
}: TagProps) {
  const { colors } = useTheme();
  const { foreground, fill } = TONES[tone];
  const isPill = shape === 'pill';
  return (
    <View
      style={[
        styles.tag,
        isPill && styles.pill,
        { backgroundColor: colors[fill] },
      ]}
    >
      {icon && (
        <InlineIcon icon={icon} size={isPill ? 10 : 12} color={foreground} />
      )}
      <Text
        variant={isPill ? 'footnote' : 'caption'}
        weight={isPill ? 'semibold' : 'medium'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
  },
  pill: { paddingVertical: 3, paddingHorizontal: 9, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
