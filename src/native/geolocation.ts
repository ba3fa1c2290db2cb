import { PermissionsAndroid, Platform } from 'react-native';
import FusedLocation from 'react-native-geolocation-service';
import { fail, succeed, type Result } from '../domain/result';
import type { Geolocation, Position, PositionError } from '../services/device';
import { withTimeout } from './withTimeout';

const MAX_POSITION_AGE_MS = 30_000;

/** The library declares an enum of these codes but does not export it at run time. */
const ERRORS_BY_CODE: Record<number, PositionError> = {
  1: 'permissionDenied',
  3: 'timeout',
};

async function requestIosPermission(): Promise<boolean> {
  return (await FusedLocation.requestAuthorization('whenInUse')) === 'granted';
}

/** Approximate location counts as granted; it shows in `accuracyMeters`. */
async function requestAndroidPermission(): Promise<boolean> {
  const statuses = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(statuses).includes('granted');
}

/** `getCurrentPosition` requests no authorization on either platform; without one, it fails. */
function readPosition(
  timeoutMs: number,
): Promise<Result<Position, PositionError>> {
  return new Promise(resolve => {
    FusedLocation.getCurrentPosition(
      ({ coords }) =>
        resolve(
          succeed({
            coordinates: { lat: coords.latitude, lng: coords.longitude },
            accuracyMeters: coords.accuracy,
          }),
        ),
      ({ code }) => resolve(fail(ERRORS_BY_CODE[code] ?? 'unavailable')),
      {
        // iOS withholds the result until it reaches this accuracy, and `best` takes about 10 s.
        accuracy: { ios: 'hundredMeters', android: 'high' },
        timeout: timeoutMs,
        maximumAge: MAX_POSITION_AGE_MS,
        showLocationDialog: false,
        // Without this, Android fails when location is on but Google Location Accuracy is off.
        forceRequestLocation: true,
      },
    );
  });
}

export const geolocation: Geolocation = {
  requestPermission:
    Platform.OS === 'ios' ? requestIosPermission : requestAndroidPermission,

  // The native timeout starts late on Android, after the settings check.
  getPosition: timeoutMs =>
    withTimeout(readPosition(timeoutMs), timeoutMs, () => fail('timeout')),
};
