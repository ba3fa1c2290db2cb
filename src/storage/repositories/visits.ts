import { groupByKey } from '../../domain/collections';
import { toSearchKey } from '../../domain/text';
import type { Dish, Visit } from '../../domain/visit';
import type { SqlConnection, SqlValue } from '../../services/database';
import { insertRows, selectRows } from '../sql';
import { insertMedia, selectMediaByVisitId } from './media';

interface VisitRow {
  id: string;
  place_id: string;
  date: string;
  dishes: string;
  spent: number | null;
  currency: string;
  note: string | null;
  created_at: string;
}

/** A WHERE clause over the `visits` table. Values belong in `parameters`, never in `sql`. */
export interface VisitCondition {
  sql: string;
  parameters: readonly SqlValue[];
}

export const ALL_VISITS: VisitCondition = { sql: '1', parameters: [] };

/** Matches the visits whose local date starts with `datePrefix`, such as `2026` or `2026-05-09`. */
export function createDateCondition(datePrefix: string): VisitCondition {
  // A range uses the date index. `~` sorts after every character of a date.
  return {
    sql: 'date >= ? AND date < ?',
    parameters: [datePrefix, `${datePrefix}~`],
  };
}

/** The visits that satisfy `condition`, with their people and media, newest first. */
export async function selectVisits(
  connection: SqlConnection,
  condition: VisitCondition,
): Promise<Visit[]> {
  const rows = await selectRows<VisitRow>(
    connection,
    `SELECT id, place_id, date, dishes, spent, currency, note, created_at
     FROM visits WHERE ${condition.sql} ORDER BY date DESC, id DESC`,
    condition.parameters,
  );
  const visitIdsSql = `SELECT id FROM visits WHERE ${condition.sql}`;
  const companionRows = await selectRows<{
    visit_id: string;
    person_id: string;
  }>(
    connection,
    `SELECT visit_id, person_id FROM visit_people
     WHERE visit_id IN (${visitIdsSql}) ORDER BY visit_id, sort_index`,
    condition.parameters,
  );
  const companionsByVisitId = groupByKey(companionRows, row => row.visit_id);
  const mediaByVisitId = await selectMediaByVisitId(
    connection,
    visitIdsSql,
    condition.parameters,
  );
  return rows.map(row => ({
    id: row.id,
    placeId: row.place_id,
    date: row.date,
    dishes: JSON.parse(row.dishes) as Dish[],
    personIds: (companionsByVisitId.get(row.id) ?? []).map(
      companion => companion.person_id,
    ),
    spent: row.spent,
    currency: row.currency,
    note: row.note ?? '',
    media: mediaByVisitId.get(row.id) ?? [],
    createdAt: row.created_at,
  }));
}

export function selectAllVisits(connection: SqlConnection): Promise<Visit[]> {
  return selectVisits(connection, ALL_VISITS);
}

export async function selectVisit(
  connection: SqlConnection,
  visitId: string,
): Promise<Visit | null> {
  const [visit] = await selectVisits(connection, {
    sql: 'id = ?',
    parameters: [visitId],
  });
  return visit ?? null;
}

export function selectPlaceVisits(
  connection: SqlConnection,
  placeId: string,
): Promise<Visit[]> {
  return selectVisits(connection, {
    sql: 'place_id = ?',
    parameters: [placeId],
  });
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

export async function insertVisits(
  connection: SqlConnection,
  visits: readonly Visit[],
): Promise<void> {
  await insertRows(
    connection,
    'visits',
    visits.map(visit => ({
      id: visit.id,
      place_id: visit.placeId,
      date: visit.date,
      dishes: JSON.stringify(visit.dishes),
      spent: visit.spent,
      currency: visit.currency,
      note: visit.note,
      search_text: toSearchKey(
        [...visit.dishes.map(dish => dish.name), visit.note].join(' '),
      ),
      created_at: visit.createdAt,
    })),
  );
  await insertRows(
    connection,
    'visit_people',
    visits.flatMap(visit =>
      visit.personIds.map((personId, sortIndex) => ({
        visit_id: visit.id,
        person_id: personId,
        sort_index: sortIndex,
      })),
    ),
  );
  await insertMedia(connection, visits);
}

/** The currency of the latest visit that has an amount. */
export async function selectLatestCurrency(
  connection: SqlConnection,
): Promise<string | null> {
  const [row] = await selectRows<{ currency: string }>(
    connection,
    'SELECT currency FROM visits WHERE spent IS NOT NULL ORDER BY date DESC LIMIT 1',
  );
  return row?.currency ?? null;
}

/** Also deletes the visit's media rows and companion entries. */
export async function deleteVisitRow(
  connection: SqlConnection,
  visitId: string,
): Promise<void> {
  await connection.execute('DELETE FROM visits WHERE id = ?', [visitId]);
}
