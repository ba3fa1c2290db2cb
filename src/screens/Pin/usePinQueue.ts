import { useState } from 'react';
import type { Place } from '../../domain/place';
import { compareByDateAdded } from '../../domain/sortPlaces';
import { useDiary } from '../../store/DiaryContext';
import { getUnpinnedPlaces } from '../../store/selectors';

/** Steps through the place `placeId`, or without it through the places that needed a pin at the start. */
export function usePinQueue(placeId: string | undefined) {
  const { store } = useDiary();
  const [queue] = useState((): readonly Place[] => {
    const state = store.getState();
    if (placeId === undefined) {
      // A place that was just shared must not wait behind a large import.
      return [...getUnpinnedPlaces(state)].sort(compareByDateAdded);
    }
    const place = state.places.get(placeId);
    return place ? [place] : [];
  });
  const [index, setIndex] = useState(0);

  /** Passes over places that were pinned, merged or deleted in the meantime. */
  function advance() {
    const { places } = store.getState();
    const nextIndex = queue.findIndex(
      ({ id }, queueIndex) =>
        queueIndex > index && places.get(id)?.location === null,
    );
    setIndex(nextIndex === -1 ? queue.length : nextIndex);
  }

  return { place: queue[index], index, placeCount: queue.length, advance };
}
