import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { Visit } from '../../domain/visit';

/** Stable row handlers, so that memoized rows do not render again with their list. */
export function useOpenPlace() {
  const navigation = useNavigation();
  const openPlace = useCallback(
    (placeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PlaceDetail', { placeId });
    },
    [navigation],
  );
  const openVisitPlace = useCallback(
    (visit: Visit) => openPlace(visit.placeId),
    [openPlace],
  );
  return { openPlace, openVisitPlace };
}
