import type { Settings } from '../../domain/settings/settings';
import { parseStoredJson, type SqliteConnection } from './connection';
import { VACUUM_PENDING_KEY } from './vacuum';

export async function readSettings(connection: SqliteConnection): Promise<Partial<Settings>> {
  const rows = await connection.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM settings WHERE key != ?',
    [VACUUM_PENDING_KEY],
  );
  return Object.fromEntries(
    rows.map(({ key, value }) => [key, parseStoredJson(value, 'settings')]),
  );
}

export async function writeSettings(
  connection: SqliteConnection,
  settings: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(settings)) {
    await connection.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
