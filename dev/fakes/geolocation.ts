import type { Coordinates } from '../../src/domain/geo';
import { fail, succeed } from '../../src/domain/result';
import type { Geolocation } from '../../src/services/device';
import { delay } from './delay';

export const LOCATION_SIGNALS = [
  'accurate',
  'inaccurate',
  'slow',
  'unavailable',
] as const;

/** `inaccurate` reports an accuracy of 1,500 m, and `slow` runs into the caller's timeout. */
export type LocationSignal = (typeof LOCATION_SIGNALS)[number];

interface FakeGeolocation extends Geolocation {
  setCoordinates(coordinates: Coordinates): void;
  setPermissionGranted(isGranted: boolean): void;
  setSignal(signal: LocationSignal): void;
}

/** West Town, Chicago. */
export const DEFAULT_COORDINATES: Coordinates = { lat: 41.9005, lng: -87.6615 };

/** Starts at `DEFAULT_COORDINATES`, with the permission granted and an accurate signal. */
export function createFakeGeolocation(): FakeGeolocation {
  let coordinates = DEFAULT_COORDINATES;
  let isPermissionGranted = true;
  let signal: LocationSignal = 'accurate';
  return {
    requestPermission: () => Promise.resolve(isPermissionGranted),
    async getPosition(timeoutMs) {
      if (!isPermissionGranted) {
        return fail('permissionDenied');
      }
      switch (signal) {
        case 'accurate':
          return succeed({ coordinates, accuracyMeters: 15 });
        case 'inaccurate':
          return succeed({ coordinates, accuracyMeters: 1500 });
        case 'slow':
          await delay(timeoutMs);
          return fail('timeout');
        case 'unavailable':
          return fail('unavailable');
      }
    },
    setCoordinates(value) {
      coordinates = value;
    },
    setPermissionGranted(value) {
      isPermissionGranted = value;
    },
    setSignal(value) {
      signal = value;
    },
  };
}
