import { useEffect, useEffectEvent, useState } from 'react';
import type { Coordinates } from '../domain/geo';
import { fail } from '../domain/result';
import type { Geolocation, PositionError } from '../services/device';
import { useServices } from '../services/ServicesContext';

const POSITION_TIMEOUT_MS = 8000;

async function requestPosition(geolocation: Geolocation) {
  return (await geolocation.requestPermission())
    ? geolocation.getPosition(POSITION_TIMEOUT_MS)
    : fail<PositionError>('permissionDenied');
}

/** `locate` requests the permission if it is missing, then passes the device's position to `onLocated`. */
export function useLocateDevice(onLocated: (position: Coordinates) => void) {
  const { geolocation } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [error, setError] = useState<PositionError | null>(null);
  const handleLocated = useEffectEvent(onLocated);

  useEffect(() => {
    if (!isLocating) {
      return;
    }
    let isCurrent = true;
    void requestPosition(geolocation)
      .catch(() => fail<PositionError>('unavailable'))
      .then(result => {
        if (!isCurrent) {
          return;
        }
        setIsLocating(false);
        if (result.ok) {
          handleLocated(result.value.coordinates);
        } else {
          setError(result.error);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [geolocation, isLocating]);

  const locate = () => {
    setError(null);
    setIsLocating(true);
  };

  /** Cancels a pending request and clears `error`. */
  const reset = () => {
    setError(null);
    setIsLocating(false);
  };

  return { locate, reset, isLocating, error };
}
