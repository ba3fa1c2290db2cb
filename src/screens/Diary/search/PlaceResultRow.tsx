import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../../../components/PlaceRow';
import type { Place } from '../../../domain/place';
import { useDiaryState } from '../../../store/DiaryContext';
import { getPlaceRank, getPlaceScore } from '../../../store/selectors';

interface PlaceResultRowProps {
  place: Place;
  onPress: (placeId: string) => void;
}

/** A place with its rank and score, or with its status if it has no rank. */
export function PlaceResultRow({ place, onPress }: PlaceResultRowProps) {
  const { t } = useTranslation();
  const rank = useDiaryState(state => getPlaceRank(state, place.id));
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  const total = useDiaryState(state => state.ranking.length);
  return (
    <PlaceRow
      place={place}
      score={score}
      detail={
        rank === null ? place.note : t('common.rankOfTotal', { rank, total })
      }
      showsStatus={rank === null}
      onPress={onPress}
    />
  );
}
