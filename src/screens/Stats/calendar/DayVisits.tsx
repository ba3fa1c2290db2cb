import { Fragment, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { ErrorState } from '../../../components/ErrorState';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { VisitRow } from '../../../components/VisitRow';
import type { Visit } from '../../../domain/visit';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Diary } from '../../../store/diary';
import { getDayVisits } from '../../../store/queries/visits';
import { useVisitQuery } from '../../../store/useVisitQuery';
import { SPACING } from '../../../theme/tokens';

interface DayVisitsProps {
  /** `YYYY-MM-DD`. */
  day: string;
  onVisitPress: (visit: Visit) => void;
}

export function DayVisits({ day, onVisitPress }: DayVisitsProps) {
  const { formatLongDate } = useFormatters();
  const result = useVisitQuery(
    useCallback((diary: Diary) => getDayVisits(diary, day), [day]),
  );
  return (
    <View style={styles.container}>
      <SectionHeader
        title={formatLongDate(day)}
        size="small"
        style={styles.header}
      />
      {result.status === 'loading' && <SkeletonRows rowCount={1} />}
      {result.status === 'error' && <ErrorState onRetry={result.retry} />}
      {result.status === 'success' &&
        result.data.map(visit => (
          <Fragment key={visit.id}>
            <Divider />
            <VisitRow visit={visit} onPress={onVisitPress} />
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two visits keeps the calendar still while the user steps through its days.
  container: { minHeight: 196 },
  header: { paddingBottom: SPACING.sm },
});
