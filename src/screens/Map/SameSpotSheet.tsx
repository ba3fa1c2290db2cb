import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { Sheet } from '../../components/overlays/Sheet';
import type { Place } from '../../domain/place';
import { GUTTER } from '../../theme/tokens';
import { PlaceResultRow } from './PlaceResultRow';

interface SameSpotSheetProps {
  /** The sheet is open while there are any. */
  places: readonly Place[];
  onSelect: (place: Place) => void;
  onClose: () => void;
}

/** Lists the places of a cluster that zooming in cannot separate. */
export function SameSpotSheet({
  places,
  onSelect,
  onClose,
}: SameSpotSheetProps) {
  const { t } = useTranslation();

  function handlePress(place: Place) {
    onClose();
    onSelect(place);
  }

  return (
    <Sheet
      isOpen={places.length > 0}
      onClose={onClose}
      title={t('map.sameSpot', { count: places.length })}
      layout="fixed"
    >
      {/* Unlike FlashList, FlatList takes the height of a short list. */}
      <FlatList
        data={places}
        alwaysBounceVertical={false}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <PlaceResultRow place={item} onPress={handlePress} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
});
