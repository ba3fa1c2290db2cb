import { createPlace } from '../../test/createPlace';
import type { Place } from './place';
import { searchPlaces } from './searchPlaces';

function searchNames(places: Place[], query: string): string[] {
  return searchPlaces(places, query).map(place => place.name);
}

describe('searchPlaces', () => {
  const trattoria = createPlace('Da Enzo', {
    cuisines: ['Italian', 'Pasta'],
    areaName: 'Trastevere, Rome',
    note: 'Order the\nartichokes',
  });
  const places = [createPlace('Noodle Bar'), trattoria];

  it.each([
    ['name', 'enz'],
    ['cuisines', 'pasta'],
    ['area', 'rome'],
    ['note', 'artichoke'],
  ])('matches the %s', (_field, query) => {
    expect(searchPlaces(places, query)).toEqual([trattoria]);
  });

  it('matches terms across fields, in any order', () => {
    expect(searchPlaces(places, 'rome  enzo italian')).toEqual([trattoria]);
  });

  it('requires every term', () => {
    expect(searchPlaces(places, 'enzo noodle')).toEqual([]);
  });

  it('does not match a term across the boundary of two fields', () => {
    expect(searchPlaces(places, 'enzoitalian')).toEqual([]);
  });

  it.each([
    ['Café Crème', 'CAFE CREME'],
    ['Cafe Creme', 'cafe\u0301'],
    ['Smørrebrød', 'smorrebrod'],
    ['Joe’s', 'joes'],
    ["Joe's", 'joe’s'],
    ['Пушкинъ', 'ПУШКИН'],
    ['鮨さいとう', 'さいとう'],
  ])('finds %s by %s', (name, query) => {
    expect(searchNames([createPlace(name)], query)).toEqual([name]);
  });

  it('treats pattern characters as text', () => {
    expect(searchPlaces(places, '.*')).toEqual([]);
  });

  it('orders name prefixes, then other name matches, then other fields', () => {
    const pizzerias = [
      createPlace('Lou', { cuisines: ['Pizza'] }),
      createPlace('Deep Pizza'),
      createPlace('Pizza Bella'),
    ];
    expect(searchNames(pizzerias, 'pizza')).toEqual([
      'Pizza Bella',
      'Deep Pizza',
      'Lou',
    ]);
  });

  it('keeps the input order among equal matches', () => {
    const bars = [createPlace('Bar Z'), createPlace('Bar A')];
    expect(searchPlaces(bars, 'bar')).toEqual(bars);
  });

  it('returns every place for a blank query', () => {
    expect(searchPlaces(places, '  ')).toEqual(places);
  });

  it('narrows the result as the query grows', () => {
    searchPlaces(places, 'n');
    expect(searchNames(places, 'noo')).toEqual(['Noodle Bar']);
  });

  it('widens the result after a backspace', () => {
    searchPlaces(places, 'nz');
    expect(searchPlaces(places, 'n')).toEqual(places);
  });

  it('matches the new name of an edited place', () => {
    searchPlaces([trattoria], 'enzo');
    const renamed = { ...trattoria, name: 'Da Teo' };
    expect(searchPlaces([renamed], 'teo')).toEqual([renamed]);
  });
});
