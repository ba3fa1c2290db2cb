import type { SqlConnection } from '../services/database';
import { runTransaction } from './database';
import { selectRows } from './sql';

/**
 * `MIGRATIONS[n]` takes the database from version n to version n + 1. A released entry never changes.
 * Text that can be empty is nullable, because iOS may bind an empty string as NULL.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE places (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      lat REAL,
      lng REAL,
      hint_lat REAL,
      hint_lng REAL,
      category TEXT NOT NULL,
      cuisines TEXT NOT NULL,
      price INTEGER,
      status TEXT NOT NULL,
      area_name TEXT,
      source_ref TEXT,
      source_url TEXT,
      avatar_emoji TEXT,
      avatar_file_name TEXT,
      note TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE place_summaries (
      place_id TEXT NOT NULL PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      visit_count INTEGER NOT NULL,
      last_visit_date TEXT,
      person_ids TEXT,
      cover_file_names TEXT
    )`,
    `CREATE TABLE ranking (
      place_id TEXT NOT NULL PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      rank_index INTEGER NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE comparisons (
      id TEXT NOT NULL PRIMARY KEY,
      winner_id TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
      loser_id TEXT REFERENCES places ON DELETE SET NULL,
      is_tie INTEGER NOT NULL,
      compared_at TEXT NOT NULL
    )`,
    'CREATE INDEX comparisons_by_winner ON comparisons (winner_id)',
    'CREATE INDEX comparisons_by_loser ON comparisons (loser_id)',
    `CREATE TABLE visits (
      id TEXT NOT NULL PRIMARY KEY,
      place_id TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
      date TEXT NOT NULL,
      dishes TEXT NOT NULL,
      spent INTEGER,
      currency TEXT NOT NULL,
      note TEXT,
      search_text TEXT,
      created_at TEXT NOT NULL
    )`,
    'CREATE INDEX visits_by_place ON visits (place_id, date, id)',
    'CREATE INDEX visits_by_date ON visits (date, id, place_id)',
    'CREATE INDEX visits_for_search ON visits (date, id, search_text)',
    `CREATE TABLE media (
      id TEXT NOT NULL PRIMARY KEY,
      visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
      sort_index INTEGER NOT NULL,
      kind TEXT NOT NULL,
      file_name TEXT NOT NULL,
      thumbnail_file_name TEXT NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      duration_sec REAL
    )`,
    'CREATE INDEX media_by_visit ON media (visit_id, sort_index)',
    `CREATE TABLE people (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE visit_people (
      visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
      person_id TEXT NOT NULL REFERENCES people ON DELETE CASCADE,
      sort_index INTEGER NOT NULL,
      PRIMARY KEY (visit_id, person_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX visit_people_by_person ON visit_people (person_id)',
    `CREATE TABLE lists (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE list_places (
      list_id TEXT NOT NULL REFERENCES lists ON DELETE CASCADE,
      place_id TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
      sort_index INTEGER NOT NULL,
      PRIMARY KEY (list_id, place_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX list_places_by_place ON list_places (place_id)',
    `CREATE TABLE settings (
      name TEXT NOT NULL PRIMARY KEY,
      json TEXT NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE entitlement (
      is_pro INTEGER NOT NULL,
      product TEXT,
      expires_at TEXT,
      checked_at TEXT NOT NULL
    )`,
    'CREATE TABLE merged_inbox_items (id TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Resolves to 0 for a database that has no schema yet. */
export async function selectSchemaVersion(
  connection: SqlConnection,
): Promise<number> {
  const [row] = await selectRows<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (!row) {
    throw new Error('PRAGMA user_version returned no row.');
  }
  return row.user_version;
}

/** Brings the database from `version` to `SCHEMA_VERSION` in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  version: number,
): Promise<void> {
  if (version < SCHEMA_VERSION) {
    await runTransaction(connection, async () => {
      for (const statement of MIGRATIONS.slice(version).flat()) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  }
}
