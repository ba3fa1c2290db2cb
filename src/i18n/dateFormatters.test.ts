import { createDateFormatters } from './dateFormatters';

const getNow = () => new Date(2026, 11, 20, 21, 0);
const formatters = createDateFormatters(getNow, true);

it('omits the current year', () => {
  expect(formatters.formatLongDate('2026-12-19T19:40:00-06:00')).toBe(
    'Sat 19 December',
  );
});

it('includes any other year', () => {
  expect(formatters.formatShortDate('2025-11-12T19:40:00-06:00')).toBe(
    '12 Nov 2025',
  );
});

it.each([
  ['2026-02-01', 'February'],
  ['2026-01-31', 'January 2026'],
])('in January 2027, names the month of %s "%s"', (date, expected) => {
  const { formatMonth } = createDateFormatters(
    () => new Date(2027, 0, 15),
    true,
  );

  expect(formatMonth(date)).toBe(expected);
});

it.each(['-11:00', '+00:00', '+14:00'])(
  'keeps the local date and time of a visit at offset %s',
  offset => {
    expect(formatters.formatDateTime(`2025-12-31T23:30:00${offset}`)).toBe(
      'Wed 31 Dec 2025, 23:30',
    );
  },
);

it.each([
  ['2026-12-20T19:40:00-06:00', 'Today, 19:40'],
  ['2026-12-19T08:05:00-06:00', 'Yesterday, 08:05'],
])('names the day of %s', (date, expected) => {
  expect(formatters.formatDateTime(date)).toBe(expected);
});

it('follows a 12-hour clock', () => {
  const { formatTime } = createDateFormatters(getNow, false);

  expect(formatTime('2026-12-20T19:40:00-06:00')).toBe('7:40 pm');
});

it('accepts a month without a day', () => {
  expect(formatters.formatMonthHeading('2026-05')).toBe('May 2026');
});
