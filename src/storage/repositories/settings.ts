import { settingsSchema, type Settings } from '../../domain/settings';
import type { SqlConnection } from '../../services/database';
import { selectRows } from '../sql';

interface SettingRow {
  name: string;
  json: string;
}

/** Ignores an invalid row, such as a theme that this release lacks, so that it cannot keep the diary from opening. */
function applySettingRow(settings: Settings, row: SettingRow): Settings {
  try {
    const value: unknown = JSON.parse(row.json);
    return settingsSchema.parse({ ...settings, [row.name]: value });
  } catch {
    return settings;
  }
}

/** A setting that has no valid row takes its value from `defaults`. */
export async function selectSettings(
  connection: SqlConnection,
  defaults: Settings,
): Promise<Settings> {
  const rows = await selectRows<SettingRow>(
    connection,
    'SELECT name, json FROM settings',
  );
  return rows.reduce(applySettingRow, { ...defaults });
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
