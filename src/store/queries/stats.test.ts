import {
  getPlace,
  seedPlace,
  seedRankedPlace,
  seedVisit,
  stagePhotos,
} from '../../../test/seed';
import { openStatsDiary } from '../../../test/statsDiary';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import type { RecapCardKind } from '../../domain/recap';
import { getRecap, getSpending, getStats, getVisitYears } from './stats';
import { getDayVisits, getVisit } from './visits';

let diary: TestDiary;

beforeAll(async () => {
  diary = await openStatsDiary();
});

it('lists the years that have visits, newest first', async () => {
  expect(await getVisitYears(diary)).toEqual([2027, 2026, 2025]);
});

it('finds the visits of a local day, newest first', async () => {
  const visits = await getDayVisits(diary, '2026-05-09');

  expect(visits.map(visit => getPlace(diary, visit.placeId).name)).toEqual([
    'Basilico',
    'Cantina',
  ]);
});

describe('getStats', () => {
  it.each([
    [null, 12, 5],
    [2025, 3, 2],
    [2026, 8, 3],
    [2027, 1, 1],
  ])(
    'totals year %s as %i visits and %i places',
    async (year, visitCount, placeCount) => {
      expect(await getStats(diary, year)).toMatchObject({
        visitCount,
        placeCount,
      });
    },
  );

  it('counts a visit for each cuisine of its place', async () => {
    expect((await getStats(diary, null)).cuisines).toEqual([
      { name: 'Italian', count: 6 },
      { name: 'Pizza', count: 5 },
      { name: 'Mexican', count: 4 },
      { name: 'French', count: 2 },
    ]);
  });

  it('counts companions by visit', async () => {
    expect((await getStats(diary, null)).companions).toEqual([
      { name: 'Theo', count: 4 },
      { name: 'Maya', count: 3 },
    ]);
  });

  it('counts the areas of Been places for all time, ignoring case', async () => {
    expect((await getStats(diary, null)).areas).toEqual([
      { name: 'West Town', count: 2 },
      { name: 'Chinatown', count: 1 },
      { name: 'Loop', count: 1 },
    ]);
  });

  it('limits cuisines, companions and areas to the year', async () => {
    expect(await getStats(diary, 2026)).toMatchObject({
      cuisines: [
        { name: 'Italian', count: 5 },
        { name: 'Pizza', count: 4 },
        { name: 'Mexican', count: 3 },
      ],
      companions: [
        { name: 'Maya', count: 3 },
        { name: 'Theo', count: 1 },
      ],
      areas: [{ name: 'West Town', count: 2 }],
    });
  });

  it('groups visits by their local date', async () => {
    const { visitCountsByDay } = await getStats(diary, 2026);

    expect(Object.fromEntries(visitCountsByDay)).toEqual({
      '2026-01-01': 1,
      '2026-03-07': 1,
      '2026-03-14': 1,
      '2026-03-21': 1,
      '2026-05-09': 2,
      '2026-05-30': 1,
      '2026-11-11': 1,
    });
  });

  it('gives a tie for best month to the most recent', async () => {
    expect((await getStats(diary, 2026)).bestMonth).toEqual({
      month: '2026-05',
      visitCount: 3,
    });
  });

  it('does not add up the same month of different years', async () => {
    expect((await getStats(diary, null)).bestMonth).toEqual({
      month: '2026-05',
      visitCount: 3,
    });
  });

  it('has no best month without visits', async () => {
    expect((await getStats(await openTestDiary(), null)).bestMonth).toBeNull();
  });

  it('unites two spellings of a cuisine', async () => {
    const otherDiary = await openTestDiary();
    for (const cuisine of ['Узбекская', 'узбекская']) {
      const placeId = await seedPlace(otherDiary, 'Plov', {
        cuisines: [cuisine],
      });
      await seedVisit(otherDiary, placeId);
    }

    expect((await getStats(otherDiary, null)).cuisines).toEqual([
      { name: 'Узбекская', count: 2 },
    ]);
  });
});

