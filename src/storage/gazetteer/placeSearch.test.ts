import { readFileSync } from 'node:fs';
import { createPlace } from '../../../test/createPlace';
import { GAZETTEER_PATH } from '../../../test/nodeServices';
import { openSqliteConnection } from '../../../test/sqliteConnection';
import type { Coordinates } from '../../domain/geo';
import { NAME_TIERS, toAreaKey } from './format';
import { createPlaceSearch } from './placeSearch';
import { searchAreas } from './searchAreas';

const SOHO = { lat: 51.5136, lng: -0.134 };

const SAVED_PLACE = createPlace('Soho Diner');

const connection = openSqliteConnection(GAZETTEER_PATH, { readonly: true });
afterAll(() => connection.close());

function createFixture() {
  const openGazetteer = jest.fn(() => Promise.resolve(connection));
  const placeSearch = createPlaceSearch({
    openDiary: jest.fn(),
    openGazetteer,
  });
  return { placeSearch, openGazetteer };
}

async function searchLabels(
  query: string,
  origin: Coordinates | null = null,
): Promise<string[]> {
  const { areas } = await createFixture().placeSearch.search(query, [], origin);
  return areas.map(area => `${area.name}, ${area.description}`);
}

describe('findAreaName', () => {
  const { placeSearch } = createFixture();

  it.each([
    ['Soho, London', SOHO.lat, SOHO.lng],
    ['Trastevere, Rome', 41.8895, 12.47],
    ['Logan Square, Chicago', 41.923, -87.709],
    ['Ginza, Tokyo', 35.671, 139.765],
    ['Surry Hills, Sydney', -33.886, 151.211],
    ['Outram Park, Singapore', 1.282, 103.844],
  ])('names the neighbourhood %s with its city', async (expected, lat, lng) => {
    expect(await placeSearch.findAreaName({ lat, lng })).toBe(expected);
  });

  it.each([
    ['Hoboken', 40.744, -74.03],
    ['Oak Park', 41.885, -87.785],
  ])('keeps %s separate from the adjacent city', async (expected, lat, lng) => {
    expect(await placeSearch.findAreaName({ lat, lng })).toBe(expected);
  });

  it('names the containing city when no area is within 1.5 km', async () => {
    const pointOffshore = { lat: 41.89, lng: -87.58 };
    expect(await placeSearch.findAreaName(pointOffshore)).toBe('Chicago');
  });

  it('names the nearest settlement within 25 km', async () => {
    expect(await placeSearch.findAreaName({ lat: 78.4, lng: 15.65 })).toBe(
      'Longyearbyen',
    );
  });

  it('returns null when the nearest settlement is beyond 25 km', async () => {
    expect(
      await placeSearch.findAreaName({ lat: 78.47, lng: 15.65 }),
    ).toBeNull();
  });

  it.each([
    [90, 0],
    [-90, 180],
    [10, 180],
    [10, -180],
  ])('returns null at the edge of the grid, at %d, %d', async (lat, lng) => {
    expect(await placeSearch.findAreaName({ lat, lng })).toBeNull();
  });
});

