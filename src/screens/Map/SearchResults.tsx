import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { RecyclingList } from '../../components/RecyclingList';
import { SectionHeader } from '../../components/SectionHeader';
import type { Place } from '../../domain/place';
import { searchPlaces } from '../../domain/searchPlaces';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { GUTTER, SPACING } from '../../theme/tokens';
import { PlaceResultRow } from './PlaceResultRow';

const RECENT_PLACE_COUNT = 20;

interface SearchResultsProps {
  /** Trimmed. An empty query lists the most recently added places. */
  query: string;
  onSelect: (place: Place) => void;
  onAddPlace: () => void;
}

export function SearchResults({
  query,
  onSelect,
  onAddPlace,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const places = useDiaryState(getAllPlaces);
  const hasQuery = query !== '';
  const results = useMemo(
    () =>
      query === ''
        ? places.slice(-RECENT_PLACE_COUNT).reverse()
        : searchPlaces(places, query),
    [places, query],
  );
  const emptyText = hasQuery
    ? {
        title: t('map.search.noResultsTitle'),
        message: t('map.search.noResultsMessage', { query }),
      }
    : {
        title: t('map.search.emptyTitle'),
        message: t('map.search.emptyMessage'),
      };

  return (
    <RecyclingList
      data={results}
      keyExtractor={place => place.id}
      renderItem={({ item }) => (
        <PlaceResultRow place={item} onPress={onSelect} />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        !hasQuery && results.length > 0 ? (
          <SectionHeader title={t('map.search.recent')} size="small" />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          {...emptyText}
          // Without an illustration, the action stays above the keyboard.
          illustration={null}
          action={{
            label: t(hasQuery ? 'map.search.addQuery' : 'common.addPlace'),
            icon: faPlus,
            onPress: onAddPlace,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.md, paddingHorizontal: GUTTER },
});
