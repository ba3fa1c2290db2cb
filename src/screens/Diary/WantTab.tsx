import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { PlaceRow } from '../../components/PlaceRow';
import { Text } from '../../components/Text';
import { filterPlaces } from '../../domain/filterPlaces';
import { getDistanceMeters } from '../../domain/geo';
import { sortByDateAdded, sortByDistance } from '../../domain/sortPlaces';
import { useFormatters } from '../../hooks/useFormatters';
import { useLargeText } from '../../hooks/useLargeText';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { GUTTER, SPACING } from '../../theme/tokens';
import { CardSegment } from './CardSegment';
import { DiaryList } from './DiaryList';
import { EmptyTab } from './EmptyTab';
import { LocationBanner } from './LocationBanner';
import { useDistanceOrigin } from './useDistanceOrigin';
import { useOpenPlace } from './useOpenPlace';

const SORT_ORDERS = ['dateAdded', 'distance'] as const;

export type WantSortOrder = (typeof SORT_ORDERS)[number];

interface WantTabProps {
  sortOrder: WantSortOrder;
  onSortOrderChange: (sortOrder: WantSortOrder) => void;
}

export function WantTab({ sortOrder, onSortOrderChange }: WantTabProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { openPlace } = useOpenPlace();
  const isLargeText = useLargeText();
  const allPlaces = useDiaryState(getAllPlaces);
  const isByDistance = sortOrder === 'distance';
  const { origin, error, retry } = useDistanceOrigin(isByDistance);
  const sortOrigin = isByDistance ? origin : null;
  const places = useMemo(() => {
    const wantPlaces = filterPlaces(allPlaces, { statuses: ['want'] });
    return sortOrigin
      ? sortByDistance(wantPlaces, sortOrigin)
      : sortByDateAdded(wantPlaces);
  }, [allPlaces, sortOrigin]);

  if (places.length === 0) {
    return (
      <EmptyTab
        emojis={['🌮', '🔖', '☕']}
        title={t('diary.want.emptyTitle')}
        message={t('diary.want.emptyMessage')}
      />
    );
  }

  return (
    <>
      <View style={styles.sortRow}>
        <ChipRow style={styles.chips}>
          {SORT_ORDERS.map(order => (
            <Chip
              key={order}
              role="radio"
              label={t(`diary.want.sort.${order}`)}
              isSelected={order === sortOrder}
              onPress={() => onSortOrderChange(order)}
            />
          ))}
        </ChipRow>
        {!isLargeText && (
          <Text variant="caption" color="muted" style={styles.count}>
            {t('common.placeCount', { count: places.length })}
          </Text>
        )}
      </View>
      <DiaryList
        // Recycled rows keep their index in the view hierarchy, which is the order of keyboard focus.
        key={sortOrigin ? 'distance' : 'dateAdded'}
        data={places}
        keyExtractor={place => place.id}
        ListHeaderComponent={
          isByDistance && !origin ? (
            <View style={styles.banner}>
              <LocationBanner error={error} onRetry={retry} />
            </View>
          ) : null
        }
        renderItem={({ item: place, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === places.length - 1}
          >
            <PlaceRow
              place={place}
              detail={place.note}
              onPress={openPlace}
              trailingText={
                origin &&
                place.location &&
                formatDistance(getDistanceMeters(origin, place.location))
              }
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.md },
  sortRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  chips: { flexGrow: 1, flexShrink: 1 },
  count: { paddingRight: GUTTER },
});
