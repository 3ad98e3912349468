import type { Timestamp } from '../../domain/timestamp';
import type { SqliteConnection } from './connection';
import { getUpdatedAtClause } from './updatedAtClause';

export async function touchIncident(
  connection: SqliteConnection,
  incidentId: string,
  changedAt: Timestamp,
): Promise<void> {
  await connection.runAsync(`UPDATE incidents SET ${getUpdatedAtClause('?1')} WHERE id = ?2`, [
    changedAt,
    incidentId,
  ]);
}

export async function touchPeriod(
  connection: SqliteConnection,
  periodId: string,
  changedAt: Timestamp,
): Promise<void> {
  await connection.runAsync('INSERT INTO touch_period VALUES (?, ?)', [periodId, changedAt]);
}
