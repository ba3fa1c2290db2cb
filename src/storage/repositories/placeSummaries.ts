import { splitIntoChunks } from '../../domain/collections';
import type { SqlConnection } from '../../services/database';
import {
  createPlaceholders,
  MAX_PARAMETER_COUNT,
  selectRows,
  selectRowsByIds,
} from '../sql';

export interface PlaceSummaryRow {
  place_id: string;
  visit_count: number;
  last_visit_date: string | null;
  /** Joined by commas, in no particular order. */
  person_ids: string | null;
  /** The cover's file name and its thumbnail's, joined by a slash. */
  cover_file_names: string | null;
}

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

/** Leaves out the places without visits. */
export function selectAllPlaceSummaries(
  connection: SqlConnection,
): Promise<PlaceSummaryRow[]> {
  return selectRows(
    connection,
    'SELECT * FROM place_summaries WHERE visit_count > 0',
  );
}

export function selectPlaceSummaries(
  connection: SqlConnection,
  placeIds: readonly string[],
): Promise<PlaceSummaryRow[]> {
  return selectRowsByIds(
    connection,
    placeholders =>
      `SELECT * FROM place_summaries WHERE place_id IN (${placeholders})`,
    placeIds,
  );
}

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

/**
 * Removes `personId` from every summary, and puts `replacementId` in its place where that is absent.
 * A frequent companion is in thousands of summaries, too many to recompute within a frame.
 */
export async function replaceSummaryPerson(
  connection: SqlConnection,
  personId: string,
  replacementId: string | null,
): Promise<void> {
  const delimitedIds = `',' || person_ids || ','`;
  const replacement = replacementId === null ? ',' : `,${replacementId},`;
  await connection.execute(
    `UPDATE place_summaries
     SET person_ids = nullif(trim(replace(${delimitedIds}, ?,
       CASE WHEN instr(${delimitedIds}, ?) THEN ',' ELSE ? END), ','), '')
     WHERE instr(person_ids, ?)`,
    [`,${personId},`, replacement, replacement, personId],
  );
}
