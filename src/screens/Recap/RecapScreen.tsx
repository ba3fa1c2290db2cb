import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { YearChip } from '../../components/YearChip';
import type { RootScreenProps } from '../../navigation/types';
import type { Diary } from '../../store/diary';
import { getRecap, getVisitYears } from '../../store/queries/stats';
import { useVisitQuery } from '../../store/useVisitQuery';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { RecapHeader } from './RecapHeader';
import { RecapViewer } from './RecapViewer';

export function RecapScreen({ navigation, route }: RootScreenProps<'Recap'>) {
  const { t } = useTranslation();
  const { year } = route.params;
  const isFocused = useIsFocused();
  const query = useCallback(
    async (diary: Diary) => ({
      visitYears: await getVisitYears(diary),
      recap: await getRecap(diary, year),
    }),
    [year],
  );
  const result = useVisitQuery(query, isFocused);
  const data = result.status === 'success' ? result.data : null;

  const yearChip = data && data.visitYears.length > 0 && (
    <YearChip
      years={data.visitYears}
      year={year}
      onChange={pickedYear => navigation.setParams({ year: pickedYear })}
    />
  );

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {data && data.recap.cards.length > 0 ? (
        <RecapViewer
          key={`${data.recap.year}/${data.recap.cards.length}`}
          recap={data.recap}
          yearChip={yearChip}
        />
      ) : (
        <Screen header={<RecapHeader>{yearChip}</RecapHeader>}>
          {result.status === 'loading' && <LoadingState />}
          {result.status === 'error' && <ErrorState onRetry={result.retry} />}
          {data && (
            <EmptyState
              title={t('recap.empty.title', { year: data.recap.year })}
              message={t('recap.empty.message')}
            />
          )}
        </Screen>
      )}
    </ThemeProvider>
  );
}
