import type { ComparisonAnswer } from './comparison';
import { createCuisinePredicate } from './cuisines';
import { PRICES, type Place } from './place';

export type RankablePlace = Pick<
  Place,
  'id' | 'category' | 'cuisines' | 'price'
>;

/** The answer to "Which did you prefer?". `place` is the one being ranked. */
export type RankingChoice = 'place' | 'opponent' | 'tie';

type RankingStep<Opponent> =
  | {
      kind: 'question';
      opponent: Opponent;
      /** The most questions that can still be asked, including this one. */
      remainingQuestionCount: number;
    }
  | {
      kind: 'result';
      /** The number of opponents that rank above the place. */
      rankIndex: number;
    };

/** An inclusive range of indexes. */
interface IndexRange {
  first: number;
  last: number;
}

// Each weight exceeds the sum of the weights below it, so the criteria apply in order.
const MAX_PRICE_SIMILARITY = PRICES.length;
const CUISINE_SIMILARITY = MAX_PRICE_SIMILARITY + 1;
const CATEGORY_SIMILARITY = CUISINE_SIMILARITY * 2;

/** ⌈log2(opponentCount + 1)⌉, which is the bit length of `opponentCount`. */
export function getMaxQuestionCount(opponentCount: number): number {
  return 32 - Math.clz32(opponentCount);
}

export function createAnswer(
  placeId: string,
  opponentId: string,
  choice: RankingChoice,
): ComparisonAnswer {
  return choice === 'place'
    ? { winnerId: placeId, loserId: opponentId, tie: false }
    : { winnerId: opponentId, loserId: placeId, tie: choice === 'tie' };
}

export function undoAnswer(
  answers: readonly ComparisonAnswer[],
): ComparisonAnswer[] {
  return answers.slice(0, -1);
}

/** Drops the answers whose opponent is no longer among `opponents`. */
export function filterValidAnswers(
  opponents: readonly RankablePlace[],
  answers: readonly ComparisonAnswer[],
): ComparisonAnswer[] {
  return answers.filter(answer => findOpponentIndex(opponents, answer) >= 0);
}

function findOpponentIndex(
  opponents: readonly RankablePlace[],
  { winnerId, loserId }: ComparisonAnswer,
): number {
  return opponents.findIndex(({ id }) => id === winnerId || id === loserId);
}

/** The rank indexes that `answers` leave possible. */
function getRankRange(
  placeId: string,
  opponents: readonly RankablePlace[],
  answers: readonly ComparisonAnswer[],
): IndexRange {
  let first = 0;
  let last = opponents.length;
  for (const answer of answers) {
    const opponentIndex = findOpponentIndex(opponents, answer);
    if (opponentIndex < 0) {
      continue;
    }
    if (answer.tie) {
      return { first: opponentIndex + 1, last: opponentIndex + 1 };
    }
    if (answer.winnerId === placeId) {
      last = Math.min(last, opponentIndex);
    } else {
      first = Math.max(first, opponentIndex + 1);
    }
  }
  return { first, last };
}

function createSimilarityScorer(place: RankablePlace) {
  const isSharedCuisine = createCuisinePredicate(place.cuisines);
  return ({ category, cuisines, price }: RankablePlace): number =>
    (category === place.category ? CATEGORY_SIMILARITY : 0) +
    (cuisines.some(isSharedCuisine) ? CUISINE_SIMILARITY : 0) +
    (price && place.price
      ? MAX_PRICE_SIMILARITY - Math.abs(price - place.price)
      : 0);
}

/** The candidate most similar to `place`; of equally similar ones, the nearest to the middle. */
function findMostSimilar<Opponent extends RankablePlace>(
  place: RankablePlace,
  candidates: readonly Opponent[],
): Opponent | null {
  const getSimilarity = createSimilarityScorer(place);
  const middleIndex = (candidates.length - 1) / 2;
  let bestCandidate: Opponent | null = null;
  let bestScore = -Infinity;
  candidates.forEach((candidate, index) => {
    // The penalty is below 1, so it only separates equal similarities.
    const offsetPenalty = Math.abs(index - middleIndex) / candidates.length;
    const score = getSimilarity(candidate) - offsetPenalty;
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  });
  return bestCandidate;
}

/**
 * The next step of the binary insertion of `place` into `opponents`, the other ranked places,
 * best first. A result follows at most `getMaxQuestionCount(opponents.length)` answers.
 */
export function getRankingStep<Opponent extends RankablePlace>(
  place: RankablePlace,
  opponents: readonly Opponent[],
  answers: readonly ComparisonAnswer[],
): RankingStep<Opponent> {
  const { first, last } = getRankRange(place.id, opponents, answers);
  const undecidedCount = Math.max(0, last - first);
  // The second term is the larger only if `opponents` changed between answers.
  const questionBudget = Math.max(
    getMaxQuestionCount(opponents.length) - answers.length,
    getMaxQuestionCount(undecidedCount),
  );
  // Either answer must leave no more rank indexes than the later questions can tell apart.
  const maxRangeSize = 2 ** (questionBudget - 1);
  const candidates = opponents.slice(
    Math.max(first, last - maxRangeSize),
    Math.min(last, first + maxRangeSize),
  );
  const opponent = findMostSimilar(place, candidates);
  if (!opponent) {
    return { kind: 'result', rankIndex: first };
  }
  return {
    kind: 'question',
    opponent,
    remainingQuestionCount: Math.min(questionBudget, undecidedCount),
  };
}
