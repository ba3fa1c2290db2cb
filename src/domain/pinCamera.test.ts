import {
  applyReportedCamera,
  getPinLocation,
  getStartCamera,
} from './pinCamera';

const PIN = { lat: 41.9, lng: -87.6 };
const HINT = { lat: 48.85, lng: 2.35 };
const DEVICE_POSITION = { lat: 51.5, lng: -0.12 };
const CITY_CAMERA = { center: { lat: 35.68, lng: 139.69 }, zoom: 13 };
const COUNTRY_CAMERA = { ...CITY_CAMERA, zoom: 5 };
const UNPINNED = { location: null, locationHint: null };

describe('getStartCamera', () => {
  it('prefers the pin to the hint', () => {
    const place = { location: PIN, locationHint: HINT };
    expect(getStartCamera(place, CITY_CAMERA, null).center).toBe(PIN);
  });

  it('prefers the hint to the last camera', () => {
    const place = { location: null, locationHint: HINT };
    expect(getStartCamera(place, CITY_CAMERA, null).center).toBe(HINT);
  });

  it('prefers the last camera to the device position', () => {
    const camera = getStartCamera(UNPINNED, CITY_CAMERA, DEVICE_POSITION);
    expect(camera.center).toEqual(CITY_CAMERA.center);
  });

  it('uses the device position when the last camera is far out', () => {
    const camera = getStartCamera(UNPINNED, COUNTRY_CAMERA, DEVICE_POSITION);
    expect(camera.center).toBe(DEVICE_POSITION);
  });

  it('suggests no pin when nothing is known', () => {
    expect(getPinLocation(getStartCamera(UNPINNED, null, null))).toBeNull();
  });
});

describe('getPinLocation', () => {
  it('refuses a camera that is far out', () => {
    expect(getPinLocation(COUNTRY_CAMERA)).toBeNull();
  });

  it('refuses 0,0', () => {
    expect(getPinLocation({ center: { lat: 0, lng: 0 }, zoom: 16 })).toBeNull();
  });
});

describe('applyReportedCamera', () => {
  const current = { center: PIN, zoom: 16 };

  it('ignores a rounding error in the centre', () => {
    const reported = { center: { ...PIN, lat: PIN.lat + 1e-9 }, zoom: 18 };
    expect(applyReportedCamera(current, reported)).toEqual({
      center: PIN,
      zoom: 18,
    });
  });

  it('follows a real move', () => {
    expect(applyReportedCamera(current, CITY_CAMERA)).toEqual(CITY_CAMERA);
  });
});
