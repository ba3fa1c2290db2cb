import { createDecideContext } from '../../../test/createDecideContext';
import { createPlace } from '../../../test/createPlace';
import { WICKER_PARK } from '../../../test/seed';
import type { Place } from '../place';
import { chooseReasons, type Reason } from './chooseReasons';
import { createDefaultFilters, type DecideFilters } from './filters';

const NOW = new Date('2027-01-15T19:30:00-06:00');
const OCTOBER = '2026-10-10T19:30:00-05:00';

function getReasons(
  suggested: Place[],
  filters: DecideFilters,
  otherPlaces: Place[] = [],
) {
  return chooseReasons(suggested, filters, {
    ...createDecideContext([...otherPlaces, ...suggested]),
    now: NOW,
    dishNames: new Map([['Saffron', 'Shakshuka']]),
  }).map(suggestion => suggestion.reason);
}

it('gives favourites reasons of different kinds', () => {
  const places = ['Almanac', 'Saffron', 'Osteria'].map(name =>
    createPlace(name, { status: 'been', lastVisitDate: OCTOBER }),
  );

  expect(getReasons(places, createDefaultFilters('favourite'))).toEqual([
    { kind: 'notSince', date: OCTOBER },
    { kind: 'orderAgain', dishName: 'Shakshuka' },
    { kind: 'rank', rank: 3 },
  ]);
});

it('says that a favourite was visited recently', () => {
  const date = '2027-01-14T19:30:00-06:00';
  const place = createPlace('Saffron', { status: 'been', lastVisitDate: date });

  expect(getReasons([place], createDefaultFilters('favourite'))).toEqual([
    { kind: 'visitedRecently', date },
  ]);
});

describe('a new place', () => {
  const OSTERIA = createPlace('Osteria', {
    status: 'been',
    cuisines: ['Italian'],
    personIds: ['maya'],
  });

  it.each<[Partial<Place>, string | null, Partial<Reason>]>([
    [
      { cuisines: ['Italian'] },
      'maya',
      { kind: 'sharedCuisine', cuisine: 'Italian' },
    ],
    [
      { cuisines: ['Italian'] },
      null,
      { kind: 'likeFavourite', favouriteName: 'Osteria' },
    ],
    [{ cuisines: ['Thai'] }, null, { kind: 'untriedCuisine', cuisine: 'Thai' }],
    [{ location: WICKER_PARK }, null, { kind: 'nearby' }],
    [{}, null, { kind: 'savedIn' }],
  ])(
    'with %j and the person %j has the reason %j',
    (fields, personId, expected) => {
      const filters = { ...createDefaultFilters('new'), personId };

      expect(
        getReasons([createPlace('New', fields)], filters, [OSTERIA]),
      ).toMatchObject([expected]);
    },
  );
});
