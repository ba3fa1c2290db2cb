import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceRow } from '../../components/PlaceRow';
import { RecyclingList } from '../../components/RecyclingList';
import { Text } from '../../components/Text';
import { getDistanceMeters, type Coordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import type { PlaceGroups } from '../../domain/visitSuggestions';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPlaceSummary, joinDetails } from '../../i18n/placeFormatters';
import { GUTTER, SPACING } from '../../theme/tokens';

const GROUP_NAMES = ['nearby', 'recent', 'other'] as const;

/** A group's name stands for its heading. */
type PickerRow = Place | keyof PlaceGroups;

export function toPickerRows(groups: PlaceGroups): PickerRow[] {
  return GROUP_NAMES.flatMap(name =>
    groups[name].length > 0 ? [name, ...groups[name]] : [],
  );
}

interface PlacePickerListProps {
  rows: readonly PickerRow[];
  position: Coordinates | null;
  header: ReactElement | null;
  onSelect: (placeId: string) => void;
}

export function PlacePickerList({
  rows,
  position,
  header,
  onSelect,
}: PlacePickerListProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const listRef = useRef<FlashListRef<PickerRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  function renderRow({ item }: { item: PickerRow }) {
    if (typeof item === 'string') {
      return (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="muted"
          style={styles.heading}
        >
          {t(`placePicker.sections.${item}`)}
        </Text>
      );
    }
    const distance =
      position &&
      item.location &&
      formatDistance(getDistanceMeters(position, item.location));
    return (
      <PlaceRow
        place={item}
        subtitle={joinDetails([distance, formatPlaceSummary(item)])}
        showsStatus={item.status === 'want'}
        onPress={onSelect}
        style={styles.row}
      />
    );
  }

  return (
    <RecyclingList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  row: { paddingVertical: SPACING.sm },
});
