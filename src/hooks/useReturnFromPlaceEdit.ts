import { useNavigation } from '@react-navigation/native';
import type { RootScreenProps } from '../navigation/types';

/**
 * Returns a function that goes back after an edit. A merge can have replaced the
 * edited place, so a Place detail screen beneath is switched to `placeId`.
 */
export function useReturnFromPlaceEdit(): (placeId: string) => void {
  const navigation =
    useNavigation<RootScreenProps<'PlaceEditor' | 'Pin'>['navigation']>();
  return placeId => {
    if (navigation.getState().routes.at(-2)?.name === 'PlaceDetail') {
      navigation.popTo('PlaceDetail', { placeId });
    } else {
      navigation.goBack();
    }
  };
}
