import { v4 as createId } from 'uuid';
import type { ComparisonAnswer } from '../../domain/comparison';
import {
  deleteRank,
  insertComparisons,
  insertRanks,
} from '../../storage/repositories/ranking';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';
import { requirePlace } from '../selectors';

/**
 * Ranks or re-ranks a Been place and records the answers that led there.
 * `rankIndex` is the number of other ranked places that come before it.
 */
export async function saveRank(
  diary: Diary,
  placeId: string,
  rankIndex: number,
  answers: readonly ComparisonAnswer[] = [],
): Promise<void> {
  await commitChange(diary, async ({ connection, state, timestamp }) => {
    if (requirePlace(state, placeId).status !== 'been') {
      throw new Error(`placeId "${placeId}" is not a Been place.`);
    }
    const otherCount =
      state.ranking.length - Number(state.ranking.includes(placeId));
    if (
      !Number.isInteger(rankIndex) ||
      rankIndex < 0 ||
      rankIndex > otherCount
    ) {
      throw new RangeError(
        `rankIndex must be an integer from 0 to ${otherCount}, not ${rankIndex}.`,
      );
    }
    await deleteRank(connection, placeId);
    await insertRanks(connection, [placeId], rankIndex);
    await insertComparisons(
      connection,
      answers.map(answer => ({ ...answer, id: createId(), at: timestamp })),
    );
    return { ranking: true };
  });
}
