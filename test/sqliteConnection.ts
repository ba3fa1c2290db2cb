import BetterSqlite from 'better-sqlite3';
import type { SqlConnection, SqlRow, SqlValue } from '../src/services/database';

const MAX_PARAMETER_COUNT = 999;

/** Syntax that Android's oldest supported SQLite, 3.9, does not have. */
const NEWER_SYNTAX =
  /\b(ON CONFLICT\s*(\(|DO)|RETURNING|OVER\s*\(|FILTER\s*\(|NULLS (FIRST|LAST)|TRUE|FALSE|(RENAME|DROP) COLUMN|json_\w+\(|fts5|iif\(|concat\(|unixepoch\(|STRICT|MATERIALIZED)|\(\s*\w+\s*,\s*\w+\s*\)\s*(<|>|=|IN\b)/i;

/** Android binds by type only for these statements; for any other, values become text and null becomes ''. */
const TYPED_BINDING_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/i;

export interface TestSqlConnection extends SqlConnection {
  close(): void;
}

function bindLikeAndroid(sql: string, parameters: readonly SqlValue[]) {
  return TYPED_BINDING_STATEMENT.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

/** Opens real SQLite with the limits of the phones' SQLite and its adapter. */
export function openSqliteConnection(
  path: string,
  options: { readonly?: boolean } = {},
): TestSqlConnection {
  const database = new BetterSqlite(path, options);
  // better-sqlite3 enforces foreign keys by default; the phones do not.
  database.pragma('foreign_keys = OFF');

  function executeNow(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    if (NEWER_SYNTAX.test(sql)) {
      throw new Error(`sql needs a SQLite newer than 3.9: ${sql}`);
    }
    if (parameters.length > MAX_PARAMETER_COUNT) {
      throw new Error(`sql has ${parameters.length} parameters: ${sql}`);
    }
    const statement = database.prepare<SqlValue[], SqlRow>(sql);
    const values = bindLikeAndroid(sql, parameters);
    if (statement.reader) {
      return statement.all(...values);
    }
    statement.run(...values);
    return [];
  }

  return {
    execute(sql, parameters = []) {
      try {
        return Promise.resolve(executeNow(sql, parameters));
      } catch (error) {
        // The addon loads once per process, so its errors can belong to the realm of an earlier Jest file.
        const { message, code } = error as { message: string; code?: string };
        return Promise.reject(Object.assign(new Error(message), { code }));
      }
    },
    close: () => database.close(),
  };
}
