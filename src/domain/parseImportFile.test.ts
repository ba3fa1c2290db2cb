import expectedFiles from '../../test/fixtures/import/expected.json';
import {
  parseImportFixture,
  parseValidFile,
  readImportFixture,
} from '../../test/importFixtures';
import type { Coordinates } from './geo';
import { parseSharedPlace } from './parseSharedPlace';

interface ExpectedPlace {
  name: string | null;
  lat: number | null;
  lng: number | null;
  note: string | null;
  locationHint?: Coordinates;
  tags?: string[];
  list?: string;
  city?: string;
  visitDates?: string[];
}

const fixtures = Object.entries<{ format: string; places: ExpectedPlace[] }>(
  expectedFiles,
);

function matchCoordinates(
  lat: number | null = null,
  lng: number | null = null,
): Record<string, unknown> | null {
  return lat === null || lng === null
    ? null
    : { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
}

describe('parseImportFile', () => {
  it.each(fixtures)('reads the places of %s', (fileName, expected) => {
    const { format, places } = parseImportFixture(fileName);

    expect(format).toBe(expected.format);
    expect(places).toMatchObject(
      expected.places.map(place => ({
        name: place.name,
        note: place.note,
        location: matchCoordinates(place.lat, place.lng),
        locationHint: matchCoordinates(
          place.locationHint?.lat,
          place.locationHint?.lng,
        ),
        areaName: place.city ?? null,
        visitDates: place.visitDates ?? [],
        ...(place.tags && { listNames: place.tags }),
        ...(place.list && { listNames: [place.list] }),
      })),
    );
  });

  it.each(fixtures)(
    'chooses the format of %s by content',
    (fileName, expected) => {
      expect(
        parseValidFile(readImportFixture(fileName), 'download.txt').format,
      ).toBe(expected.format);
    },
  );

  it.each([
    ['takeout-saved-places-new.json', 4, 'noNameOrLocation', null],
    ['takeout-list-want-to-go.csv', 7, 'webPage', 'Ten soups for winter'],
    ['google-my-maps.kml', 3, 'notAPoint', 'Route to dinner'],
  ])('reports the skipped row of %s', (fileName, rowNumber, reason, name) => {
    expect(parseImportFixture(fileName).skippedRows).toEqual([
      { fileName, rowNumber, reason, name },
    ]);
  });

  it("merges Beli's categories by relative position", () => {
    expect(parseImportFixture('beli-rankings.csv').places).toMatchObject([
      {
        rankPosition: 0.25,
        status: 'been',
        category: 'restaurant',
        cuisines: [],
      },
      {
        rankPosition: 0.75,
        status: 'been',
        category: 'restaurant',
        cuisines: [],
      },
      {
        rankPosition: 0.5,
        status: 'been',
        category: 'cafe',
        cuisines: ['Bakery'],
      },
    ]);
  });

  it("gives the places of Mapstr's two files the same sourceRefs", () => {
    const getRefs = (fileName: string) =>
      parseImportFixture(fileName).places.map(place => place.sourceRef);

    expect(getRefs('mapstr.csv')).toEqual(getRefs('mapstr.geojson'));
    expect(getRefs('mapstr.csv')).not.toContain(null);
  });

  it('gives a Takeout row the sourceRef of a share of the same place', () => {
    const share = parseSharedPlace({
      url: 'https://maps.google.com/?cid=6637599975709292273',
    });

    expect(share.sourceRef).not.toBeNull();
    expect(
      parseImportFixture('takeout-saved-places-new.json').places[2]?.sourceRef,
    ).toBe(share.sourceRef);
  });

  it('reads a Takeout review as a Been place with a note', () => {
    const properties = {
      date: '2025-03-14T11:02:09Z',
      google_maps_url: 'https://maps.google.com/?cid=42',
      location: { name: 'Fig' },
      five_star_rating_published: 5,
      review_text_published: 'Superb',
    };

    expect(
      parseValidFile(JSON.stringify({ features: [{ properties }] })).places,
    ).toMatchObject([
      {
        name: 'Fig',
        status: 'been',
        note: 'Superb',
        savedAt: '2025-03-14T11:02:09.000Z',
      },
    ]);
  });

  it('reads GeoJSON coordinates that are written as strings', () => {
    const geometry = { type: 'point', coordinates: ['2.5', '48.5'] };

    expect(
      parseValidFile(JSON.stringify({ features: [{ geometry }] })).places,
    ).toMatchObject([{ location: { lat: 48.5, lng: 2.5 } }]);
  });

  it('reads the category of an Organic Maps bookmark', () => {
    expect(parseImportFixture('organic-maps-backup.kmz').places).toMatchObject([
      { category: 'bar', cuisines: [] },
      { category: 'cafe', cuisines: ['Bakery'] },
    ]);
  });

  it('reads our own places CSV', () => {
    expect(parseImportFixture('platemark-places.csv')).toMatchObject({
      format: 'platemark-csv',
      places: [
        {
          name: '+39 Trattoria',
          status: 'been',
          rankPosition: 0.75,
          category: 'restaurant',
          cuisines: ['Italian', 'Burger'],
          price: 3,
          areaName: 'Pilsen, Chicago',
          location: { lat: 41.85612, lng: -87.65631 },
          listNames: ['Date night', 'Cheap, cheerful'],
          visitDates: ['2026-03-01'],
          note: '=best tiramisu',
          sourceUrl: 'https://maps.google.com/?cid=42',
          sourceRef: 'google:42',
          savedAt: '2025-08-17T02:11:45.503Z',
          platemarkId: '0b6f1f0e-0001',
        },
        { name: "'t Zusje", rankPosition: 0.25, category: 'bar' },
        {
          name: 'Dropped pin',
          status: 'want',
          rankPosition: null,
          sourceRef: 'platemark:0b6f1f0e-0003',
        },
      ],
    });
  });
});
