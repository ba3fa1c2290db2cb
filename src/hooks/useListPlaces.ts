import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../domain/place';
import { joinDetails } from '../i18n/placeFormatters';
import { useDiaryState } from '../store/DiaryContext';

/** The places of a list, in order, and their summary: "5 places · 3 been". */
export function useListPlaces(placeIds: readonly string[]): {
  places: Place[];
  summary: string;
} {
  const { t } = useTranslation();
  const placesById = useDiaryState(state => state.places);
  const places = useMemo(
    () => placeIds.flatMap(placeId => placesById.get(placeId) ?? []),
    [placeIds, placesById],
  );
  const beenCount = places.filter(place => place.status === 'been').length;
  const summary = joinDetails([
    t('common.placeCount', { count: places.length }),
    beenCount > 0 ? t('lists.beenCount', { count: beenCount }) : null,
  ]);
  return { places, summary };
}
