import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Visit } from '../../domain/visit';

/** Stable row handlers, so that memoized rows do not render again with their list. */
export function useOpenPlace() {
  const navigation = useNavigation();
  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );
  const openVisitPlace = useCallback(
    (visit: Visit) => openPlace(visit.placeId),
    [openPlace],
  );
  return { openPlace, openVisitPlace };
}
