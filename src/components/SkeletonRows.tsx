import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';

interface SkeletonRowsProps {
  rowCount?: number;
}

/** The outline of a list that is loading. */
export function SkeletonRows({ rowCount = 3 }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.track };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.thumbnail, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  thumbnail: { width: 48, height: 48, borderRadius: RADII.md },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '70%', height: 12, borderRadius: RADII.pill },
  shortLine: { width: '45%' },
});
