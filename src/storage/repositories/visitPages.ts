import type { TermMatch } from '../../domain/searchPlaces';
import type { Visit } from '../../domain/visit';
import type { SqlConnection } from '../../services/database';
import { createPlaceholders, selectRows } from '../sql';
import { ALL_VISITS, selectVisits, type VisitCondition } from './visits';

export const VISIT_PAGE_SIZE = 40;

/** Leaves room within SQLite's parameter limit for the terms and the cursor. */
const MAX_PLACE_ID_COUNT = 600;
const CONTAINS_TERM = 'instr(search_text, ?) > 0';

/** The last visit of the previous page. */
export type VisitCursor = Pick<Visit, 'date' | 'id'>;

export interface VisitPage {
  visits: Visit[];
  hasMore: boolean;
}

/** Each term must be in the dishes, the note or the place's name, and at least one in the dishes or the note. */
function createSearchCondition(matches: readonly TermMatch[]): VisitCondition {
  if (matches.length === 0) {
    return ALL_VISITS;
  }
  const conditions = [matches.map(() => CONTAINS_TERM).join(' OR ')];
  const parameters = matches.map(({ term }) => term);
  for (const { term, placeIds } of matches) {
    const boundIds = placeIds.slice(
      0,
      Math.floor(MAX_PLACE_ID_COUNT / matches.length),
    );
    conditions.push(
      `${CONTAINS_TERM} OR place_id IN (${createPlaceholders(boundIds.length)})`,
    );
    parameters.push(term, ...boundIds);
  }
  return { sql: `(${conditions.join(') AND (')})`, parameters };
}

/** The visits after `cursor`, newest first, that satisfy every one of `matches`. */
export async function selectVisitPage(
  connection: SqlConnection,
  matches: readonly TermMatch[],
  cursor?: VisitCursor,
): Promise<VisitPage> {
  const search = createSearchCondition(matches);
  const conditions = [search.sql];
  const parameters = [...search.parameters];
  if (cursor) {
    conditions.push('date <= ? AND (date < ? OR id < ?)');
    parameters.push(cursor.date, cursor.date, cursor.id);
  }
  // `visits_for_search` has this order and the text, so the scan reads few rows and ends once the page is full.
  const idRows = await selectRows<{ id: string }>(
    connection,
    `SELECT id FROM visits INDEXED BY visits_for_search
     WHERE ${conditions.join(' AND ')}
     ORDER BY date DESC, id DESC LIMIT ${VISIT_PAGE_SIZE + 1}`,
    parameters,
  );
  const visitIds = idRows.slice(0, VISIT_PAGE_SIZE).map(row => row.id);
  const visits = await selectVisits(connection, {
    sql: `id IN (${createPlaceholders(visitIds.length)})`,
    parameters: visitIds,
  });
  return { visits, hasMore: idRows.length > VISIT_PAGE_SIZE };
}
