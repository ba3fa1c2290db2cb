import { settingsSchema, type Settings } from '../../domain/settings';
import type { SqlConnection } from '../../services/database';
import { selectRows } from '../sql';

/** A setting that has no row takes its value from `defaults`. */
export async function selectSettings(
  connection: SqlConnection,
  defaults: Settings,
): Promise<Settings> {
  const rows = await selectRows<{ name: string; json: string }>(
    connection,
    'SELECT name, json FROM settings',
  );
  const stored = Object.fromEntries(
    rows.map(row => [row.name, JSON.parse(row.json) as unknown]),
  );
  return settingsSchema.parse({ ...defaults, ...stored });
}

export async function writeSettings(
  connection: SqlConnection,
  settings: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    await connection.execute(
      'INSERT OR REPLACE INTO settings (name, json) VALUES (?, ?)',
      [name, JSON.stringify(value)],
    );
  }
}
