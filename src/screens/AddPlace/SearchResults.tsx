import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaRow } from '../../components/AreaRow';
import { PlaceRow } from '../../components/PlaceRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useKnownPosition } from '../../hooks/useKnownPosition';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import type { Area } from '../../services/placeSearch';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';

/** Keeps the areas within reach. The best name matches come first. */
const MAX_SAVED_PLACE_COUNT = 5;

interface SearchResultsProps {
  query: string;
  onPlacePress: (placeId: string) => void;
  onAreaPress: (area: Area) => void;
}

export function SearchResults({
  query,
  onPlacePress,
  onAreaPress,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const savedPlaces = useDiaryState(getAllPlaces);
  const mapCenter = useDiaryState(state => state.settings.mapCamera?.center);
  const devicePosition = useKnownPosition();
  const { places = [], areas = [] } =
    usePlaceSearch(query, savedPlaces, mapCenter ?? devicePosition) ?? {};
  return (
    <>
      {places.length > 0 && (
        <View>
          <SectionHeader title={t('addPlace.savedPlaces')} size="small" />
          {places.slice(0, MAX_SAVED_PLACE_COUNT).map(place => (
            <PlaceRow
              key={place.id}
              place={place}
              showsStatus
              onPress={onPlacePress}
            />
          ))}
        </View>
      )}
      {areas.length > 0 && (
        <View>
          <SectionHeader title={t('addPlace.areas')} size="small" />
          {areas.map(area => (
            <AreaRow key={area.id} area={area} onPress={onAreaPress} />
          ))}
        </View>
      )}
    </>
  );
}
