import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countCuisines,
  getCuisineEmoji,
  getCuisineKey,
} from '../domain/cuisines';
import type { Place } from '../domain/place';
import { useFormatters } from '../hooks/useFormatters';
import { FilterChip } from './FilterChip';

interface CuisineFilterChipProps {
  /** The unfiltered places, whose cuisines are the options. */
  places: readonly Place[];
  selectedCuisines: readonly string[];
  onChange: (cuisines: string[]) => void;
  isFloating?: boolean;
}

export function CuisineFilterChip({
  places,
  selectedCuisines,
  onChange,
  isFloating,
}: CuisineFilterChipProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const cuisineCounts = useMemo(() => countCuisines(places), [places]);

  // A selected cuisine that no place has any more stays an option, so that it can be cleared.
  const namesByKey = new Map(
    cuisineCounts.map(({ name }) => [getCuisineKey(name), name]),
  );
  const unusedCounts = selectedCuisines
    .filter(name => !namesByKey.has(getCuisineKey(name)))
    .map(name => ({ name, placeCount: 0 }));

  return (
    <FilterChip
      title={t('map.filter.cuisine')}
      searchPlaceholder={t('map.filter.searchCuisines')}
      emptyMessage={t('map.filter.noCuisines')}
      options={[...unusedCounts, ...cuisineCounts].map(
        ({ name, placeCount }) => ({
          value: name,
          label: name,
          emoji: getCuisineEmoji(name),
          detail: formatCount(placeCount),
        }),
      )}
      values={selectedCuisines.map(
        name => namesByKey.get(getCuisineKey(name)) ?? name,
      )}
      onChange={onChange}
      isFloating={isFloating}
    />
  );
}
