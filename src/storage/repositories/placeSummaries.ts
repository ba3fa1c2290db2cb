import { splitIntoChunks } from '../../domain/collections';
import type { SqlConnection } from '../../services/database';
import { createPlaceholders, MAX_PARAMETER_COUNT } from '../sql';

/**
 * Computes the rows of `place_summaries`. The table stores them, because computing
 * them for every place takes longer than the rest of a launch.
 */
export const COMPUTE_PLACE_SUMMARIES = `
  SELECT places.id,
    (SELECT count(*) FROM visits WHERE place_id = places.id),
    (SELECT max(date) FROM visits WHERE place_id = places.id),
    (SELECT group_concat(DISTINCT person_id)
      FROM visits JOIN visit_people ON visit_id = visits.id
      WHERE place_id = places.id),
    (SELECT file_name || '/' || thumbnail_file_name
      FROM visits JOIN media ON visit_id = visits.id
      WHERE place_id = places.id AND kind = 'photo'
      ORDER BY date DESC, visits.id DESC, sort_index LIMIT 1)
  FROM places`;

const UPDATE_PLACE_SUMMARIES = `INSERT OR REPLACE INTO place_summaries ${COMPUTE_PLACE_SUMMARIES}`;

export async function updateAllPlaceSummaries(
  connection: SqlConnection,
): Promise<void> {
  await connection.execute(UPDATE_PLACE_SUMMARIES);
}

/** Ignores the ids of deleted places. */
export async function updatePlaceSummaries(
  connection: SqlConnection,
  placeIds: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(placeIds, MAX_PARAMETER_COUNT)) {
    await connection.execute(
      `${UPDATE_PLACE_SUMMARIES} WHERE places.id IN (${createPlaceholders(chunk.length)})`,
      chunk,
    );
  }
}
