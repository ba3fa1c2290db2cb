import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Coordinates } from '../domain/geo';
import { useServices } from '../services/ServicesContext';

const POSITION_TIMEOUT_MS = 10_000;

/** The device's position for showing distances, read when the screen gains focus. Never prompts. */
export function useKnownPosition(): Coordinates | null {
  const { geolocation } = useServices();
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      void geolocation.getPosition(POSITION_TIMEOUT_MS).then(result => {
        if (isFocused) {
          setCoordinates(result.ok ? result.value.coordinates : null);
        }
      });
      return () => {
        isFocused = false;
      };
    }, [geolocation]),
  );
  return coordinates;
}
