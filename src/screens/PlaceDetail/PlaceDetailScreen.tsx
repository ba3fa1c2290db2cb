import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { PlaceContent } from './PlaceContent';

export function PlaceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PlaceDetail'>) {
  const place = useDiaryState(state => state.places.get(route.params.placeId));
  const isFocused = useIsFocused();

  // The place can be deleted, merged or replaced by a restore while this screen is in the stack.
  useEffect(() => {
    if (!place && isFocused) {
      navigation.goBack();
    }
  }, [place, isFocused, navigation]);

  return (
    <Screen layout="fixed" isFullBleed>
      {place && <PlaceContent key={place.id} place={place} />}
    </Screen>
  );
}
