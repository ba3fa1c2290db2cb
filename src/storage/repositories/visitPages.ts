import type { Visit } from '../../domain/visit';
import type { SqlConnection } from '../../services/database';
import { selectRows } from '../sql';
import { selectVisits } from './visits';

export const VISIT_PAGE_SIZE = 40;

/** The last visit of the previous page. */
export type VisitCursor = Pick<Visit, 'date' | 'id'>;

export interface VisitPage {
  visits: Visit[];
  hasMore: boolean;
}

/** The visits after `cursor`, newest first, whose dishes and note contain every one of `searchTerms`. */
export async function selectVisitPage(
  connection: SqlConnection,
  searchTerms: readonly string[],
  cursor?: VisitCursor,
): Promise<VisitPage> {
  const conditions = searchTerms.map(() => 'instr(search_text, ?) > 0');
  const parameters = [...searchTerms];
  if (cursor) {
    conditions.push('date <= ? AND (date < ? OR id < ?)');
    parameters.push(cursor.date, cursor.date, cursor.id);
  }
  // `visits_for_search` covers this query in its order, so the scan ends once the page is full.
  const idRows = await selectRows<{ id: string }>(
    connection,
    `SELECT id FROM visits WHERE ${conditions.join(' AND ') || '1'}
     ORDER BY date DESC, id DESC LIMIT ${VISIT_PAGE_SIZE + 1}`,
    parameters,
  );
  const visitIds = idRows.slice(0, VISIT_PAGE_SIZE).map(row => row.id);
  const visits = await selectVisits(connection, {
    sql: `id IN (${visitIds.map(() => '?').join(',')})`,
    parameters: visitIds,
  });
  return { visits, hasMore: idRows.length > VISIT_PAGE_SIZE };
}

/** Maps each month that has a visit, `YYYY-MM`, to its number of visits. */
export async function selectVisitCountsByMonth(
  connection: SqlConnection,
): Promise<Map<string, number>> {
  const rows = await selectRows<{ month: string; visit_count: number }>(
    connection,
    'SELECT substr(date, 1, 7) AS month, count(*) AS visit_count FROM visits GROUP BY month',
  );
  return new Map(rows.map(row => [row.month, row.visit_count]));
}

export async function selectLatestPlaceVisit(
  connection: SqlConnection,
  placeId: string,
): Promise<Visit | null> {
  const [visit] = await selectVisits(connection, {
    sql: 'id = (SELECT id FROM visits WHERE place_id = ? ORDER BY date DESC, id DESC LIMIT 1)',
    parameters: [placeId],
  });
  return visit ?? null;
}
