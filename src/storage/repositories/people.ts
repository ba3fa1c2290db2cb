import type { Person } from '../../domain/person';
import type { SqlConnection } from '../../services/database';
import { insertRows, selectRows, updateRow } from '../sql';

/** In the order in which they were added. */
export function selectPeople(connection: SqlConnection): Promise<Person[]> {
  return selectRows<Person>(
    connection,
    'SELECT id, name, created_at AS createdAt FROM people ORDER BY rowid',
  );
}

export function insertPeople(
  connection: SqlConnection,
  people: readonly Person[],
): Promise<void> {
  return insertRows(
    connection,
    'people',
    people.map(person => ({
      id: person.id,
      name: person.name,
      created_at: person.createdAt,
    })),
  );
}

export function updatePersonName(
  connection: SqlConnection,
  personId: string,
  name: string,
): Promise<void> {
  return updateRow(connection, 'people', { id: personId, name });
}

/** Also removes the person from every visit. The visits stay. */
export async function deletePersonRow(
  connection: SqlConnection,
  personId: string,
): Promise<void> {
  await connection.execute('DELETE FROM people WHERE id = ?', [personId]);
}

/** Gives the visits of `fromPersonId` to `toPersonId`, except those that list both. */
export async function reassignPersonVisits(
  connection: SqlConnection,
  fromPersonId: string,
  toPersonId: string,
): Promise<void> {
  await connection.execute(
    'UPDATE OR IGNORE visit_people SET person_id = ? WHERE person_id = ?',
    [toPersonId, fromPersonId],
  );
}
