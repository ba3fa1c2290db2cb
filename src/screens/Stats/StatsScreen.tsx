import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SettingsButton } from '../../components/SettingsButton';
import { YearChip } from '../../components/YearChip';
import type { Diary } from '../../store/diary';
import { useDiaryState } from '../../store/DiaryContext';
import { getStats, getVisitYears } from '../../store/queries/stats';
import { useVisitQuery } from '../../store/useVisitQuery';
import { StatsContent } from './StatsContent';
import { StatsSkeleton } from './StatsSkeleton';

function useStatsQuery(selectedYear: number | null) {
  const places = useDiaryState(state => state.places);
  const people = useDiaryState(state => state.people);
  const query = useCallback(
    async (diary: Diary) => {
      const visitYears = await getVisitYears(diary);
      // A selected year that no longer has a visit falls back to all time.
      const year = visitYears.find(value => value === selectedYear) ?? null;
      const stats = await getStats(diary, year, { places, people });
      return { visitYears, stats };
    },
    [people, places, selectedYear],
  );
  return useVisitQuery(query, useIsFocused());
}

export function StatsScreen() {
  const { t } = useTranslation();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const result = useStatsQuery(selectedYear);
  const data = result.status === 'success' ? result.data : null;

  return (
    <Screen
      header={
        <PageHeader title={t('common.tabs.stats')}>
          {data && data.visitYears.length > 0 && (
            <YearChip
              years={[null, ...data.visitYears]}
              year={data.stats.year}
              onChange={setSelectedYear}
            />
          )}
          <SettingsButton />
        </PageHeader>
      }
    >
      {result.status === 'loading' && <StatsSkeleton />}
      {result.status === 'error' && <ErrorState onRetry={result.retry} />}
      {data && <StatsContent {...data} />}
    </Screen>
  );
}
