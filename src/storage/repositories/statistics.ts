import type { MonthSpending, VisitCounts } from '../../domain/stats';
import type { SqlConnection } from '../../services/database';
import { selectRows } from '../sql';
import type { VisitCondition } from './visits';

/** Matches the visits whose local date starts with `datePrefix`, such as `2026` or `2026-05-09`. */
export function createDateCondition(datePrefix: string): VisitCondition {
  // A range uses the date index. `~` sorts after every character of a date.
  return {
    sql: 'date >= ? AND date < ?',
    parameters: [datePrefix, `${datePrefix}~`],
  };
}

/** A null `year` matches every visit. */
function createYearCondition(year: number | null): VisitCondition {
  return year === null
    ? { sql: '1', parameters: [] }
    : createDateCondition(String(year));
}

/** The years that have a visit, newest first. */
export async function selectVisitYears(
  connection: SqlConnection,
): Promise<number[]> {
  const rows = await selectRows<{ year: string }>(
    connection,
    'SELECT DISTINCT substr(date, 1, 4) AS year FROM visits ORDER BY year DESC',
  );
  return rows.map(row => Number(row.year));
}

export async function selectVisitCounts(
  connection: SqlConnection,
  year: number | null,
): Promise<VisitCounts> {
  const { sql, parameters } = createYearCondition(year);

  async function countVisitsBy(groupSql: string, tableSql: string) {
    const rows = await selectRows<{ group_key: string; visit_count: number }>(
      connection,
      `SELECT ${groupSql} AS group_key, count(*) AS visit_count
       FROM ${tableSql} WHERE ${sql} GROUP BY group_key`,
      parameters,
    );
    const counts = new Map<string, number>();
    rows.forEach(row => counts.set(row.group_key, row.visit_count));
    return counts;
  }

  // The join only supplies the date, and costs more than the rest of the query.
  const companionsSql =
    year === null
      ? 'visit_people'
      : 'visits JOIN visit_people ON visit_id = visits.id';
  return {
    byDay: await countVisitsBy('substr(date, 1, 10)', 'visits'),
    byPlaceId: await countVisitsBy('place_id', 'visits'),
    byPersonId: await countVisitsBy('person_id', companionsSql),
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
