import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Text } from './Text';

const MAX_SCALE = 1.4;

interface ScoreBadgeProps {
  /** From 0 to 10. */
  score: number;
  /** The diameter at the default text size. */
  size?: number;
}

export function ScoreBadge({ score, size = 40 }: ScoreBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatScore } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const diameter = size * Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const scoreText = formatScore(score);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score', { score: scoreText })}
      style={[
        styles.badge,
        { width: diameter, height: diameter, backgroundColor: colors.beenTint },
      ]}
    >
      <Text
        weight="bold"
        color="been"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: diameter * 0.35, lineHeight: diameter * 0.5 }}
      >
        {scoreText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
