import { createNumberFormatters } from './numberFormatters';

const { formatAmount, formatDistance, formatScore } =
  createNumberFormatters('en-US');

it.each([
  [8650, 'USD', '$86.50'],
  [0, 'EUR', '€0.00'],
  [120000, 'JPY', '¥1,200'],
  [120050, 'JPY', '¥1,200.50'],
])('formats %d hundredths of %s', (hundredths, currency, expected) => {
  expect(formatAmount(hundredths, currency)).toBe(expected);
});

it.each([
  [243, '240 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [38_400, '38 km'],
])('formats a distance of %d m', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

it('gives a whole score one decimal', () => {
  expect(formatScore(10)).toBe('10.0');
});

it('uses the decimal separator of the locale', () => {
  expect(createNumberFormatters('de-DE').formatScore(9.7)).toBe('9,7');
});
