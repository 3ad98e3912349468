import { logError } from '../../services/errorLog';
import type { SqliteConnection } from './connection';
import type { Database, Task } from './database';

/** A row of the settings table. It commits with a delete and is removed after the vacuum. */
export const VACUUM_PENDING_KEY = 'isVacuumPending';

/** Commits `task`, then removes every copy of the rows that it deleted from the database files. */
export async function runDeletion<Result>(database: Database, task: Task<Result>): Promise<Result> {
  const deletion = database.runTransaction(async connection => {
    const result = await task(connection);
    await connection.runAsync(`INSERT OR IGNORE INTO settings (key, value) VALUES (?, 'true')`, [
      VACUUM_PENDING_KEY,
    ]);
    return result;
  });
  // Queued together, so that no save runs before the caller has discarded its pending changes.
  const [result] = await Promise.all([deletion, runPendingVacuum(database)]);
  return result;
}

/** Never rejects: a failed vacuum stays pending, and the next delete or launch repeats it. */
export async function runPendingVacuum(database: Database): Promise<void> {
  await database.runWriteTask(vacuumIfPending).catch(error => logError('vacuum', error));
}

/** `secure_delete` is not enough: it leaves the copies of a row that b-tree rebalancing made. */
async function vacuumIfPending(connection: SqliteConnection): Promise<void> {
  const params = [VACUUM_PENDING_KEY];
  const rows = await connection.getAllAsync('SELECT key FROM settings WHERE key = ?', params);
  if (rows.length === 0) {
    return;
  }
  try {
    await connection.execAsync('VACUUM');
  } finally {
    // The WAL keeps earlier versions of each page until it is truncated.
    await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  }
  await connection.runAsync('DELETE FROM settings WHERE key = ?', params);
}
