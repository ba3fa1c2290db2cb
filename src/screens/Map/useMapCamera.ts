import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Camera, Coordinates, Viewport } from '../../domain/geo';
import {
  getClusterCamera,
  getFittingCamera,
  getVerticalOffset,
  NEIGHBOURHOOD_ZOOM,
  PLACE_ZOOM,
  WORLD_CAMERA,
} from '../../domain/mapCamera';
import type { Place } from '../../domain/place';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { MapViewHandle } from '../../services/views';
import { updateSettings } from '../../store/actions/settings';
import { useDiary } from '../../store/DiaryContext';
import { runInBackground } from '../../store/runInBackground';
import { getAllPlaces } from '../../store/selectors';

const SAVE_DELAY_MS = 500;
const HORIZONTAL_PADDING = 56;
/** The fraction of the map's height, around its centre, that the controls and the preview leave clear. */
const CLEAR_HEIGHT_FRACTION = 0.38;

function getLocations(places: readonly Place[]): Coordinates[] {
  return places.map(place => place.location).filter(value => value !== null);
}

/**
 * Moves and saves the camera. The map opens where it was left, else at `position` as soon as
 * that is known, else on the saved places, else on the world.
 */
export function useMapCamera(position: Coordinates | null) {
  const diary = useDiary();
  const { width, height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const clearSize = {
    width: width - 2 * HORIZONTAL_PADDING,
    height: (height - bottomInset) * CLEAR_HEIGHT_FRACTION,
  };

  // Read without subscribing, so that saving the camera renders nothing.
  const [savedCamera] = useState(
    () => diary.store.getState().settings.mapCamera,
  );
  const [initialCamera] = useState(() => {
    const places = getAllPlaces(diary.store.getState());
    return (
      savedCamera ??
      getFittingCamera(getLocations(places), clearSize) ??
      WORLD_CAMERA
    );
  });
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const mapRef = useRef<MapViewHandle>(null);
  const hasMoved = useRef(false);
  const currentCamera = viewport ?? initialCamera;

  function moveCamera(camera: Camera | null, isAnimated = true) {
    if (camera) {
      hasMoved.current = true;
      mapRef.current?.moveCamera(camera, isAnimated);
    }
  }

  const openAtPosition = useEffectEvent((center: Coordinates) => {
    if (!savedCamera && !hasMoved.current) {
      moveCamera({ center, zoom: NEIGHBOURHOOD_ZOOM }, false);
    }
  });
  useEffect(() => {
    if (position) {
      openAtPosition(position);
    }
  }, [position]);

  useEffect(() => {
    if (!viewport || !hasMoved.current) {
      return;
    }
    const mapCamera = { center: viewport.center, zoom: viewport.zoom };
    const timeout = setTimeout(
      () => runInBackground(updateSettings(diary, { mapCamera })),
      SAVE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [diary, viewport]);

  return {
    mapRef,
    initialCamera,
    viewport,

    handleViewportChange: (newViewport: Viewport, isFromGesture: boolean) => {
      hasMoved.current ||= isFromGesture;
      setViewport(newViewport);
    },

    showPosition: (center: Coordinates) => {
      const zoom = Math.max(currentCamera.zoom, NEIGHBOURHOOD_ZOOM);
      moveCamera({ center, zoom });
    },

    zoomToPin: (center: Coordinates, isAnimated: boolean) => {
      const zoom = Math.max(currentCamera.zoom, PLACE_ZOOM);
      moveCamera({ center, zoom }, isAnimated);
    },

    /** Pans only if the preview would cover the pin at `location`. */
    revealPin: (location: Coordinates) => {
      if (getVerticalOffset(location, currentCamera) > clearSize.height / 4) {
        moveCamera({ center: location, zoom: currentCamera.zoom });
      }
    },

    fitPlaces: (places: readonly Place[], isAnimated: boolean) => {
      moveCamera(getFittingCamera(getLocations(places), clearSize), isAnimated);
    },

    /** Returns false, without moving, if zooming in cannot separate `places`. */
    expandCluster: (places: readonly Place[]): boolean => {
      const locations = getLocations(places);
      const camera = getClusterCamera(locations, clearSize, currentCamera.zoom);
      moveCamera(camera);
      return camera !== null;
    },
  };
}
