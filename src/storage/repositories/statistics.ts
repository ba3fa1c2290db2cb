import type { MonthSpending, VisitCounts } from '../../domain/stats';
import type { SqlConnection } from '../../services/database';
import { selectCountsByKey, selectRows } from '../sql';
import { ALL_VISITS, createDateCondition, type VisitCondition } from './visits';

/** A null `year` matches every visit. */
function createYearCondition(year: number | null): VisitCondition {
  return year === null ? ALL_VISITS : createDateCondition(String(year));
}

/** The years that have a visit, newest first. */
export async function selectVisitYears(
  connection: SqlConnection,
): Promise<number[]> {
  // Seeks the date index once for each year instead of reading every visit.
  const rows = await selectRows<{ year: string }>(
    connection,
    `WITH RECURSIVE years (year) AS (
       SELECT substr(max(date), 1, 4) FROM visits
       UNION ALL
       SELECT (SELECT substr(max(date), 1, 4) FROM visits WHERE date < year)
       FROM years WHERE year IS NOT NULL
     )
     SELECT year FROM years WHERE year IS NOT NULL ORDER BY year DESC`,
  );
  return rows.map(row => Number(row.year));
}

export async function selectVisitCounts(
  connection: SqlConnection,
  year: number | null,
): Promise<VisitCounts> {
  const { sql, parameters } = createYearCondition(year);

  const countVisitsBy = (keySql: string, sourceSql: string) =>
    selectCountsByKey(connection, keySql, sourceSql, parameters);

  return {
    byDay: await countVisitsBy('substr(date, 1, 10)', `visits WHERE ${sql}`),
    // This index is already in group order, which saves a sort.
    byPlaceId: await countVisitsBy(
      'place_id',
      `visits INDEXED BY visits_by_place WHERE ${sql}`,
    ),
    // The join is the slowest step, and all time does not need it.
    byPersonId: await countVisitsBy(
      'person_id',
      year === null
        ? 'visit_people'
        : `visits JOIN visit_people ON visit_id = visits.id WHERE ${sql}`,
    ),
  };
}

/** The places whose first visit was in `year`, in the order of those visits. */
export async function selectNewPlaceIds(
  connection: SqlConnection,
  year: number,
): Promise<string[]> {
  const rows = await selectRows<{ place_id: string }>(
    connection,
    `SELECT place_id FROM visits GROUP BY place_id
     HAVING substr(min(date), 1, 4) = ? ORDER BY min(date)`,
    [String(year)],
  );
  return rows.map(row => row.place_id);
}

/** The file names of up to `limit` photos of `placeId` from `year`: each visit's first photo before any second one. */
export async function selectYearPhotoFileNames(
  connection: SqlConnection,
  placeId: string,
  year: number,
  limit: number,
): Promise<string[]> {
  const { sql, parameters } = createYearCondition(year);
  const rows = await selectRows<{ file_name: string }>(
    connection,
    `SELECT file_name FROM visits JOIN media ON visit_id = visits.id
     WHERE place_id = ? AND kind = 'photo' AND ${sql}
     ORDER BY sort_index, date DESC LIMIT CAST(? AS INTEGER)`,
    [placeId, ...parameters, limit],
  );
  return rows.map(row => row.file_name);
}

/** One entry for each month and currency that has an amount, newest first. */
export function selectMonthSpending(
  connection: SqlConnection,
  year: number | null,
): Promise<MonthSpending[]> {
  const { sql, parameters } = createYearCondition(year);
  return selectRows<MonthSpending>(
    connection,
    `SELECT substr(date, 1, 7) AS month, currency,
       sum(spent) AS spent, count(*) AS visitCount
     FROM visits WHERE spent IS NOT NULL AND ${sql}
     GROUP BY month, currency ORDER BY month DESC`,
    parameters,
  );
}