describe('getSpending', () => {
  it('adds up each month of a year in the given currency', async () => {
    expect(await getSpending(diary, 2026, 'USD')).toMatchObject({
      months: [
        { month: '2026-05', spent: 7825 },
        { month: '2026-03', spent: 4550 },
      ],
      totalSpent: 12375,
    });
  });

  it('adds up all time', async () => {
    expect((await getSpending(diary, null, 'USD')).totalSpent).toBe(26375);
  });

  it('averages over an amount of 0 but not over a blank one', async () => {
    expect((await getSpending(diary, 2026, 'USD')).averageSpent).toBe(3094);
  });

  it.each([
    ['USD', 2],
    ['EUR', 5],
  ])(
    'with %s excludes %i visits paid in other currencies',
    async (currency, expected) => {
      const spending = await getSpending(diary, 2026, currency);

      expect(spending.excludedVisitCount).toBe(expected);
    },
  );

  it('has no average without an amount in the currency', async () => {
    expect((await getSpending(diary, 2026, 'GBP')).averageSpent).toBeNull();
  });
});

describe('getRecap', () => {
  async function getCard(kind: RecapCardKind, source = diary) {
    const { cards } = await getRecap(source, 2026);
    return cards.find(card => card.kind === kind);
  }

  it('totals the year', async () => {
    expect(await getCard('visits')).toMatchObject({
      visitCount: 8,
      placeCount: 3,
    });
  });

  it('counts as new the places first visited that year', async () => {
    expect(await getCard('newPlaces')).toMatchObject({
      firstPlace: { name: 'Cantina' },
      places: [{ name: 'Cantina' }, { name: 'Enoteca' }],
    });
  });

  it('picks the highest-ranked place visited that year', async () => {
    expect(await getCard('topPlace')).toMatchObject({
      place: { name: 'Basilico' },
      rank: 2,
      rankedPlaceCount: 4,
      visitCount: 4,
    });
  });

  it('picks the most visited cuisine', async () => {
    expect(await getCard('topCuisine')).toMatchObject({
      cuisine: { name: 'Italian', count: 5 },
      runnersUp: [{ name: 'Pizza' }, { name: 'Mexican' }],
    });
  });

  it('picks the most frequent companion', async () => {
    expect(await getCard('topCompanion')).toMatchObject({
      companion: { name: 'Maya', count: 3 },
      runnersUp: [{ name: 'Theo' }],
    });
  });

  it('includes the visit count of every month with the best month', async () => {
    expect(await getCard('bestMonth')).toEqual({
      kind: 'bestMonth',
      month: '2026-05',
      visitCount: 3,
      visitCountsByMonth: new Map([
        ['2026-01', 1],
        ['2026-03', 3],
        ['2026-05', 3],
        ['2026-11', 1],
      ]),
    });
  });

  it.each([
    [
      2026,
      [
        'visits',
        'newPlaces',
        'topPlace',
        'topCuisine',
        'topCompanion',
        'bestMonth',
      ],
    ],
    [2027, ['visits', 'topPlace', 'topCuisine', 'bestMonth']],
    [2024, []],
  ])('gives %i only the cards that have data', async (year, expected) => {
    const { cards } = await getRecap(diary, year);

    expect(cards.map(card => card.kind)).toEqual(expected);
  });

  it('gives the top place photos from that year only', async () => {
    const otherDiary = await openTestDiary();
    const placeId = await seedRankedPlace(otherDiary, 'Aurora');
    const seedPhotoVisit = async (date: string) =>
      seedVisit(otherDiary, placeId, {
        date,
        media: await stagePhotos(otherDiary, 1),
      });
    const visitId = await seedPhotoVisit('2026-06-01T19:00:00-05:00');
    await seedPhotoVisit('2027-01-02T19:00:00-06:00');
    const visit = await getVisit(otherDiary, visitId);

    expect(await getCard('topPlace', otherDiary)).toMatchObject({
      photoFileNames: [visit?.media[0]?.fileName],
    });
  });
});
