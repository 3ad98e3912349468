import type { Timestamp } from '../../domain/timestamp';
import type { SqliteConnection } from './connection';

/** The SQL form of `getLaterTimestamp`, as a SET clause. `timestampSql` is an SQL expression. */
export function getUpdatedAtClause(timestampSql: string): string {
  const isLater = `julianday(${timestampSql}) > julianday(updated_at)`;
  return `updated_at = iif(${isLater}, ${timestampSql}, updated_at)`;
}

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

/** Advances `updated_at` of the period and of its incident. */
export async function touchPeriod(
  connection: SqliteConnection,
  periodId: string,
  changedAt: Timestamp,
): Promise<void> {
  await connection.runAsync(
    `UPDATE operational_periods SET ${getUpdatedAtClause('?1')} WHERE id = ?2`,
    [changedAt, periodId],
  );
  await connection.runAsync(
    `UPDATE incidents SET ${getUpdatedAtClause('?1')}
     WHERE id = (SELECT incident_id FROM operational_periods WHERE id = ?2)`,
    [changedAt, periodId],
  );
}
