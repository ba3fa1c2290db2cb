const MIN_RANKED_COUNT_FOR_SCORE = 3;

/**
 * 10 × (N − rank + 1) / N, rounded half up to one decimal. `rank` starts at 1.
 * Returns null while fewer than three places are ranked.
 */
export function getScore(rank: number, rankedCount: number): number | null {
  if (rankedCount < MIN_RANKED_COUNT_FOR_SCORE) {
    return null;
  }
  return Math.round((100 * (rankedCount - rank + 1)) / rankedCount) / 10;
}
