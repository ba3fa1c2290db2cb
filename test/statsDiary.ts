import { updatePlace } from '../src/store/actions/places';
import type { VisitDraft } from '../src/store/actions/visits';
import { getPlace, seedPlace, seedRankedPlace, seedVisit } from './seed';
import { openTestDiary, type TestDiary } from './testDiary';

/**
 * A diary whose statistics can be computed by hand: 3 visits in 2025, 8 in 2026 and 1 in 2027.
 * The ranking is Aurora, Basilico, Cantina, Dumpling Den.
 */
export async function openStatsDiary(): Promise<TestDiary> {
  const diary = await openTestDiary();
  const aurora = await seedRankedPlace(diary, 'Aurora', {
    cuisines: ['French'],
    areaName: 'Loop',
  });
  const basilico = await seedRankedPlace(diary, 'Basilico', {
    cuisines: ['Italian', 'Pizza'],
    areaName: 'West Town',
  });
  const cantina = await seedRankedPlace(diary, 'Cantina', {
    cuisines: ['Mexican'],
    areaName: 'west town',
  });
  // Been without a visit.
  await seedRankedPlace(diary, 'Dumpling Den', {
    cuisines: ['Chinese'],
    areaName: 'Chinatown',
  });
  // Visited once, then moved back to Want.
  const enoteca = await seedPlace(diary, 'Enoteca', {
    cuisines: ['Italian'],
    areaName: 'Uptown',
  });
  // Want without a visit.
  await seedPlace(diary, 'Fika', { cuisines: ['Coffee'], areaName: 'Pilsen' });

  const visits: [placeId: string, date: string, Partial<VisitDraft>?][] = [
    [
      aurora,
      '2025-05-02T20:00:00-05:00',
      { companionNames: ['Theo'], spent: 12000 },
    ],
    [basilico, '2025-05-20T19:00:00-05:00', { companionNames: ['Theo'] }],
    // Already 2026 in UTC.
    [aurora, '2025-12-31T23:30:00-06:00', { companionNames: ['Theo'] }],
    // Still 2025 in UTC.
    [cantina, '2026-01-01T00:30:00+09:00', { spent: 300000, currency: 'JPY' }],
    [
      basilico,
      '2026-03-07T19:00:00-06:00',
      { companionNames: ['Maya', 'Theo'], spent: 4550 },
    ],
    [
      cantina,
      '2026-03-14T12:00:00-05:00',
      { companionNames: ['Maya'], spent: 0 },
    ],
    [basilico, '2026-03-21T19:00:00-05:00'],
    [
      cantina,
      '2026-05-09T12:00:00-05:00',
      { companionNames: ['Maya'], spent: 1825 },
    ],
    [basilico, '2026-05-09T20:00:00-05:00', { spent: 6000 }],
    [enoteca, '2026-05-30T18:00:00+02:00', { spent: 3000, currency: 'EUR' }],
    [basilico, '2026-11-11T19:00:00-06:00'],
    [cantina, '2027-01-03T13:00:00-06:00', { spent: 2000 }],
  ];
  for (const [placeId, date, fields] of visits) {
    await seedVisit(diary, placeId, { date, ...fields });
  }
  await updatePlace(diary, enoteca, {
    ...getPlace(diary, enoteca),
    status: 'want',
  });
  return diary;
}
