import fc from 'fast-check';
import shareCases from '../../test/fixtures/share-cases.json';
import { toCoordinates } from './geo';
import { parseSharedPlace } from './parseSharedPlace';
import { countCharacters } from './text';

const POSITION = { lat: 48.8566, lng: 2.3522 };
const SHORT_LINK = 'https://maps.app.goo.gl/Tn4vQe8ZkR2mWc7a6';

describe('parseSharedPlace', () => {
  it.each(shareCases)('reads the share $id', ({ input, expected }) => {
    const { name, location } = parseSharedPlace(input);

    expect(name).toBe(expected.name);
    expect(location === null).toBe(expected.lat === null);
    expect(location?.lat ?? 0).toBeCloseTo(expected.lat ?? 0, 5);
    expect(location?.lng ?? 0).toBeCloseTo(expected.lng ?? 0, 5);
  });

  it.each([
    'https://www.google.de/maps/search/48.8566,+2.3522',
    'https://www.google.com/maps/search/?api=1&query=48.8566%2C2.3522',
    'https://www.google.com/maps/place/A/data=!3d1.5!4d2.5!3m5!3d48.8566!4d2.3522',
    'www.google.com/maps?q=loc:48.8566,2.3522',
    'https://yandex.com.tr/maps/?pt=2.3522,48.8566,pm2rdm&ll=1.5,2.5',
    'https://yandex.ru/maps/?rtext=~48.8566,2.3522',
    'https://osmand.net/map?pin=48.8566,2.3522#9/1.5/2.5',
    'https://www.waze.com/live-map/directions?to=ll.48.8566%2C2.3522',
    'geo:48.8566,2.3522,35;u=10',
    'geo:1.5,2.5?q=48.8566,2.3522',
    'See you there (https://maps.apple.com/?ll=48.8566,2.3522).',
    'BEGIN:VCARD\nFN:A\nGEO:48.8566;2.3522\nEND:VCARD',
    '48,8566; 2,3522',
    '48,8566, 2,3522',
    'E 2.3522° N 48.8566°',
    'Meet me at 48.8566, 2.3522',
  ])('reads the position of %j', text => {
    expect(parseSharedPlace({ text })).toMatchObject({
      location: POSITION,
      locationHint: null,
    });
  });

  it.each([
    'https://maps.apple.com/?q=Soup&sll=48.8566,2.3522',
    'https://www.google.com/maps/@48.8566,2.3522,14z',
    'https://yandex.ru/maps/?ll=2.3522,48.8566',
    'https://www.openstreetmap.org/#map=14/48.8566/2.3522',
    'https://waze.com/ul?q=Soup&ll=48.8566,2.3522',
  ])('takes the map centre of %s only as a hint', text => {
    expect(parseSharedPlace({ text })).toMatchObject({
      location: null,
      locationHint: POSITION,
    });
  });

  it.each([
    'geo:0,0',
    'geo:91.5,10.5',
    '12,50',
    'Lunch for 12.50, 13.75 with tea',
    'https://google.com.food.example/maps?q=48.8566,2.3522',
    'https://www.google.com/maps?ftid=0x0:0x2a',
  ])('finds no position in %j', text => {
    expect(parseSharedPlace({ text })).toMatchObject({
      location: null,
      locationHint: null,
    });
  });

  it.each([
    ['a feature id', 'ftid=0x6b12ae37b47f5b37:0x8eaddfcd1b32ca52'],
    ['a place id', 'query_place_id=ChIJN1t_tDeuEmsRUsoyG83frY4'],
  ])('reads the hint and the cid of %s', (_description, parameter) => {
    const place = parseSharedPlace({
      url: `https://www.google.com/maps/search/?${parameter}`,
    });

    expect(place.locationHint?.lat).toBeCloseTo(-33.87, 1);
    expect(place.locationHint?.lng).toBeCloseTo(151.2, 1);
    expect(place.sourceRef).toBe('google:10281119596374313554');
  });

  it.each([
    [
      'https://maps.google.com/?cid=13902754418826630917',
      'google:13902754418826630917',
    ],
    ['https://maps.apple.com/place?place-id=I90D3', 'apple:I90D3'],
    ['https://yandex.ru/maps/org/chaynaya/100200/', 'yandex:100200'],
    ['https://www.openstreetmap.org/node/999', 'osm:node/999'],
    ['https://waze.com/ul?venue_id=1.2.3', 'waze:1.2.3'],
    [`FIG\n8 Example St, York\n${SHORT_LINK}`, 'name:fig|8 example st york'],
    [`Fig\n${SHORT_LINK}`, null],
  ])('derives the sourceRef of %j', (text, sourceRef) => {
    expect(parseSharedPlace({ text }).sourceRef).toBe(sourceRef);
  });

  it.each([
    [
      { text: `Gesetzte Markierung\nIn der Nähe von Berlin\n${SHORT_LINK}` },
      null,
    ],
    [
      {
        text: 'geo:48.8566,2.3522',
        subject: 'Hey, check out my pin in Organic Maps!',
      },
      null,
    ],
    [
      { text: `Check out Umber Spoon on Google Maps: ${SHORT_LINK}` },
      'Umber Spoon',
    ],
    [{ text: SHORT_LINK, subject: 'Umber Spoon - Google Maps' }, 'Umber Spoon'],
    [{ text: 'Umber Spoon\nLocation: geo:48.8566,2.3522?z=16' }, 'Umber Spoon'],
    [{ text: 'geo:0,0?q=48.8566,2.3522(Umber Spoon)' }, 'Umber Spoon'],
    [
      { text: 'Schau mal hier https://maps.apple.com/?q=Umber%20Spoon' },
      'Umber Spoon',
    ],
    [
      { url: 'https://www.google.com/maps/place/Brine%2C+Bread/' },
      'Brine, Bread',
    ],
    [
      {
        text: 'Brine, Bread',
        url: 'https://maps.google.com/?q=Brine,+Bread,+3+Quay',
      },
      'Brine, Bread',
    ],
  ])('reads the name of %j', (content, name) => {
    expect(parseSharedPlace(content).name).toBe(name);
  });

  it.each([
    'file:///notes.txt',
    'intent://maps',
    'platemark://log-visit',
    'tel:5550100',
  ])('does not keep %s as the source link', url => {
    expect(parseSharedPlace({ url }).sourceUrl).toBeNull();
  });

  it('prefers a map link to a website', () => {
    expect(
      parseSharedPlace({ text: `https://food.example/ ${SHORT_LINK}` })
        .sourceUrl,
    ).toBe(SHORT_LINK);
  });

  it('reads the link that follows a vCard', () => {
    const text = `BEGIN:VCARD\nFN:Fig\nEND:VCARD\n${SHORT_LINK}`;

    expect(parseSharedPlace({ text })).toMatchObject({
      name: 'Fig',
      sourceUrl: SHORT_LINK,
    });
  });

  it('returns only nulls for an empty share', () => {
    expect(Object.values(parseSharedPlace({ text: null }))).toEqual([
      null,
      null,
      null,
      null,
      null,
    ]);
  });

  it('finds the link at the end of 1 MB of text', () => {
    const place = parseSharedPlace({
      text: `${'a'.repeat(1_000_000)} ${SHORT_LINK}`,
    });

    expect(place).toMatchObject({
      name: 'a'.repeat(80),
      sourceUrl: SHORT_LINK,
    });
  });

  it('returns valid fields for any mutation of a share', () => {
    const texts = shareCases.map(({ input }) =>
      Object.values(input).join('\n'),
    );
    const insertions = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('%', '%E0', '\0', '(', ',', '0x', '9'),
    );

    fc.assert(
      fc.property(
        fc.constantFrom(...texts),
        fc.nat(),
        fc.nat(10),
        insertions,
        (original, offset, count, insertion) => {
          const start = offset % original.length;
          const text =
            original.slice(0, start) +
            insertion +
            original.slice(start + count);

          const { name, location, sourceUrl } = parseSharedPlace({ text });

          expect(countCharacters(name ?? '')).toBeLessThanOrEqual(80);
          expect(location && toCoordinates(location.lat, location.lng)).toEqual(
            location,
          );
          expect(sourceUrl ?? 'geo:').toMatch(/^(https?|geo):/i);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
