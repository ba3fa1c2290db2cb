import { splitIntoChunks } from '../domain/collections';
import type { SqlConnection, SqlRow, SqlValue } from '../services/database';

/** The limit of the oldest supported SQLite, 3.9. */
export const MAX_PARAMETER_COUNT = 999;

export function createPlaceholders(count: number): string {
  return new Array<string>(count).fill('?').join(',');
}

/**
 * Runs a SELECT whose columns `Row` describes. Android binds every parameter of a SELECT
 * as text, so compare a number through `CAST(? AS REAL)` and write `IS NULL` literally.
 */
export async function selectRows<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  return (await connection.execute(sql, parameters)) as Row[];
}

/** Runs the SELECT that `createSql` builds around an `IN` list, once for each chunk of `ids`. */
export async function selectRowsByIds<Row>(
  connection: SqlConnection,
  createSql: (placeholders: string) => string,
  ids: readonly string[],
): Promise<Row[]> {
  const chunkRows: Row[][] = [];
  for (const chunk of splitIntoChunks(ids, MAX_PARAMETER_COUNT)) {
    const sql = createSql(createPlaceholders(chunk.length));
    chunkRows.push(await selectRows<Row>(connection, sql, chunk));
  }
  return chunkRows.flat();
}

/** Inserts `rows`, which all have the same columns in the same order, in as few statements as possible. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly SqlRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const tuple = `(${createPlaceholders(columns.length)})`;
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (const chunk of splitIntoChunks(rows, rowsPerStatement)) {
    await connection.execute(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${chunk.map(() => tuple).join(',')}`,
      chunk.flatMap(row => Object.values(row)),
    );
  }
}

export async function updateRow(
  connection: SqlConnection,
  table: string,
  { id, ...values }: SqlRow & { id: string },
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await connection.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
  );
}

/** Counts the rows of `sourceSql`, a FROM clause with an optional WHERE, for each value of `keySql`. */
export async function selectCountsByKey(
  connection: SqlConnection,
  keySql: string,
  sourceSql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Map<string, number>> {
  const rows = await selectRows<{ group_key: string; row_count: number }>(
    connection,
    `SELECT ${keySql} AS group_key, count(*) AS row_count FROM ${sourceSql} GROUP BY group_key`,
    parameters,
  );
  const counts = new Map<string, number>();
  rows.forEach(row => counts.set(row.group_key, row.row_count));
  return counts;
}
