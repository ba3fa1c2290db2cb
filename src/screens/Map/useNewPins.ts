import { useEffect, useEffectEvent, useRef } from 'react';
import type { Place } from '../../domain/place';
import { useDiaryState } from '../../store/DiaryContext';

/** Reports the places that have gained a pin. While `isEnabled` is false, they accumulate. */
export function useNewPins(
  onNewPins: (places: Place[]) => void,
  isEnabled: boolean,
): void {
  const places = useDiaryState(state => state.places);
  const reportedPlaces = useRef(places);
  const reportNewPins = useEffectEvent(onNewPins);

  useEffect(() => {
    const previousPlaces = reportedPlaces.current;
    if (!isEnabled || places === previousPlaces) {
      return;
    }
    reportedPlaces.current = places;
    const newlyPinnedPlaces = [...places.values()].filter(
      place => place.location && !previousPlaces.get(place.id)?.location,
    );
    if (newlyPinnedPlaces.length > 0) {
      reportNewPins(newlyPinnedPlaces);
    }
  }, [isEnabled, places]);
}
