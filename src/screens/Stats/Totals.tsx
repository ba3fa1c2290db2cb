import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Stats } from '../../domain/stats';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { MetricTile } from './MetricTile';

/** Four tiles need this window width at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 320;

/** Counts with more digits need a wider tile. */
const MAX_SINGLE_ROW_COUNT = 999;

/** Keeps "Best month" on one line. */
const MIN_MONTH_TILE_WIDTH = 78;

interface TotalsProps {
  stats: Stats;
}

export function Totals({ stats }: TotalsProps) {
  const { t } = useTranslation();
  const { formatCount, formatMonthHeading, formatShortMonthName } =
    useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const month = stats.bestMonth?.month;
  const isSingleRow =
    width >= MIN_SINGLE_ROW_WIDTH * fontScale &&
    stats.visitCount <= MAX_SINGLE_ROW_COUNT;
  const tileStyle = isSingleRow ? styles.quarter : styles.half;
  return (
    <View style={styles.tiles}>
      <MetricTile
        name={t('stats.totals.visits', { count: stats.visitCount })}
        value={formatCount(stats.visitCount)}
        style={tileStyle}
      />
      <MetricTile
        name={t('stats.totals.places', { count: stats.placeCount })}
        value={formatCount(stats.placeCount)}
        style={tileStyle}
      />
      <MetricTile
        name={t('stats.totals.areas', { count: stats.areas.length })}
        value={formatCount(stats.areas.length)}
        style={tileStyle}
      />
      <MetricTile
        name={t('stats.totals.bestMonth')}
        value={month ? formatShortMonthName(month) : t('stats.totals.noValue')}
        spokenValue={
          month ? formatMonthHeading(month) : t('stats.totals.noValueLabel')
        }
        style={[tileStyle, { minWidth: MIN_MONTH_TILE_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  quarter: { flexBasis: '20%' },
  half: { flexBasis: '40%' },
});
