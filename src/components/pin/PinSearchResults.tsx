import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Camera, Coordinates } from '../../domain/geo';
import { PLACE_ZOOM } from '../../domain/mapCamera';
import type { Place } from '../../domain/place';
import type { PlaceQuery } from '../../domain/placeQuery';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { AreaRow } from '../AreaRow';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const NO_PLACES: Place[] = [];
const AREA_ZOOMS = { neighbourhood: 15, settlement: 13 };

interface PinSearchResultsProps {
  query: PlaceQuery;
  origin: Coordinates;
  onSelect: (camera: Camera) => void;
}

/** The areas that match `query`, or the position in a link or a coordinate pair. */
export function PinSearchResults({
  query,
  origin,
  onSelect,
}: PinSearchResultsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const areaQuery = query.kind === 'name' ? query.name : '';
  const results = usePlaceSearch(areaQuery, NO_PLACES, origin);
  if (query.kind === 'blank' || (query.kind === 'name' && !results)) {
    return null;
  }

  const linked = query.kind === 'sharedPlace' ? query.place : null;
  const center = linked?.location ?? linked?.locationHint;
  const areas = results?.areas ?? [];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
      contentContainerStyle={styles.content}
    >
      {center && (
        <ListRow
          label={t(linked?.location ? 'pin.goToPosition' : 'pin.goToHint')}
          leading={<IconCircle icon={faLocationDot} />}
          onPress={() => onSelect({ center, zoom: PLACE_ZOOM })}
        />
      )}
      {areas.map(area => (
        <AreaRow
          key={area.id}
          area={area}
          onPress={() =>
            onSelect({ center: area.location, zoom: AREA_ZOOMS[area.kind] })
          }
        />
      ))}
      {!center && areas.length === 0 && (
        <Text role="status" variant="subhead" style={styles.message}>
          {t(query.kind === 'name' ? 'pin.noAreas' : 'pin.linkWithoutPosition')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.md,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  message: { paddingVertical: SPACING.sm },
});
