import { describePlatform } from '../../test/native/describePlatform';
import {
  locationModule,
  permissionsModule,
} from '../../test/native/deviceModules';
import { geolocation } from './geolocation';

beforeEach(() => jest.resetAllMocks());

function failWithCode(code: number): void {
  locationModule.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) => {
      onError({ code });
    },
  );
}

describe('getPosition', () => {
  it('returns the coordinates and their accuracy', async () => {
    locationModule.getCurrentPosition.mockImplementation((_options, reply) => {
      reply({ coords: { latitude: 41.88, longitude: -87.63, accuracy: 12 } });
    });

    expect(await geolocation.getPosition(3000)).toEqual({
      ok: true,
      value: { coordinates: { lat: 41.88, lng: -87.63 }, accuracyMeters: 12 },
    });
  });

  it.each([
    [1, 'permissionDenied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [5, 'unavailable'],
    [-1, 'unavailable'],
  ])('maps error code %i to %s', async (code, error) => {
    failWithCode(code);

    expect(await geolocation.getPosition(3000)).toEqual({ ok: false, error });
  });

  it('times out when the native module never calls back', async () => {
    const position = geolocation.getPosition(3000);

    jest.advanceTimersByTime(3000);

    expect(await position).toEqual({ ok: false, error: 'timeout' });
  });

  it('overrides the infinite defaults and the settings dialog', async () => {
    failWithCode(5);

    await geolocation.getPosition(3000);

    expect(locationModule.getCurrentPosition.mock.calls[0]?.[0]).toMatchObject({
      timeout: 3000,
      maximumAge: 30_000,
      showLocationDialog: false,
    });
  });

  it('never requests permission', async () => {
    failWithCode(1);

    await geolocation.getPosition(3000);

    expect(locationModule.requestAuthorization).not.toHaveBeenCalled();
    expect(permissionsModule.requestMultiplePermissions).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  describePlatform('ios', () => {
    it.each([
      ['granted', true],
      ['denied', false],
      ['disabled', false],
      ['restricted', false],
    ])('maps %s to %s', async (status, isGranted) => {
      locationModule.requestAuthorization.mockResolvedValue(status);

      expect(await geolocation.requestPermission()).toBe(isGranted);
    });
  });

  describePlatform('android', () => {
    it.each([
      ['granted', 'granted', true],
      ['denied', 'granted', true],
      ['never_ask_again', 'denied', false],
    ])('maps fine %s and coarse %s to %s', async (fine, coarse, isGranted) => {
      permissionsModule.requestMultiplePermissions.mockResolvedValue({
        'android.permission.ACCESS_FINE_LOCATION': fine,
        'android.permission.ACCESS_COARSE_LOCATION': coarse,
      });

      expect(await geolocation.requestPermission()).toBe(isGranted);
    });
  });
});
