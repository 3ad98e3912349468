import type { PeriodInput } from '../../domain/incident';
import type { Timestamp } from '../../domain/timestamp';
import type { IncidentFields, PeriodFields } from '../repository';
import { getRow, type SqliteConnection } from './connection';
import { touchIncident } from './lastEditWrites';
import { insertPeriod, updatePeriod } from './periodWrites';

export async function insertIncident(
  connection: SqliteConnection,
  incident: IncidentFields,
  firstPeriod: PeriodFields,
  changedAt: Timestamp,
): Promise<void> {
  const insertedRows = await connection.getAllAsync(
    `INSERT INTO incidents (id, name, number, current_period_id, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [incident.id, incident.name, incident.number, firstPeriod.id, changedAt, changedAt],
  );
  if (insertedRows.length > 0) {
    await insertPeriod(connection, firstPeriod, changedAt);
  }
}

export async function updateIncident(
  connection: SqliteConnection,
  incident: IncidentFields,
  firstPeriod: PeriodInput | undefined,
  changedAt: Timestamp,
): Promise<void> {
  await connection.runAsync('UPDATE incidents SET name = ?, number = ? WHERE id = ?', [
    incident.name,
    incident.number,
    incident.id,
  ]);
  await touchIncident(connection, incident.id, changedAt);
  if (firstPeriod) {
    const { id } = await getRow<{ id: string }>(
      connection,
      'SELECT id FROM operational_periods WHERE incident_id = ? ORDER BY period_index LIMIT 1',
      [incident.id],
    );
    await updatePeriod(connection, { ...firstPeriod, id, incidentId: incident.id }, changedAt);
  }
}

export async function deleteIncident(
  connection: SqliteConnection,
  incidentId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM incidents WHERE id = ?', [incidentId]);
}
