import fc from 'fast-check';
import { createRandom } from '../../../dev/random';
import { createDecideContext } from '../../../test/createDecideContext';
import { createPlace } from '../../../test/createPlace';
import { WICKER_PARK } from '../../../test/seed';
import { getDistanceMeters } from '../geo';
import { CATEGORIES, PLACE_STATUSES, PRICES, type Place } from '../place';
import {
  drawSuggestions,
  EMPTY_DRAW,
  refillSuggestions,
} from './drawSuggestions';
import {
  createDefaultFilters,
  DECIDE_MODES,
  MOODS,
  RADII_METERS,
  type DecideFilters,
} from './filters';
import { findCandidates } from './findCandidates';

const NOW = new Date('2027-01-15T19:30:00-06:00');
const THIRTEEN_DAYS_AGO = '2027-01-02T19:30:00-06:00';
const FIFTEEN_DAYS_AGO = '2026-12-31T19:30:00-06:00';

function createCandidates(
  names: string[],
  lastVisitDate: string | null = null,
) {
  return names.map(name => ({
    place: createPlace(name, { lastVisitDate }),
    weight: 1,
  }));
}

it('draws no more than there are candidates', () => {
  const draw = drawSuggestions(
    createCandidates(['A']),
    EMPTY_DRAW,
    NOW,
    createRandom(1),
  );

  expect(draw.placeIds).toEqual(['A']);
});

it('fills only the remaining cards with places visited in the last 14 days', () => {
  const candidates = [
    ...createCandidates(
      ['Recent 1', 'Recent 2', 'Recent 3'],
      THIRTEEN_DAYS_AGO,
    ),
    ...createCandidates(['A', 'B'], FIFTEEN_DAYS_AGO),
  ];

  const draw = drawSuggestions(candidates, EMPTY_DRAW, NOW, () => 0);

  expect(draw.placeIds).toEqual(['A', 'B', 'Recent 1']);
});

it('shows every place once before it repeats one', () => {
  const names = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I'];
  const candidates = createCandidates(names);
  const random = createRandom(1);

  const first = drawSuggestions(candidates, EMPTY_DRAW, NOW, random);
  const second = drawSuggestions(candidates, first, NOW, random);
  const third = drawSuggestions(candidates, second, NOW, random);

  expect([first, second, third].flatMap(draw => draw.placeIds).sort()).toEqual(
    names,
  );
});

it('replaces the visible cards after every place has been shown', () => {
  const previous = {
    placeIds: ['A', 'B', 'C'],
    shownIds: new Set(['A', 'B', 'C', 'D', 'E', 'F']),
  };

  const draw = drawSuggestions(
    createCandidates(['A', 'B', 'C', 'D', 'E', 'F']),
    previous,
    NOW,
    () => 0,
  );

  expect(draw.placeIds).toEqual(['D', 'E', 'F']);
});

it('refills only the card whose place stopped matching', () => {
  const previous = { ...EMPTY_DRAW, placeIds: ['C', 'B', 'A'] };

  const draw = refillSuggestions(
    createCandidates(['A', 'C', 'D', 'E']),
    previous,
    NOW,
    () => 0,
  );

  expect(draw.placeIds).toEqual(['C', 'A', 'D']);
});

it('draws higher ranks more often', () => {
  const places = Array.from({ length: 15 }, (_, index) =>
    createPlace(`#${index + 1}`, { status: 'been' }),
  );
  const candidates = findCandidates(
    createDefaultFilters('favourite'),
    createDecideContext(places),
  );

  fc.assert(
    fc.property(fc.nat(10_000), seed => {
      const random = createRandom(seed);
      const drawnIds = Array.from({ length: 3000 }).flatMap(
        () => drawSuggestions(candidates, EMPTY_DRAW, NOW, random).placeIds,
      );
      const countDraws = (id: string) =>
        drawnIds.filter(drawnId => drawnId === id).length;

      const mostDrawnFirst = [...new Set(drawnIds)].sort(
        (first, second) => countDraws(second) - countDraws(first),
      );
      expect(mostDrawnFirst).toEqual(['#1', '#2', '#3', '#4', '#5']);
    }),
    { seed: 3, numRuns: 10 },
  );
});

