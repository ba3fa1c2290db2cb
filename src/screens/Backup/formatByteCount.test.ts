import { formatByteCount } from './formatByteCount';

it.each([
  [1, '1 KB'],
  [12_000, '12 KB'],
  [3_440_000, '3.4 MB'],
  [1_250_000_000, '1.3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount, String)).toBe(expected);
});
