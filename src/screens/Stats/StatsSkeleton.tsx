import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

const TILE_COUNT = 4;

/** The outline of the recap banner, the totals and the first card. */
export function StatsSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surface };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      <View style={[styles.banner, fill]} />
      <View style={styles.tiles}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} style={[styles.tile, fill]} />
        ))}
      </View>
      <View style={[styles.card, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  banner: { height: 74, borderRadius: RADII.lg },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, height: 70, borderRadius: RADII.md },
  card: { height: 264, borderRadius: RADII.md },
});
