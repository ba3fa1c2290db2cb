import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Place } from '../domain/place';
import { useServices } from '../services/ServicesContext';
import { useSubmit } from './useSubmit';

/** Returns a function that opens the device's maps app, or the pin screen for a place without a pin. */
export function useDirections(): (place: Place) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useNavigation();
  const { submit } = useSubmit(async (place: Place) => {
    if (place.location) {
      await links.openDirections(place.location, place.name);
    } else {
      navigation.navigate('Pin', { placeId: place.id });
    }
  }, t('map.directionsFailed'));
  return submit;
}
