import type { SqlConnection } from '../../services/database';
import { selectRows } from '../sql';

/** The local dates of each place's visits, as `YYYY-MM-DD`. */
export async function selectVisitDaysByPlaceId(
  connection: SqlConnection,
): Promise<Map<string, string[]>> {
  const rows = await selectRows<{ place_id: string; days: string }>(
    connection,
    `SELECT place_id, group_concat(substr(date, 1, 10)) AS days
     FROM visits GROUP BY place_id`,
  );
  return new Map(rows.map(row => [row.place_id, row.days.split(',')]));
}
