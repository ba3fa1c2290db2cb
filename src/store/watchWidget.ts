import { getPlaceEmoji } from '../domain/cuisines';
import type { Place } from '../domain/place';
import { getVisitDay } from '../domain/visitDate';
import type { Unsubscribe, WidgetContent } from '../services/device';
import type { Diary, DiaryData } from './diary';
import { runInBackground } from './runInBackground';
import { getAllPlaces } from './selectors';

function findLastVisitedPlace(state: DiaryData): Place | null {
  let lastVisited: Place | null = null;
  let lastDate = '';
  for (const place of getAllPlaces(state)) {
    if (place.lastVisitDate !== null && place.lastVisitDate > lastDate) {
      lastVisited = place;
      lastDate = place.lastVisitDate;
    }
  }
  return lastVisited;
}

function createWidgetContent(place: Place | null): WidgetContent {
  if (!place?.lastVisitDate) {
    return { lastVisit: null };
  }
  return {
    lastVisit: {
      placeName: place.name,
      emoji: getPlaceEmoji(place),
      day: getVisitDay(place.lastVisitDate),
    },
  };
}

/** Writes the widget's content now, and whenever the last visited place changes. */
export function watchWidget({ services, store }: Diary): Unsubscribe {
  let shownPlace: Place | null | undefined;

  function updateWidget(state: DiaryData) {
    const place = findLastVisitedPlace(state);
    if (place !== shownPlace) {
      shownPlace = place;
      runInBackground(services.widget.update(createWidgetContent(place)));
    }
  }

  updateWidget(store.getState());
  return store.subscribe((state, previousState) => {
    if (state.places !== previousState.places) {
      updateWidget(state);
    }
  });
}
