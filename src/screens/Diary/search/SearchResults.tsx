import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SectionHeader } from '../../../components/SectionHeader';
import { VisitRow } from '../../../components/VisitRow';
import { searchPlaces } from '../../../domain/searchPlaces';
import { getVisitExcerpt } from '../../../domain/visitExcerpt';
import { useDiaryState } from '../../../store/DiaryContext';
import { getAllPlaces } from '../../../store/selectors';
import { SPACING } from '../../../theme/tokens';
import { CardSegment } from '../CardSegment';
import { CenteredContent } from '../CenteredContent';
import { DiaryList } from '../DiaryList';
import { useOpenPlace } from '../useOpenPlace';
import { useVisitFeed } from '../useVisitFeed';
import { PlaceResultRow } from './PlaceResultRow';
import {
  createPlaceItems,
  createVisitItems,
  type SearchItem,
} from './searchItems';

interface SearchResultsProps {
  query: string;
}

export function SearchResults({ query }: SearchResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPlace, openVisitPlace } = useOpenPlace();
  const allPlaces = useDiaryState(getAllPlaces);
  const places = useMemo(
    () => searchPlaces(allPlaces, query),
    [allPlaces, query],
  );
  const { loaded, hasFailed, loadMore, retry } = useVisitFeed(query);
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const isExpanded = expandedQuery === query;
  const items = useMemo(
    () => [
      ...createPlaceItems(places, isExpanded),
      ...createVisitItems(loaded?.visits ?? []),
    ],
    [isExpanded, loaded, places],
  );

  const listRef = useRef<FlashListRef<SearchItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (loaded && items.length === 0 && !hasFailed) {
    return (
      <CenteredContent>
        <EmptyState
          illustration={null}
          title={t('diary.search.noResultsTitle')}
          message={t('diary.search.noResultsMessage')}
          action={{
            label: t('common.addPlace'),
            icon: faPlus,
            onPress: () => navigation.navigate('AddPlace', { query }),
          }}
        />
      </CenteredContent>
    );
  }

  function renderItem({ item }: { item: SearchItem }) {
    switch (item.kind) {
      case 'heading':
        return (
          <SectionHeader
            title={t(`diary.search.${item.section}`)}
            style={styles.heading}
          />
        );
      case 'place':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <PlaceResultRow place={item.place} onPress={openPlace} />
          </CardSegment>
        );
      case 'expander':
        return (
          <CardSegment isFirst={false} isLast>
            <Button
              label={t('diary.search.showAllPlaces', { count: places.length })}
              variant="plain"
              isCompact
              onPress={() => setExpandedQuery(query)}
            />
          </CardSegment>
        );
      case 'visit':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <VisitRow
              visit={item.visit}
              detail={getVisitExcerpt(item.visit, loaded?.query ?? query)}
              onPress={openVisitPlace}
            />
          </CardSegment>
        );
    }
  }

  return (
    <DiaryList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={hasFailed ? <ErrorState onRetry={retry} /> : null}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
