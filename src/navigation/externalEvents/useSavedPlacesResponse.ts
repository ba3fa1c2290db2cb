import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/Button';
import type { Place } from '../../domain/place';
import { useToast } from '../../hooks/useToast';
import { useDiary } from '../../store/DiaryContext';
import { getUnrankedPlaces } from '../../store/selectors';

/** Returns a function that ranks the Been places among newly saved shares, or else announces them. */
export function useSavedPlacesResponse(): (placeIds: Set<string>) => void {
  const { t } = useTranslation();
  const { store } = useDiary();
  const navigation = useNavigation();
  const { showToast } = useToast();

  function announcePlace({ id, name, location }: Place) {
    const action: ButtonAction = location
      ? {
          label: t('inbox.show'),
          onPress: () =>
            navigation.navigate(
              'Tabs',
              { screen: 'Map', params: { focusedPlaceId: id } },
              { pop: true },
            ),
        }
      : {
          label: t('inbox.addPin'),
          onPress: () => navigation.navigate('Pin', { placeId: id }),
        };
    showToast(t('inbox.saved', { name }), { action });
  }

  function announcePlaces(places: readonly Place[]) {
    const action = places.every(place => place.location)
      ? undefined
      : {
          label: t('inbox.addPins'),
          onPress: () => navigation.navigate('Pin'),
        };
    showToast(t('inbox.savedMany', { count: places.length }), { action });
  }

  return placeIds => {
    const state = store.getState();
    const unrankedIds = getUnrankedPlaces(state)
      .map(place => place.id)
      .filter(id => placeIds.has(id));
    const places = [...placeIds].flatMap(id => state.places.get(id) ?? []);
    if (unrankedIds.length > 0) {
      navigation.navigate('Ranking', { placeIds: unrankedIds });
    } else if (places.length > 1) {
      announcePlaces(places);
    } else {
      places.forEach(announcePlace);
    }
  };
}
