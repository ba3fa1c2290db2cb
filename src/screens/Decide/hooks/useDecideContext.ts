import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { DecideContext } from '../../../domain/decide/filters';
import type { Coordinates } from '../../../domain/geo';
import { useDiaryState } from '../../../store/DiaryContext';
import { getAllPlaces, getRankedPlaces } from '../../../store/selectors';

export function useDecideContext(position: Coordinates | null): DecideContext {
  const places = useDiaryState(getAllPlaces);
  const rankedPlaces = useDiaryState(getRankedPlaces);
  // Compared by content, because saving any setting, such as the map's camera, reloads them all.
  const comfortCuisines = useDiaryState(
    useShallow(state => state.settings.comfortCuisines),
  );
  const adventurousCuisines = useDiaryState(
    useShallow(state => state.settings.adventurousCuisines),
  );
  return useMemo(
    () => ({
      places,
      rankedPlaces,
      comfortCuisines,
      adventurousCuisines,
      position,
    }),
    [adventurousCuisines, comfortCuisines, places, position, rankedPlaces],
  );
}
