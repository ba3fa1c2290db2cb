import type { Comparison } from '../../domain/comparison';
import type { SqlConnection } from '../../services/database';
import { insertRows, selectRows } from '../sql';

/** The ids of the ranked places, best first. */
export async function selectRanking(
  connection: SqlConnection,
): Promise<string[]> {
  const rows = await selectRows<{ place_id: string }>(
    connection,
    'SELECT place_id FROM ranking ORDER BY rank_index',
  );
  return rows.map(row => row.place_id);
}

/** Removes the rank of `placeId`, if it has one, and closes the gap. */
export async function deleteRank(
  connection: SqlConnection,
  placeId: string,
): Promise<void> {
  await connection.execute(
    `UPDATE ranking SET rank_index = rank_index - 1
     WHERE rank_index > (SELECT rank_index FROM ranking WHERE place_id = ?)`,
    [placeId],
  );
  await connection.execute('DELETE FROM ranking WHERE place_id = ?', [placeId]);
}

/** Gives the unranked `placeIds` consecutive ranks from `rankIndex`, moving the later places down. */
export async function insertRanks(
  connection: SqlConnection,
  placeIds: readonly string[],
  rankIndex: number,
): Promise<void> {
  await connection.execute(
    'UPDATE ranking SET rank_index = rank_index + ? WHERE rank_index >= ?',
    [placeIds.length, rankIndex],
  );
  await insertRows(
    connection,
    'ranking',
    placeIds.map((placeId, offset) => ({
      place_id: placeId,
      rank_index: rankIndex + offset,
    })),
  );
}

/** In the order in which they were recorded. */
export async function selectComparisons(
  connection: SqlConnection,
): Promise<Comparison[]> {
  const rows = await selectRows<Omit<Comparison, 'tie'> & { tie: number }>(
    connection,
    `SELECT id, winner_id AS winnerId, loser_id AS loserId, is_tie AS tie, compared_at AS at
     FROM comparisons ORDER BY rowid`,
  );
  return rows.map(row => ({ ...row, tie: row.tie === 1 }));
}

export function insertComparisons(
  connection: SqlConnection,
  comparisons: readonly Comparison[],
): Promise<void> {
  return insertRows(
    connection,
    'comparisons',
    comparisons.map(comparison => ({
      id: comparison.id,
      winner_id: comparison.winnerId,
      loser_id: comparison.loserId,
      is_tie: Number(comparison.tie),
      compared_at: comparison.at,
    })),
  );
}
