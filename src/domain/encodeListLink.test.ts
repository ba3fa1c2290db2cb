import fc from 'fast-check';
import { Base64 } from 'js-base64';
import { inflate } from 'pako';
import { requireValue } from '../../dev/requireValue';
import { createPlace } from '../../test/createPlace';
import { normalizeCuisines } from './cuisines';
import { decodeListLink } from './decodeListLink';
import { encodeListLink } from './encodeListLink';
import { LIST_LINK_PREFIX, type SharedList } from './listLink';
import { PRICES } from './place';
import { succeed } from './result';
import { cleanText } from './text';

const LOCATION = { lat: 41.9088, lng: -87.6796 };

function createPinnedPlaces(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createPlace(`Place ${index + 1}`, { location: LOCATION }),
  );
}

function decodeValidLink(url: string): SharedList {
  return requireValue(decodeListLink(url));
}

const createNameArbitrary = (maxLength: number) =>
  fc
    .string({ unit: 'binary', maxLength, size: 'max' })
    .map(cleanText)
    .filter(Boolean);

const createDegreesArbitrary = (limit: number) =>
  fc
    .integer({ min: -limit * 1e5, max: limit * 1e5 })
    .filter(Boolean)
    .map(units => units / 1e5);

it('holds only the name, and each place’s name, coordinates, cuisines and price', () => {
  const place = createPlace('Lula', {
    location: { lat: 41.9277649, lng: -87.7067851 },
    cuisines: ['Brunch'],
    price: 2,
    status: 'been',
    note: 'Private',
    areaName: 'Logan Square',
    personIds: ['maya'],
    visitCount: 3,
    cover: { fileName: 'a.jpg', thumbnailFileName: 'b.jpg' },
  });

  const { url } = encodeListLink('Sundays', [place]);

  const bytes = Base64.toUint8Array(url.slice(LIST_LINK_PREFIX.length));
  expect(inflate(bytes, { toText: true })).toBe(
    '{"v":1,"name":"Sundays","places":[{"n":"Lula","lat":41.92776,"lng":-87.70679,"c":["Brunch"],"p":2}]}',
  );
});

it('uses only URL-safe characters', () => {
  const { url } = encodeListLink('Sundays', createPinnedPlaces(50));

  expect(url).toMatch(/^platemark:\/\/list\?d=[\w-]+$/);
});

it('keeps the first 50 pinned places and counts the others', () => {
  const places = [createPlace('Unpinned'), ...createPinnedPlaces(53)];

  const link = encodeListLink('Everything', places);

  expect(link).toMatchObject({
    sharedCount: 50,
    unpinnedCount: 1,
    trimmedCount: 3,
  });
  expect(decodeValidLink(link.url).places.at(-1)?.name).toBe('Place 50');
});

it('trims a list until its link is small enough to decode', () => {
  const places = createPinnedPlaces(50).map((place, seed) => ({
    ...place,
    cuisines: fc.sample(createNameArbitrary(40), { seed, numRuns: 20 }),
  }));

  const link = encodeListLink('Everything', places);

  expect(link.trimmedCount).toBeGreaterThan(0);
  expect(decodeValidLink(link.url).places).toHaveLength(link.sharedCount);
});

it('round-trips any list of up to 50 pinned places, in any script, to 5 decimals', () => {
  const placeArbitrary = fc.record({
    name: createNameArbitrary(80),
    location: fc.record({
      lat: createDegreesArbitrary(90),
      lng: createDegreesArbitrary(180),
    }),
    cuisines: fc
      .array(createNameArbitrary(40), { maxLength: 2 })
      .map(normalizeCuisines),
    price: fc.constantFrom(null, ...PRICES),
  });

  fc.assert(
    fc.property(
      createNameArbitrary(40),
      fc.array(placeArbitrary, { maxLength: 50, size: 'max' }),
      (name, places) => {
        const { url } = encodeListLink(name, places);

        expect(decodeListLink(url)).toEqual(succeed({ name, places }));
      },
    ),
    { seed: 3, numRuns: 100 },
  );
});
