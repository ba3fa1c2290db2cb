import { createPlace } from '../../test/createPlace';
import { filterPlaces, type PlaceFilter } from './filterPlaces';

const PLACES = [
  createPlace('Osteria', {
    status: 'been',
    cuisines: ['Italian', 'Pizza'],
    price: 3,
    personIds: ['maya'],
  }),
  createPlace('Taqueria', { cuisines: ['Mexican'], price: 1 }),
  createPlace('Kettle', { category: 'cafe' }),
];
const LIST = { id: 'list', name: 'Tea', placeIds: ['Kettle'], createdAt: '' };

it.each<[string, PlaceFilter, string[]]>([
  ['no values', { prices: [] }, ['Osteria', 'Taqueria', 'Kettle']],
  ['status', { statuses: ['been'] }, ['Osteria']],
  ['category', { categories: ['cafe'] }, ['Kettle']],
  ['a second cuisine in another case', { cuisines: ['PIZZA'] }, ['Osteria']],
  ['any of several prices', { prices: [1, 3] }, ['Osteria', 'Taqueria']],
  ['person', { personIds: ['maya'] }, ['Osteria']],
  ['list', { lists: [LIST] }, ['Kettle']],
  ['an empty list', { lists: [{ ...LIST, placeIds: [] }] }, []],
  ['every field at once', { statuses: ['want'], prices: [1, 3] }, ['Taqueria']],
])('filters by %s', (_, filter, expectedNames) => {
  const names = filterPlaces(PLACES, filter).map(place => place.name);

  expect(names).toEqual(expectedNames);
});
