import { getScore } from './score';

it.each([
  [1, 38, 10],
  [2, 38, 9.7],
  [3, 3, 3.3],
])('scores rank %i of %i as %d', (rank, rankedCount, expected) => {
  expect(getScore(rank, rankedCount)).toBe(expected);
});

it('rounds half up', () => {
  expect(getScore(8, 8)).toBe(1.3);
});

it('gives no score while fewer than three places are ranked', () => {
  expect(getScore(1, 2)).toBeNull();
});
