import fc from 'fast-check';
import {
  createDuplicateIndex,
  filterPlacesInDuplicateRadius,
  isDuplicate,
} from './duplicates';
import { METERS_PER_LATITUDE_DEGREE } from './geo';

function createIdentity(
  name: string,
  northMeters: number | null,
  sourceRef: string | null = null,
) {
  const location =
    northMeters === null
      ? null
      : { lat: 41.9 + northMeters / METERS_PER_LATITUDE_DEGREE, lng: -87.6 };
  return { name, location, sourceRef };
}

describe('isDuplicate', () => {
  const saved = createIdentity('Osteria', 0, 'ref');

  it('matches the same name in another case within 50 m', () => {
    expect(isDuplicate(saved, createIdentity(' OSTERIA', 49))).toBe(true);
  });

  it('does not match a branch beyond 50 m', () => {
    expect(isDuplicate(saved, createIdentity('Osteria', 51, 'ref'))).toBe(
      false,
    );
  });

  it('does not match a neighbour with another name', () => {
    expect(isDuplicate(saved, createIdentity('Taqueria', 5))).toBe(false);
  });

  it('matches a place without a pin by sourceRef', () => {
    expect(isDuplicate(saved, createIdentity('Other', null, 'ref'))).toBe(true);
  });

  it('does not match two null sourceRefs', () => {
    const unpinned = createIdentity('Osteria', null);

    expect(isDuplicate(unpinned, unpinned)).toBe(false);
  });
});

describe('createDuplicateIndex', () => {
  const identity = fc
    .tuple(
      fc.constantFrom('a', 'A', 'b'),
      fc.option(fc.integer({ min: -300, max: 300 })),
      fc.constantFrom('x', 'y', null),
    )
    .map(fields => createIdentity(...fields));

  it('finds a duplicate exactly when comparing every pair does', () => {
    fc.assert(
      fc.property(fc.array(identity), identity, (places, candidate) => {
        const match = createDuplicateIndex(places).findDuplicate(candidate);

        expect(match !== null).toBe(
          places.some(place => isDuplicate(place, candidate)),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('filterPlacesInDuplicateRadius', () => {
  it.each([-30, 0, 30])(
    'keeps the places within 50 m of a location %d m from a band boundary',
    offset => {
      const places = [-51, -49, 49, 51].map(meters =>
        createIdentity(`${meters}`, offset + meters),
      );
      const location = {
        lat: 41.9 + offset / METERS_PER_LATITUDE_DEGREE,
        lng: -87.6,
      };

      const nearby = filterPlacesInDuplicateRadius(places, [location]);

      expect(nearby.map(place => place.name)).toEqual(['-49', '49']);
    },
  );
});
