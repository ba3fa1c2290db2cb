import { useMemo, useState } from 'react';
import type { Camera } from '../domain/geo';
import { getStartCamera } from '../domain/pinCamera';
import type { PlaceDraft } from '../domain/place';
import { useDiary } from '../store/DiaryContext';
import { useKnownPosition } from './useKnownPosition';

/**
 * Where a map for pinning this place opens. It can change once the device's position is known.
 * With `prefersDevice`, that position takes precedence over where the Map was left.
 */
export function useStartCamera(
  place: Pick<PlaceDraft, 'location' | 'locationHint'>,
  { prefersDevice }: { prefersDevice: boolean },
): Camera {
  const { store } = useDiary();
  // Read once: the Map saves its camera after a delay, which must not move a pin on display.
  const [lastCamera] = useState(() => store.getState().settings.mapCamera);
  const knownPosition = useKnownPosition();
  // A request that fails after one has succeeded must not move the pin back to `lastCamera`.
  const [devicePosition, setDevicePosition] = useState(knownPosition);
  if (knownPosition && knownPosition !== devicePosition) {
    setDevicePosition(knownPosition);
  }
  const { center, zoom } = getStartCamera(
    place,
    prefersDevice && devicePosition ? null : lastCamera,
    devicePosition,
  );
  const { lat, lng } = center;
  // A new object moves the map, so equal values keep their identity.
  return useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
}
