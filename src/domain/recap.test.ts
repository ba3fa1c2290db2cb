import { getDefaultRecapYear } from './recap';

const JANUARY = new Date(2027, 0, 31);
const FEBRUARY = new Date(2027, 1, 1);

it('offers the previous year in January', () => {
  expect(getDefaultRecapYear([2027, 2026], JANUARY)).toBe(2026);
});

it('offers the current year from February', () => {
  expect(getDefaultRecapYear([2027, 2026], FEBRUARY)).toBe(2027);
});

it('offers the current year in January if the previous one has no visits', () => {
  expect(getDefaultRecapYear([2027, 2024], JANUARY)).toBe(2027);
});

it('offers the latest year with visits if the current one has none', () => {
  expect(getDefaultRecapYear([2025, 2024], FEBRUARY)).toBe(2025);
});

it('offers no year without visits', () => {
  expect(getDefaultRecapYear([], JANUARY)).toBeNull();
});
