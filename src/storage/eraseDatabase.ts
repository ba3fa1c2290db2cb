import type { SqlConnection } from '../services/database';
import { selectRows } from './sql';

/** Empties every table but the entitlement's. Reverse creation order deletes children before parents. */
export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  const tables = await selectRows<{ name: string }>(
    connection,
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT IN ('entitlement', 'android_metadata')
     ORDER BY rowid DESC`,
  );
  for (const { name } of tables) {
    await connection.execute(`DELETE FROM ${name}`);
  }
}

/** Removes deleted rows from the free pages and the write-ahead log. Fails inside a transaction. */
export async function purgeDeletedRows(
  connection: SqlConnection,
): Promise<void> {
  await connection.execute('VACUUM');
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
