import type { Person } from '../../domain/person';
import type { SqlConnection } from '../../services/database';
import { insertRows, selectRows } from '../sql';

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
