import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

interface MetricTileProps {
  name: string;
  value: string;
  /** What screen readers say instead of `value`. */
  spokenValue?: string;
  style?: StyleProp<ViewStyle>;
}

export function MetricTile({
  name,
  value,
  spokenValue = value,
  style,
}: MetricTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={t('stats.figureLabel', { name, value: spokenValue })}
      style={[styles.tile, { backgroundColor: colors.surface }, style]}
    >
      <Text variant="title" align="center" isTabular>
        {value}
      </Text>
      <Text variant="footnote" color="muted" align="center">
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
  },
});
