import { Screen } from '../../components/Screen';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import type { RootScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { PlaceContent } from './PlaceContent';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>) {
  const place = useDiaryState(state => state.places.get(route.params.placeId));

  // The place can be deleted, merged or replaced by a restore while this screen is in the stack.
  useGoBackWhen(!place);

  return (
    <Screen layout="fixed" isFullBleed>
      {place && <PlaceContent key={place.id} place={place} />}
    </Screen>
  );
}