describe('with any diary and filters', () => {
  const placesArbitrary = fc
    .array(
      fc.record({
        status: fc.constantFrom(...PLACE_STATUSES),
        category: fc.constantFrom(...CATEGORIES),
        cuisines: fc.subarray(['Pizza', 'Georgian', 'Thai']),
        price: fc.constantFrom(null, ...PRICES),
        areaName: fc.constantFrom(null, 'Pilsen', 'Loop'),
        personIds: fc.subarray(['maya', 'theo']),
        lastVisitDate: fc.constantFrom(
          null,
          THIRTEEN_DAYS_AGO,
          FIFTEEN_DAYS_AGO,
        ),
        location: fc.option(
          fc.integer({ min: -100, max: 100 }).map(offset => ({
            lat: WICKER_PARK.lat + offset / 1000,
            lng: WICKER_PARK.lng + offset / 1000,
          })),
        ),
      }),
      { maxLength: 60, size: 'max' },
    )
    .map(records =>
      records.map((fields, index) => createPlace(`Place ${index}`, fields)),
    );

  const filtersArbitrary = fc.record({
    mode: fc.constantFrom(...DECIDE_MODES),
    mood: fc.option(fc.constantFrom(...MOODS), { freq: 2 }),
    maxPrice: fc.option(fc.constantFrom(...PRICES), { freq: 2 }),
    area: fc.option(fc.constantFrom('Pilsen', ...RADII_METERS), { freq: 2 }),
    personId: fc.constantFrom(null, 'maya'),
  });

  /** Restates the rules without the code under test. */
  function isExpectedMatch(
    place: Place,
    places: Place[],
    { mode, mood, maxPrice, area, personId }: DecideFilters,
  ) {
    const ranked = places.filter(other => other.status === 'been');
    const moodMatches = {
      comfort: place.cuisines.includes('Pizza'),
      adventurous: place.cuisines.includes('Georgian'),
      quick: place.category === 'cafe' || place.price === 1,
      celebrate: (place.price ?? 0) >= 3,
    };
    const distance = place.location
      ? getDistanceMeters(WICKER_PARK, place.location)
      : Infinity;
    const companionPlaces = places.filter(other =>
      other.personIds.includes(personId ?? ''),
    );
    const sharedCuisines = companionPlaces.flatMap(other => other.cuisines);
    return [
      mode === 'new'
        ? place.status === 'want'
        : ranked.slice(0, Math.ceil(ranked.length / 3)).includes(place),
      !mood || moodMatches[mood],
      !maxPrice || (place.price ?? Infinity) <= maxPrice,
      !area ||
        (typeof area === 'number' ? distance <= area : place.areaName === area),
      !personId ||
        (mode === 'new'
          ? place.cuisines.some(cuisine => sharedCuisines.includes(cuisine))
          : companionPlaces.includes(place)),
    ].every(Boolean);
  }

  it('suggests up to three distinct places that satisfy every filter', () => {
    fc.assert(
      fc.property(
        placesArbitrary,
        filtersArbitrary,
        fc.nat(10_000),
        (places, filters, seed) => {
          const candidates = findCandidates(
            filters,
            createDecideContext(places),
          );

          const { placeIds } = drawSuggestions(
            candidates,
            EMPTY_DRAW,
            NOW,
            createRandom(seed),
          );

          const expectedIds = places
            .filter(place => isExpectedMatch(place, places, filters))
            .map(place => place.id);
          expect(expectedIds).toEqual(expect.arrayContaining([...placeIds]));
          expect(new Set(placeIds).size).toBe(Math.min(3, expectedIds.length));
        },
      ),
      { seed: 3, numRuns: 500 },
    );
  });
});
