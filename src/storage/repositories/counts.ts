import type { DiaryCounts } from '../../domain/backup/dump';
import type { SqlConnection } from '../../services/database';
import { selectCountsByKey, selectRows } from '../sql';

export async function selectDiaryCounts(
  connection: SqlConnection,
): Promise<DiaryCounts> {
  const [counts] = await selectRows<DiaryCounts>(
    connection,
    `SELECT
       (SELECT count(*) FROM places) AS places,
       (SELECT count(*) FROM visits) AS visits,
       (SELECT count(*) FROM media) AS media,
       (SELECT count(*) FROM lists) AS lists,
       (SELECT count(*) FROM people) AS people`,
  );
  if (!counts) {
    throw new Error('The count query returned no row.');
  }
  return counts;
}

/** Has no entry for a person without visits. */
export function selectVisitCountsByPersonId(
  connection: SqlConnection,
): Promise<Map<string, number>> {
  return selectCountsByKey(connection, 'person_id', 'visit_people');
}

/** Maps each month that has a visit, `YYYY-MM`, to its number of visits. */
export function selectVisitCountsByMonth(
  connection: SqlConnection,
): Promise<Map<string, number>> {
  return selectCountsByKey(connection, 'substr(date, 1, 7)', 'visits');
}
