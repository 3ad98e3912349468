import type { Timestamp } from '../../domain/timestamp';
import type { PeriodFields, PeriodKey } from '../repository';
import type { SqliteConnection } from './connection';
import { touchIncident, touchPeriod } from './lastEditWrites';

export async function insertPeriod(
  connection: SqliteConnection,
  period: PeriodFields,
  changedAt: Timestamp,
): Promise<void> {
  const insertedRows = await connection.getAllAsync(
    `INSERT INTO operational_periods
       (id, incident_id, period_index, start_at, end_at, completed_by, created_at, updated_at)
     SELECT ?1, ?2, coalesce(max(period_index), 0) + 1, ?3, ?4, ?5, ?6, ?6
     FROM operational_periods WHERE incident_id = ?2
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [period.id, period.incidentId, period.start, period.end, period.completedBy, changedAt],
  );
  if (insertedRows.length > 0) {
    await setCurrentPeriod(connection, period);
    await touchIncident(connection, period.incidentId, changedAt);
  }
}

export async function updatePeriod(
  connection: SqliteConnection,
  period: PeriodFields,
  changedAt: Timestamp,
): Promise<void> {
  await connection.runAsync(
    'UPDATE operational_periods SET start_at = ?, end_at = ?, completed_by = ? WHERE id = ?',
    [period.start, period.end, period.completedBy, period.id],
  );
  await touchPeriod(connection, period.id, changedAt);
}

export async function deletePeriod(
  connection: SqliteConnection,
  period: PeriodKey,
  changedAt: Timestamp,
): Promise<void> {
  const [latestOtherPeriod] = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM operational_periods WHERE incident_id = ? AND id != ?
     ORDER BY period_index DESC LIMIT 1`,
    [period.incidentId, period.id],
  );
  if (!latestOtherPeriod) {
    throw new Error(`Period "${period.id}" is the only period of incident "${period.incidentId}"`);
  }
  await connection.runAsync(
    'UPDATE incidents SET current_period_id = ? WHERE current_period_id = ?',
    [latestOtherPeriod.id, period.id],
  );
  await touchPeriod(connection, period.id, changedAt);
  await connection.runAsync('DELETE FROM operational_periods WHERE id = ?', [period.id]);
}

export async function setCurrentPeriod(
  connection: SqliteConnection,
  period: PeriodKey,
): Promise<void> {
  const updatedRows = await connection.getAllAsync(
    `UPDATE incidents SET current_period_id = ?1
     WHERE id = (SELECT incident_id FROM operational_periods WHERE id = ?1) RETURNING id`,
    [period.id],
  );
  if (updatedRows.length === 0) {
    throw new Error(`Unknown periodId "${period.id}"`);
  }
}
