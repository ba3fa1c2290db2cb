import fc from 'fast-check';
import type { ComparisonAnswer } from './comparison';
import { CATEGORIES, PRICES } from './place';
import {
  createAnswer,
  filterValidAnswers,
  getMaxQuestionCount,
  getRankingStep,
  undoAnswer,
  type RankablePlace,
} from './ranking';

type Traits = Omit<RankablePlace, 'id'>;

const MAX_OPPONENT_COUNT = 300;
const PLACE: RankablePlace = {
  id: 'new',
  category: 'cafe',
  cuisines: ['French'],
  price: 2,
};
const DISSIMILAR: Traits = { category: 'bar', cuisines: [], price: null };

/** Each opponent's id is its index. */
function createOpponents(
  opponentCount: number,
  traitsByIndex: Record<number, Partial<Traits>> = {},
): RankablePlace[] {
  return Array.from({ length: opponentCount }, (_, index) => ({
    ...DISSIMILAR,
    ...traitsByIndex[index],
    id: String(index),
  }));
}

function getFirstOpponentId(opponents: readonly RankablePlace[]) {
  const step = getRankingStep(PLACE, opponents, []);
  return step.kind === 'question' ? step.opponent.id : null;
}

/** Answers as a user for whom the place belongs at `trueIndex`. */
function runInsertion(opponents: readonly RankablePlace[], trueIndex: number) {
  const answers: ComparisonAnswer[] = [];
  let step = getRankingStep(PLACE, opponents, answers);
  while (step.kind === 'question') {
    const { id } = step.opponent;
    const choice = trueIndex <= Number(id) ? 'place' : 'opponent';
    answers.push(createAnswer(PLACE.id, id, choice));
    step = getRankingStep(PLACE, opponents, answers);
  }
  return { rankIndex: step.rankIndex, questionCount: answers.length };
}

/** The true indexes that the insertion misses, or reaches only past the bound. */
function findViolations(opponents: readonly RankablePlace[]): number[] {
  const bound = Math.ceil(Math.log2(opponents.length + 1));
  return [...opponents.keys(), opponents.length].filter(trueIndex => {
    const { rankIndex, questionCount } = runInsertion(opponents, trueIndex);
    return rankIndex !== trueIndex || questionCount > bound;
  });
}

describe('the bound of ⌈log2(N + 1)⌉ comparisons', () => {
  const traits = fc.record<Traits>({
    category: fc.constantFrom(...CATEGORIES),
    cuisines: fc.subarray(['French', 'Thai', 'Pizza']),
    price: fc.constantFrom(null, ...PRICES),
  });

  it('holds for every N up to 300 and every true position, with random similarities', () => {
    for (let count = 0; count <= MAX_OPPONENT_COUNT; count++) {
      fc.assert(
        fc.property(
          fc.array(traits, { minLength: count, maxLength: count }),
          traitsByIndex => {
            const opponents = createOpponents(count, traitsByIndex);
            expect(findViolations(opponents)).toEqual([]);
          },
        ),
        { seed: count, numRuns: 1, endOnFailure: true },
      );
    }
  });

  it.each([5, 8, 100, 129, 255, 256])(
    'holds for N = %i when only the extremes are similar',
    count => {
      const opponents = createOpponents(count, {
        0: PLACE,
        1: PLACE,
        [count - 1]: PLACE,
      });

      expect(findViolations(opponents)).toEqual([]);
    },
  );

  it('is what getMaxQuestionCount returns', () => {
    expect([0, 1, 2, 3, 4, 7, 8].map(getMaxQuestionCount)).toEqual([
      0, 1, 2, 2, 3, 3, 4,
    ]);
  });
});

describe('the choice of opponent', () => {
  it('is the midpoint among equally similar places', () => {
    expect(getFirstOpponentId(createOpponents(9))).toBe('4');
  });

  it('puts category before cuisine and price', () => {
    const opponents = createOpponents(9, {
      2: { category: 'cafe' },
      4: { cuisines: ['French'], price: 2 },
    });

    expect(getFirstOpponentId(opponents)).toBe('2');
  });

  it('puts cuisine, in any letter case, before price', () => {
    const opponents = createOpponents(9, {
      4: { price: 2 },
      6: { cuisines: ['Thai', 'FRENCH'] },
    });

    expect(getFirstOpponentId(opponents)).toBe('6');
  });

  it('prefers the closer price', () => {
    const opponents = createOpponents(9, { 2: { price: 3 }, 4: { price: 4 } });

    expect(getFirstOpponentId(opponents)).toBe('2');
  });

  it('ignores a similar place that would break the bound', () => {
    expect(getFirstOpponentId(createOpponents(7, { 2: PLACE }))).toBe('3');
  });
});

it('gives the first rank without a question when nothing is ranked', () => {
  expect(getRankingStep(PLACE, [], [])).toEqual({
    kind: 'result',
    rankIndex: 0,
  });
});

it('ends on a tie, directly after the opponent', () => {
  const answers = [createAnswer(PLACE.id, '3', 'tie')];

  expect(getRankingStep(PLACE, createOpponents(7), answers)).toEqual({
    kind: 'result',
    rankIndex: 4,
  });
});

it('records the opponent as the winner of a tie', () => {
  expect(createAnswer('new', 'old', 'tie')).toEqual({
    winnerId: 'old',
    loserId: 'new',
    tie: true,
  });
});

it('asks the previous question again after an undo', () => {
  const answers = [
    createAnswer(PLACE.id, '3', 'place'),
    createAnswer(PLACE.id, '1', 'opponent'),
  ];

  expect(
    getRankingStep(PLACE, createOpponents(7), undoAnswer(answers)),
  ).toMatchObject({ opponent: { id: '1' }, remainingQuestionCount: 2 });
});

describe('after an opponent was deleted', () => {
  const opponents = createOpponents(3).filter(({ id }) => id !== '1');
  const answers = [createAnswer(PLACE.id, '1', 'place')];

  it('asks about the remaining opponents', () => {
    expect(getRankingStep(PLACE, opponents, answers)).toMatchObject({
      kind: 'question',
      remainingQuestionCount: 2,
    });
  });

  it('drops the answer about it', () => {
    expect(filterValidAnswers(opponents, answers)).toEqual([]);
  });
});
