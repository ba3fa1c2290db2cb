import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceThumbnail } from '../../components/PlaceThumbnail';
import { RecyclingList } from '../../components/RecyclingList';
import { SearchField } from '../../components/SearchField';
import { SelectionRow } from '../../components/SelectionRow';
import { Text } from '../../components/Text';
import type { Place } from '../../domain/place';
import { searchPlaces } from '../../domain/searchPlaces';
import { formatPlaceSummary } from '../../i18n/placeFormatters';
import { GUTTER, SPACING } from '../../theme/tokens';

interface PlaceChecklistProps {
  places: readonly Place[];
  selectedIds: readonly string[];
  onToggle: (placeId: string) => void;
}

export function PlaceChecklist({
  places,
  selectedIds,
  onToggle,
}: PlaceChecklistProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Place>>(null);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchPlaces(places, query), [places, query]);
  return (
    <>
      <SearchField
        placeholder={t('lists.picker.search')}
        value={query}
        onChangeText={text => {
          setQuery(text);
          listRef.current?.scrollToTop();
        }}
        style={styles.search}
      />
      <RecyclingList
        ref={listRef}
        data={matches}
        extraData={selectedIds}
        keyExtractor={place => place.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        renderItem={({ item: place }) => (
          <SelectionRow
            role="checkbox"
            label={place.name}
            description={formatPlaceSummary(place)}
            leading={<PlaceThumbnail place={place} size={44} />}
            isChecked={selectedIds.includes(place.id)}
            onPress={() => onToggle(place.id)}
          />
        )}
        ListEmptyComponent={
          <Text
            variant="callout"
            color="muted"
            align="center"
            style={styles.empty}
          >
            {t('common.noMatches')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
  list: { paddingHorizontal: GUTTER },
  empty: { padding: SPACING.xl },
});
