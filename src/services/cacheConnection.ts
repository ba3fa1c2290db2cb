import type { SqlConnection } from './database';

/** Shares one connection between all calls. After a failure, the next call runs `open` again. */
export function cacheConnection(
  open: () => Promise<SqlConnection>,
): () => Promise<SqlConnection> {
  let connection: Promise<SqlConnection> | null = null;
  return () => {
    connection ??= open().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  };
}
