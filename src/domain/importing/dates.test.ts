import { detectDateOrder, parseDate, splitDates, toTimestamp } from './dates';

describe('parseDate', () => {
  it.each([
    '2024-03-15',
    '2024/3/15',
    '20240315',
    '2024年3月15日',
    '2024-03-15T23:30:00-06:00',
    '15/03/2024',
    '3/15/24 9:05',
    '15.03.2024',
    '15-Mar-24',
    '15 March 2024',
    'Friday, March 15th, 2024',
    'Mar 15, 2024 10:30',
    '15. März 2024',
    '15 de marzo de 2024',
    '45366',
  ])('reads %s', text => {
    expect(parseDate(text)).toEqual({ ok: true, value: '2024-03-15' });
  });

  it.each([
    '2023-02-29',
    '2024-13-01',
    '31/31/2024',
    'last spring',
    'March 2024',
  ])('refuses %s', text => {
    expect(parseDate(text)).toEqual({ ok: false, error: 'invalidDate' });
  });

  it('does not guess the order of day and month', () => {
    expect(parseDate('01/02/2024')).toEqual({
      ok: false,
      error: 'ambiguousDate',
    });
  });
});

describe('toTimestamp', () => {
  it('converts a time with an offset to UTC', () => {
    expect(toTimestamp('2025-08-17 02:11:45.503918+02:00', '2025-08-17')).toBe(
      '2025-08-17T00:11:45.503Z',
    );
  });

  it('gives noon UTC for a date alone', () => {
    expect(toTimestamp('17 Aug 2025', '2025-08-17')).toBe(
      '2025-08-17T12:00:00.000Z',
    );
  });
});

describe('detectDateOrder', () => {
  it('returns null for a column that proves both orders', () => {
    expect(detectDateOrder(['13/01/2024', '01/13/2024'])).toBeNull();
  });
});

describe('splitDates', () => {
  it('splits only at the commas between dates', () => {
    expect(splitDates('May 3, 2026, 2026-05-04; 5/5/2026, 10:30')).toEqual([
      'May 3, 2026',
      '2026-05-04',
      '5/5/2026, 10:30',
    ]);
  });
});
