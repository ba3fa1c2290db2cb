import { getYearlySavingPercent } from './yearlySaving';

it('rounds the saving down', () => {
  expect(getYearlySavingPercent(3_000_000, 19_900_000)).toBe(44);
});

it.each([12_000_000, 13_000_000])(
  'reports no saving for a yearly price of %d',
  price => {
    expect(getYearlySavingPercent(1_000_000, price)).toBeNull();
  },
);
