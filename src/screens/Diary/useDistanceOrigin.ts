import { useEffect, useState } from 'react';
import type { Result } from '../../domain/result';
import { useKnownPosition } from '../../hooks/useKnownPosition';
import type { Position, PositionError } from '../../services/device';
import { useServices } from '../../services/ServicesContext';

const POSITION_TIMEOUT_MS = 10_000;

/**
 * The point from which distances are measured. While `isRequired`, a missing position is
 * requested, and again on each return to the foreground, as from the device settings.
 */
export function useDistanceOrigin(isRequired: boolean) {
  const { geolocation, lifecycle } = useServices();
  const knownPosition = useKnownPosition();
  const [result, setResult] = useState<Result<Position, PositionError>>();
  const [retryCount, setRetryCount] = useState(0);
  const origin =
    knownPosition ?? (result?.ok ? result.value.coordinates : null);
  const isMissing = isRequired && origin === null;

  useEffect(() => {
    if (!isMissing) {
      return;
    }
    const readPosition = () =>
      geolocation.getPosition(POSITION_TIMEOUT_MS).then(setResult);
    void geolocation.requestPermission().then(readPosition, readPosition);
    return lifecycle.subscribeToForeground(() => void readPosition());
  }, [geolocation, isMissing, lifecycle, retryCount]);

  return {
    origin,
    error: isMissing && result && !result.ok ? result.error : null,
    retry: () => {
      setResult(undefined);
      setRetryCount(count => count + 1);
    },
  };
}
