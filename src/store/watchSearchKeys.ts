import { prepareSearchKeys } from '../domain/searchPlaces';
import type { Unsubscribe } from '../services/device';
import type { Diary } from './diary';
import { getAllPlaces } from './selectors';

/** Keeps each task well within a frame. */
const PLACES_PER_TASK = 400;

/** Computes the search keys of loaded and changed places between frames, so that no keystroke has to. */
export function watchSearchKeys({ store }: Diary): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTask(startIndex: number) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      const places = getAllPlaces(store.getState());
      const endIndex = startIndex + PLACES_PER_TASK;
      prepareSearchKeys(places.slice(startIndex, endIndex));
      if (endIndex < places.length) {
        scheduleTask(endIndex);
      }
    });
  }

  scheduleTask(0);
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.places !== previousState.places) {
      scheduleTask(0);
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
