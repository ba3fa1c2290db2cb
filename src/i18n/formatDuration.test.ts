import { formatDuration } from './formatDuration';

it.each([
  [0, '0:00'],
  [7.9, '0:07'],
  [60.4, '1:00'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
