import {
  countWeeks,
  findNearestDay,
  listAllTimeMonths,
  listMonthDays,
} from './calendar';

it.each([
  ['2027-02', 4],
  ['2026-05', 5],
  ['2026-03', 6],
])('spreads %s over %i weeks', (month, expected) => {
  expect(countWeeks(month)).toBe(expected);
});

it('starts weeks on Monday', () => {
  expect(listMonthDays('2026-03').slice(0, 2)).toEqual([
    { day: '2026-03-01', dayOfMonth: 1, weekIndex: 0, weekdayIndex: 6 },
    { day: '2026-03-02', dayOfMonth: 2, weekIndex: 1, weekdayIndex: 0 },
  ]);
});

it('includes a leap day', () => {
  expect(listMonthDays('2028-02').pop()?.day).toBe('2028-02-29');
});

it('spans all time from the first visit to the current month', () => {
  expect(listAllTimeMonths(['2026-09', '2026-07'], '2027-01')).toEqual([
    '2026-07',
    '2026-08',
    '2026-09',
    '2026-10',
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

it('spans six months for a new diary', () => {
  expect(listAllTimeMonths(['2027-01'], '2027-01')).toHaveLength(6);
});

it('includes a visit month that the device’s time zone has not reached', () => {
  expect(listAllTimeMonths(['2027-02'], '2027-01').pop()).toBe('2027-02');
});

it('finds the day nearest a position between cells', () => {
  const days = listMonthDays('2026-05').filter(({ dayOfMonth }) =>
    [9, 30].includes(dayOfMonth),
  );

  const nearestDay = findNearestDay(days, { weekIndex: 3.2, weekdayIndex: 4 });

  expect(nearestDay?.day).toBe('2026-05-30');
});
