import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../services/database';

export interface Database {
  /** Gives `work` sole use of the connection, so a read never sees an open transaction. */
  runExclusive<Value>(
    work: (connection: SqlConnection) => Promise<Value>,
  ): Promise<Value>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return { runExclusive: work => mutex.runExclusive(() => work(connection)) };
}

/** Commits the statements of `work` together, or rolls them back and rethrows the first error. */
export async function runTransaction<Value>(
  connection: SqlConnection,
  work: () => Promise<Value>,
): Promise<Value> {
  try {
    // BEGIN fails if a failed ROLLBACK left a transaction open, which the one below then ends.
    await connection.execute('BEGIN');
    const value = await work();
    await connection.execute('COMMIT');
    return value;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
