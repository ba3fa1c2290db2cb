import type OlMap from 'ol/Map';
import type { MapViewProps } from '../../../../src/services/views';
import { fromMapCoordinate, getViewport } from './mapGeometry';

const LONG_PRESS_DURATION_MS = 500;

function isMarkerEvent({ target }: Event): boolean {
  return target instanceof Element && target.closest('button') !== null;
}

/** Reports the gestures and camera changes of `map` to the latest props. */
export function attachMapEvents(
  map: OlMap,
  getProps: () => MapViewProps,
): void {
  const element = map.getViewport();
  if (!element) {
    throw new Error('map has no viewport element.');
  }
  let longPressTimer: number | undefined;
  let isLongPress = false;
  let isFromGesture = false;

  const cancelLongPress = () => window.clearTimeout(longPressTimer);

  element.addEventListener('pointerdown', event => {
    cancelLongPress();
    isLongPress = false;
    if (event.isPrimary && !isMarkerEvent(event)) {
      longPressTimer = window.setTimeout(() => {
        isLongPress = true;
        const location = fromMapCoordinate(map.getEventCoordinate(event));
        getProps().onLongPress?.(location);
      }, LONG_PRESS_DURATION_MS);
    }
  });
  element.addEventListener('pointerup', cancelLongPress);
  element.addEventListener('pointerleave', cancelLongPress);
  element.addEventListener('contextmenu', event => event.preventDefault());
  element.addEventListener(
    'wheel',
    () => {
      isFromGesture = true;
    },
    { passive: true },
  );

  map.on(['pointerdrag', 'dblclick'], () => {
    cancelLongPress();
    isFromGesture = true;
  });
  map.on('click', event => {
    if (!isLongPress && !isMarkerEvent(event.originalEvent)) {
      getProps().onPress?.(fromMapCoordinate(event.coordinate));
    }
  });
  map.on('movestart', () => getProps().onMovingChange?.(true));
  map.on('moveend', () => {
    getProps().onViewportChange?.(getViewport(map), isFromGesture);
    getProps().onMovingChange?.(false);
    isFromGesture = false;
  });
}
