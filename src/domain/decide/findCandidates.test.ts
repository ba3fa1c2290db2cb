import { createDecideContext } from '../../../test/createDecideContext';
import { createPlace } from '../../../test/createPlace';
import { WICKER_PARK } from '../../../test/seed';
import type { Place } from '../place';
import { createDefaultFilters, type DecideFilters } from './filters';
import { findCandidates, findNarrowestFilter } from './findCandidates';

const NEW = createDefaultFilters('new');
const FAVOURITE = createDefaultFilters('favourite');
const TWO_KM_NORTH = { ...WICKER_PARK, lat: WICKER_PARK.lat + 0.018 };

const PLACES = [
  createPlace('Slice', {
    cuisines: ['pizza'],
    price: 1,
    location: WICKER_PARK,
    areaName: 'Wicker Park',
  }),
  createPlace('Supra', {
    cuisines: ['Wine', 'Georgian'],
    price: 3,
    location: TWO_KM_NORTH,
  }),
  createPlace('Kettle', { category: 'cafe' }),
  createPlace('Tbilisi', {
    status: 'been',
    cuisines: ['GEORGIAN'],
    personIds: ['maya'],
  }),
];

function findNames(filters: DecideFilters, places: readonly Place[]) {
  return findCandidates(filters, createDecideContext(places)).map(
    ({ place }) => place.name,
  );
}

function createRankedPlaces(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createPlace(`#${index + 1}`, {
      status: 'been',
      price: index === 0 ? 4 : 1,
    }),
  );
}

it.each<[Partial<DecideFilters>, string[]]>([
  [{}, ['Slice', 'Supra', 'Kettle']],
  [{ mood: 'comfort' }, ['Slice']],
  [{ mood: 'adventurous' }, ['Supra']],
  [{ mood: 'quick' }, ['Slice', 'Kettle']],
  [{ mood: 'celebrate' }, ['Supra']],
  [{ maxPrice: 2 }, ['Slice']],
  [{ maxPrice: 4 }, ['Slice', 'Supra']],
  [{ area: 1000 }, ['Slice']],
  [{ area: 3000 }, ['Slice', 'Supra']],
  [{ area: 'WICKER PARK' }, ['Slice']],
  [{ personId: 'maya' }, ['Supra']],
  [{ personId: 'maya', maxPrice: 2 }, []],
  [{ mode: 'favourite', personId: 'maya' }, ['Tbilisi']],
  [{ mode: 'favourite', personId: 'theo' }, []],
])('matches %j', (filters, expectedNames) => {
  expect(findNames({ ...NEW, ...filters }, PLACES)).toEqual(expectedNames);
});

it('matches nothing within a radius of an unknown position', () => {
  const context = { ...createDecideContext(PLACES), position: null };

  expect(findCandidates({ ...NEW, area: 10_000 }, context)).toEqual([]);
});

it('rounds the top third up', () => {
  expect(findNames(FAVOURITE, createRankedPlaces(7))).toEqual([
    '#1',
    '#2',
    '#3',
  ]);
});

it('takes the top third before filtering', () => {
  expect(
    findNames({ ...FAVOURITE, maxPrice: 1 }, createRankedPlaces(6)),
  ).toEqual(['#2']);
});

describe('findNarrowestFilter', () => {
  it('names the filter that excludes the most', () => {
    const filters = { ...NEW, maxPrice: 4, mood: 'comfort' } as const;

    expect(findNarrowestFilter(filters, createDecideContext(PLACES))).toEqual({
      filterName: 'mood',
      excludedCount: 2,
      relaxedMatchCount: 2,
    });
  });

  it('prefers a filter whose removal adds a match', () => {
    const context = createDecideContext([
      createPlace('Distant', { cuisines: ['Pizza'], price: 1 }),
      createPlace('Expensive 1', { price: 4, location: WICKER_PARK }),
      createPlace('Expensive 2', { price: 4, location: WICKER_PARK }),
    ]);
    const filters = {
      ...NEW,
      mood: 'comfort',
      maxPrice: 1,
      area: 1000,
    } as const;

    expect(findNarrowestFilter(filters, context)?.filterName).toBe('area');
  });

  it('is null when no filter excludes a place', () => {
    const filters = { ...FAVOURITE, personId: 'maya' };

    expect(
      findNarrowestFilter(filters, createDecideContext(PLACES)),
    ).toBeNull();
  });
});
