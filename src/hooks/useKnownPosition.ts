import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Coordinates } from '../domain/geo';
import { useServices } from '../services/ServicesContext';

const POSITION_TIMEOUT_MS = 10_000;

/** The device's position for showing distances, read on focus and on each return to the foreground. Never prompts. */
export function useKnownPosition(): Coordinates | null {
  const { geolocation, lifecycle } = useServices();
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function readPosition() {
        const result = await geolocation.getPosition(POSITION_TIMEOUT_MS);
        if (isFocused) {
          setCoordinates(result.ok ? result.value.coordinates : null);
        }
      }
      void readPosition();
      const unsubscribe = lifecycle.subscribeToForeground(
        () => void readPosition(),
      );
      return () => {
        isFocused = false;
        unsubscribe();
      };
    }, [geolocation, lifecycle]),
  );
  return coordinates;
}
