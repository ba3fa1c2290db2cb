import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Coordinates } from '../../../domain/geo';
import type { PositionError } from '../../../services/device';
import { useServices } from '../../../services/ServicesContext';
import { runInBackground } from '../../../store/runInBackground';

const POSITION_TIMEOUT_MS = 8000;

/**
 * The device's position, read when the screen gains focus or the app returns to the foreground.
 * A failed read keeps the last position unless access was withdrawn. Only `requestPosition` prompts.
 */
export function useDevicePosition() {
  const { geolocation, lifecycle } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [positionError, setPositionError] = useState<PositionError | null>(
    null,
  );

  const readPosition = useCallback(async () => {
    const result = await geolocation.getPosition(POSITION_TIMEOUT_MS);
    setPositionError(result.ok ? null : result.error);
    if (result.ok) {
      setPosition(result.value.coordinates);
    } else if (result.error === 'permissionDenied') {
      setPosition(null);
    }
  }, [geolocation]);

  useFocusEffect(
    useCallback(() => {
      void readPosition();
      return lifecycle.subscribeToForeground(() => void readPosition());
    }, [lifecycle, readPosition]),
  );

  function requestPosition() {
    setPositionError(null);
    runInBackground(
      geolocation.requestPermission().finally(() => void readPosition()),
    );
  }

  return { position, positionError, requestPosition };
}
