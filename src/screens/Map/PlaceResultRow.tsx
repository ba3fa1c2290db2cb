import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../../components/PlaceRow';
import { StatusTag } from '../../components/StatusTag';
import type { Place } from '../../domain/place';
import { useLargeText } from '../../hooks/useLargeText';
import { useDiaryState } from '../../store/DiaryContext';
import { getPlaceScore } from '../../store/selectors';

interface PlaceResultRowProps {
  place: Place;
  onPress: (place: Place) => void;
}

/** A place with its score, or with its status if it has no score. */
export function PlaceResultRow({ place, onPress }: PlaceResultRowProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  const hasTag = score === null && !isLargeText;
  return (
    <PlaceRow
      place={place}
      score={score}
      detail={isLargeText ? t(`common.status.${place.status}`) : undefined}
      trailing={hasTag && <StatusTag status={place.status} />}
      onPress={() => onPress(place)}
    />
  );
}
