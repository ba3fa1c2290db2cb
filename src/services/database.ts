export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Locking and transactions are built on it in `storage`. */
export interface SqlConnection {
  /** Runs one statement and returns its rows. Rejects with an `Error` that carries SQLite's message. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

export const DIARY_DATABASE_NAME = 'diary.db';

/** The name carries the data version, because Android copies an asset only when the file is absent. */
export const GAZETTEER_DATABASE_NAME = 'gazetteer-2026-12.db';

export interface Databases {
  /** Opens `DIARY_DATABASE_NAME` in the existing `diaryDirectory`, creating the file if it is absent. */
  openDiary(): Promise<SqlConnection>;
  /** Opens the bundled, read-only gazetteer. */
  openGazetteer(): Promise<SqlConnection>;
}
