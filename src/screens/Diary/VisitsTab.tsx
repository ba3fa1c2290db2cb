import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { VisitRow } from '../../components/VisitRow';
import { groupByKey } from '../../domain/collections';
import type { Visit } from '../../domain/visit';
import { getVisitMonth } from '../../domain/visitDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useDiaryState } from '../../store/DiaryContext';
import { getVisitCountsByMonth } from '../../store/queries/counts';
import { useVisitQuery } from '../../store/useVisitQuery';
import { GUTTER, SPACING } from '../../theme/tokens';
import { CardSegment } from './CardSegment';
import { DiaryList } from './DiaryList';
import { EmptyTab } from './EmptyTab';
import { useOpenPlace } from './useOpenPlace';
import { useVisitFeed } from './useVisitFeed';

type Item = { key: string } & (
  | { kind: 'month'; month: string }
  | { kind: 'visit'; visit: Visit; isFirst: boolean; isLast: boolean }
);

function createItems(visits: readonly Visit[]): Item[] {
  const visitsByMonth = groupByKey(visits, visit => getVisitMonth(visit.date));
  return [...visitsByMonth].flatMap(([month, monthVisits]): Item[] => [
    { kind: 'month', key: month, month },
    ...monthVisits.map((visit, index): Item => ({
      kind: 'visit',
      key: visit.id,
      visit,
      isFirst: index === 0,
      isLast: index === monthVisits.length - 1,
    })),
  ]);
}

export function VisitsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonthHeading } = useFormatters();
  const { openVisitPlace } = useOpenPlace();
  const hasPlaces = useDiaryState(state => state.places.size > 0);
  const { loaded, hasFailed, loadMore, retry } = useVisitFeed('');
  const visitCounts = useVisitQuery(getVisitCountsByMonth);
  const items = useMemo(() => createItems(loaded?.visits ?? []), [loaded]);

  if (!loaded && !hasFailed) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  if (items.length === 0 && !hasFailed) {
    const logVisit = {
      label: t('common.logVisit'),
      icon: faPen,
      onPress: () => navigation.navigate('VisitEditor'),
    };
    return (
      <EmptyTab
        emojis={['🍰', '🍝', '🥂']}
        title={t('diary.visits.emptyTitle')}
        message={t('diary.visits.emptyMessage')}
        action={hasPlaces ? logVisit : undefined}
      />
    );
  }

  function formatVisitCount(month: string) {
    const count =
      visitCounts.status === 'success' && visitCounts.data.get(month);
    return count ? t('common.visitCount', { count }) : undefined;
  }

  return (
    <DiaryList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={hasFailed ? <ErrorState onRetry={retry} /> : null}
      renderItem={({ item }) =>
        item.kind === 'month' ? (
          <SectionHeader
            title={formatMonthHeading(item.month)}
            detail={formatVisitCount(item.month)}
            style={styles.monthHeader}
          />
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <VisitRow visit={item.visit} onPress={openVisitPlace} />
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: GUTTER },
  monthHeader: { paddingTop: 20, paddingBottom: SPACING.sm },
});
