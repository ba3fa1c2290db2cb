import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import type { Spending } from '../../domain/stats';
import { useFormatters } from '../../hooks/useFormatters';
import type { Diary } from '../../store/diary';
import { useDiaryState } from '../../store/DiaryContext';
import { getSpending } from '../../store/queries/stats';
import { useVisitQuery } from '../../store/useVisitQuery';
import { SPACING } from '../../theme/tokens';
import { BarRow } from './BarRow';
import { ExpandableCard } from './ExpandableCard';
import { MetricTile } from './MetricTile';

function SpendingChart({ spending }: { spending: Spending }) {
  const { t } = useTranslation();
  const { formatAmount, formatMonthHeading } = useFormatters();
  const { currency, months, averageSpent, excludedVisitCount } = spending;
  // The minimum keeps the divisor positive when every amount is 0.
  const maxSpent = Math.max(1, ...months.map(entry => entry.spent));
  return (
    <ExpandableCard
      title={t('stats.spending.title')}
      detail={currency}
      emptyMessage={t('stats.spending.empty', { currency })}
      entries={months}
      getKey={entry => entry.month}
      renderEntry={({ month, spent }) => (
        <BarRow
          name={formatMonthHeading(month)}
          value={formatAmount(spent, currency)}
          fraction={spent / maxSpent}
          color="pro"
          isStacked
        />
      )}
    >
      {averageSpent !== null && (
        <View style={styles.tiles}>
          <MetricTile
            name={t('stats.spending.total')}
            value={formatAmount(spending.totalSpent, currency)}
            style={styles.tile}
          />
          <MetricTile
            name={t('stats.spending.average')}
            value={formatAmount(averageSpent, currency)}
            style={styles.tile}
          />
        </View>
      )}
      {excludedVisitCount > 0 && (
        <Text variant="caption" color="muted">
          {t('stats.spending.excluded', { count: excludedVisitCount })}
        </Text>
      )}
    </ExpandableCard>
  );
}

interface SpendingCardProps {
  /** Null means all time. */
  year: number | null;
}

export function SpendingCard({ year }: SpendingCardProps) {
  const currency = useDiaryState(state => state.settings.currency);
  const query = useCallback(
    (diary: Diary) => getSpending(diary, year, currency),
    [currency, year],
  );
  const result = useVisitQuery(query, useIsFocused());
  if (result.status === 'success') {
    return <SpendingChart spending={result.data} />;
  }
  return (
    <Card>
      {result.status === 'error' ? (
        <ErrorState onRetry={result.retry} />
      ) : (
        <SkeletonRows />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: '48%' },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
