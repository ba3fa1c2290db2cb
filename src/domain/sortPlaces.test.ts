import { createPlace } from '../../test/createPlace';
import type { Place } from './place';
import { sortByDateAdded, sortByDistance } from './sortPlaces';

const ORIGIN = { lat: 41.9, lng: -87.66 };

const getNames = (places: Place[]) => places.map(place => place.name);

it('sorts by distance, with places that have no location last', () => {
  const places = [
    createPlace('Unpinned'),
    createPlace('Far', { location: { lat: 42.5, lng: -87.66 } }),
    createPlace('Near', { location: { lat: 41.91, lng: -87.66 } }),
  ];

  expect(getNames(sortByDistance(places, ORIGIN))).toEqual([
    'Near',
    'Far',
    'Unpinned',
  ]);
});

it('sorts by createdAt, newest first', () => {
  const places = [
    createPlace('New', { createdAt: '2026-06-01T12:00:00.000Z' }),
    createPlace('Old'),
  ];

  expect(getNames(sortByDateAdded(places))).toEqual(['New', 'Old']);
});

it('puts the later of two places with the same createdAt first', () => {
  const places = [createPlace('First'), createPlace('Second')];

  expect(getNames(sortByDateAdded(places))).toEqual(['Second', 'First']);
});
