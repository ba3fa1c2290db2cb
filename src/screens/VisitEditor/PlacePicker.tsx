import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import type { Coordinates } from '../../domain/geo';
import { searchPlaces } from '../../domain/searchPlaces';
import { groupPlacesForVisit } from '../../domain/visitSuggestions';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { GUTTER, SPACING } from '../../theme/tokens';
import { PlacePickerList, toPickerRows } from './PlacePickerList';
import { PlacePickerNotice } from './PlacePickerNotice';
import type { PickerReason } from './useVisitPlace';

interface PlacePickerProps {
  position: Coordinates | null;
  reason: PickerReason | null;
  onSelect: (placeId: string) => void;
  onAddPlace: (query: string) => void;
}

/** The content of the sheet in which the user chooses a visit's place. */
export function PlacePicker({
  position,
  reason,
  onSelect,
  onAddPlace,
}: PlacePickerProps) {
  const { t } = useTranslation();
  const places = useDiaryState(getAllPlaces);
  const [text, setText] = useState('');
  const query = text.trim();
  const groups = useMemo(
    () => groupPlacesForVisit(places, position),
    [places, position],
  );
  const orderedPlaces = useMemo(
    () => groups.nearby.concat(groups.recent, groups.other),
    [groups],
  );
  const rows = useMemo(
    () =>
      query === '' ? toPickerRows(groups) : searchPlaces(orderedPlaces, query),
    [groups, orderedPlaces, query],
  );
  const addAction = {
    label: t('placePicker.addPlace'),
    icon: faPlus,
    onPress: () => onAddPlace(query),
  };
  const emptyKind = places.length === 0 ? 'empty' : 'noMatches';

  return (
    <View style={styles.picker}>
      <View style={styles.controls}>
        {places.length > 0 && (
          <SearchField
            placeholder={t('placePicker.search')}
            value={text}
            onChangeText={setText}
          />
        )}
        {rows.length > 0 && <TextButton {...addAction} weight="semibold" />}
      </View>
      {rows.length > 0 ? (
        <PlacePickerList
          rows={rows}
          position={position}
          header={
            reason && query === '' ? (
              <PlacePickerNotice reason={reason} />
            ) : null
          }
          onSelect={onSelect}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.empty}
        >
          <EmptyState
            title={t(`placePicker.${emptyKind}.title`)}
            message={t(`placePicker.${emptyKind}.message`)}
            illustration={emptyKind === 'empty' ? undefined : null}
            action={addAction}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  controls: { gap: SPACING.xs, paddingHorizontal: GUTTER },
  empty: { flexGrow: 1 },
});
