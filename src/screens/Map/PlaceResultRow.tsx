import { PlaceRow } from '../../components/PlaceRow';
import type { Place } from '../../domain/place';
import { useDiaryState } from '../../store/DiaryContext';
import { getPlaceScore } from '../../store/selectors';

interface PlaceResultRowProps {
  place: Place;
  onPress: (place: Place) => void;
}

/** A place with its score, or with its status if it has no score. */
export function PlaceResultRow({ place, onPress }: PlaceResultRowProps) {
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  return (
    <PlaceRow
      place={place}
      score={score}
      showsStatus={score === null}
      onPress={() => onPress(place)}
    />
  );
}