describe('search', () => {
  it('returns saved places and areas', async () => {
    const { places, areas } = await createFixture().placeSearch.search(
      'soho',
      [SAVED_PLACE],
      SOHO,
    );
    expect(places).toEqual([SAVED_PLACE]);
    expect(areas[0]).toMatchObject({
      name: 'Soho',
      kind: 'neighbourhood',
      description: 'London, United Kingdom',
    });
  });

  it('returns the coordinates of an area', async () => {
    const { areas } = await createFixture().placeSearch.search(
      'florence',
      [],
      null,
    );
    expect(areas[0]?.location).toEqual({ lat: 43.7793, lng: 11.2463 });
  });

  it.each([
    ['Москва', 'Moscow'],
    ['서울', 'Seoul'],
    ['京都', 'Kyoto'],
    ['Firenze', 'Florence'],
    ['Venezia', 'Venice'],
    ['munchen', 'Munich'],
    ['KØBENHAVN', 'Copenhagen'],
    ['sao paulo', 'São Paulo'],
    ['saint louis', 'St. Louis'],
    ['chic', 'Chicago'],
  ])('finds %s as %s', async (query, expected) => {
    const { areas } = await createFixture().placeSearch.search(query, [], null);
    expect(areas[0]?.name).toBe(expected);
  });

  it.each([
    ['soho london', 'Soho, London, United Kingdom'],
    ['Soho, London, UK', 'Soho, London, United Kingdom'],
    ['london soho', 'Soho, London, United Kingdom'],
    ['soho lon', 'Soho, London, United Kingdom'],
    ['brera milano', 'Brera, Milan, Italy'],
    ['paris tx', 'Paris, Texas, United States'],
    ['san jose costa rica', 'San José, San José, Costa Rica'],
  ])('narrows %s by city, region or country', async (query, expected) => {
    expect((await searchLabels(query))[0]).toBe(expected);
  });

  it('orders by population without an origin', async () => {
    expect((await searchLabels('portland'))[0]).toBe(
      'Portland, Oregon, United States',
    );
  });

  it('favours an area near the origin', async () => {
    const labels = await searchLabels('portland', { lat: 43.9, lng: -70 });
    expect(labels[0]).toBe('Portland, Maine, United States');
  });

  it('matches only large cities by a one-letter prefix', async () => {
    const labels = await searchLabels('s', SOHO);
    expect(labels).toHaveLength(10);
    expect(labels).not.toContain('Soho, London, United Kingdom');
  });

  it('finds a small town with a two-letter name', async () => {
    const labels = await searchLabels('Ås', { lat: 59.66, lng: 10.79 });
    expect(labels[0]).toMatch(/^Ås, .*Norway$/);
  });

  it.each([
    '',
    ' , ',
    '\0',
    '%',
    '_',
    "'; DROP TABLE areas; --",
    'soho '.repeat(2000),
  ])('finds no area for text that names none (case %#)', async query => {
    // `search` would hide a failed statement behind an empty list.
    expect(await searchAreas(connection, query, SOHO)).toEqual([]);
  });
});

describe('opening the gazetteer', () => {
  it('waits for the first use', () => {
    expect(createFixture().openGazetteer).not.toHaveBeenCalled();
  });

  it('opens once for concurrent calls', async () => {
    const { placeSearch, openGazetteer } = createFixture();
    await Promise.all([
      placeSearch.findAreaName(SOHO),
      placeSearch.search('soho', [], null),
    ]);
    expect(openGazetteer).toHaveBeenCalledTimes(1);
  });

  it('still returns saved places when the open fails', async () => {
    const { placeSearch, openGazetteer } = createFixture();
    openGazetteer.mockRejectedValueOnce(new Error('disk full'));
    expect(await placeSearch.search('soho', [SAVED_PLACE], null)).toEqual({
      places: [SAVED_PLACE],
      areas: [],
    });
  });

  it('retries a failed open on the next call', async () => {
    const { placeSearch, openGazetteer } = createFixture();
    openGazetteer.mockRejectedValueOnce(new Error('disk full'));
    await expect(placeSearch.findAreaName(SOHO)).rejects.toThrow('disk full');
    expect(await placeSearch.findAreaName(SOHO)).toBe('Soho, London');
  });
});

describe('the database file', () => {
  it('is in rollback-journal mode', () => {
    const writeAndReadVersions = readFileSync(GAZETTEER_PATH).subarray(18, 20);
    expect([...writeAndReadVersions]).toEqual([1, 1]);
  });

  it('has the keys that toAreaKey computes', async () => {
    const rows = await connection.execute(
      `SELECT name, name_key FROM names JOIN areas ON areas.id = area_id
       WHERE tier = ${NAME_TIERS.major}`,
    );
    const storedKeys = new Set(rows.map(row => row.name_key));
    const computedKeys = rows.map(row => toAreaKey(String(row.name)));
    expect(computedKeys.length).toBeGreaterThan(5000);
    expect(computedKeys.filter(key => !storedKeys.has(key))).toEqual([]);
  });
});
