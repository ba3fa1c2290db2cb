import { createPlace } from '../../test/createPlace';
import { METERS_PER_LATITUDE_DEGREE } from './geo';
import { findNearestPlace } from './nearestPlace';

const CENTER = { lat: 41.9, lng: -87.66 };

function createPlaceAt(metersNorth: number) {
  return createPlace(`${metersNorth} m north`, {
    location: {
      ...CENTER,
      lat: CENTER.lat + metersNorth / METERS_PER_LATITUDE_DEGREE,
    },
  });
}

it('picks the nearest of several places', () => {
  const places = [200, -40, 90].map(createPlaceAt);

  expect(findNearestPlace(places, CENTER)?.name).toBe('-40 m north');
});

it('finds a place just within 300 m', () => {
  expect(findNearestPlace([createPlaceAt(299)], CENTER)).not.toBeNull();
});

it('finds no place just beyond 300 m', () => {
  expect(findNearestPlace([createPlaceAt(301)], CENTER)).toBeNull();
});

it('ignores a place that has only a location hint', () => {
  const place = createPlace('Unpinned', {
    location: null,
    locationHint: CENTER,
  });

  expect(findNearestPlace([place], CENTER)).toBeNull();
});

it('finds a place across the antimeridian', () => {
  const place = createPlace('Taveuni', {
    location: { lat: -16.8, lng: -179.9995 },
  });

  expect(findNearestPlace([place], { lat: -16.8, lng: 179.9995 })).toBe(place);
});
