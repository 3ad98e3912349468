import type { Timestamp } from '../../domain/timestamp';
import type { SqliteConnection, Statement } from './connection';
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

export function getTouchPeriodStatement(periodId: string, changedAt: Timestamp): Statement {
  return {
    sql: 'INSERT INTO touch_period (period_id, changed_at) VALUES (?, ?)',
    params: [periodId, changedAt],
  };
}

export async function touchPeriod(
  connection: SqliteConnection,
  periodId: string,
  changedAt: Timestamp,
): Promise<void> {
  const { sql, params } = getTouchPeriodStatement(periodId, changedAt);
  await connection.runAsync(sql, params);
}
