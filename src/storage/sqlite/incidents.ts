import type {
  DeletedItem,
  Incident,
  IncidentStatus,
  OperationalPeriod,
} from '../../domain/incident/incident';
import type { Timestamp } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import { DamagedDatabaseError } from '../errors';
import { parseStoredJson, type SqliteConnection } from './connection';

interface Deletable {
  deletedAt: Timestamp | null;
}

export type PeriodRow = OperationalPeriod & Deletable;
export type IncidentRow = Omit<Incident, 'periods'> & Deletable;

type WithJsonText<Row, Key extends keyof Row> = Omit<Row, Key> & Record<Key, string>;

export function splitDeletedAt<Row extends Deletable>({
  deletedAt,
  ...values
}: Row): [Omit<Row, 'deletedAt'>, Timestamp | null] {
  return [values, deletedAt];
}

export async function selectPeriodRows(
  connection: SqliteConnection,
  whereSql: string,
): Promise<PeriodRow[]> {
  const rows = await connection.getAllAsync<WithJsonText<PeriodRow, 'revisions'>>(
    `SELECT id, incident_id AS incidentId, period_index AS "index", start_at AS start,
       end_at AS "end", completed_by AS completedBy, created_at AS createdAt,
       updated_at AS updatedAt, deleted_at AS deletedAt, revisions
     FROM operational_periods WHERE ${whereSql} ORDER BY period_index`,
    [],
  );
  return rows.map(row => ({
    ...row,
    revisions: parseStoredJson(row.revisions, 'operational_periods'),
  }));
}

export async function selectIncidentRows(
  connection: SqliteConnection,
  whereSql: string,
): Promise<IncidentRow[]> {
  const rows = await connection.getAllAsync<WithJsonText<IncidentRow, 'alerts' | 'revisions'>>(
    `SELECT id, name, number, kind, work_period_minutes AS workPeriodMinutes, closed_at AS closedAt,
       current_period_id AS currentPeriodId, created_at AS createdAt, updated_at AS updatedAt,
       deleted_at AS deletedAt, alerts, revisions
     FROM incidents WHERE ${whereSql}`,
    [],
  );
  return rows.map(row => ({
    ...row,
    alerts: parseStoredJson(row.alerts, 'incidents'),
    revisions: parseStoredJson(row.revisions, 'incidents'),
  }));
}

function toIncident(row: IncidentRow, periodRows: PeriodRow[] = []): Incident {
  const periods = periodRows
    .map(splitDeletedAt)
    .flatMap(([period, deletedAt]) => (deletedAt ? [] : period));
  if (periods.length === 0) {
    throw new DamagedDatabaseError(`Incident "${row.id}" has no period`);
  }
  const [values] = splitDeletedAt(row);
  return { ...values, periods };
}

export async function readIncidents(connection: SqliteConnection): Promise<Incident[]> {
  const rows = await selectIncidentRows(connection, 'deleted_at IS NULL');
  const periodRows = await selectPeriodRows(connection, 'deleted_at IS NULL');
  const periodRowsByIncidentId = groupItems(periodRows, period => period.incidentId);
  return rows.map(row => toIncident(row, periodRowsByIncidentId.get(row.id)));
}

export async function readDeletedItems(connection: SqliteConnection): Promise<DeletedItem[]> {
  const incidentIdsSql = `SELECT id FROM incidents WHERE deleted_at IS NOT NULL
    UNION SELECT incident_id FROM operational_periods WHERE deleted_at IS NOT NULL`;
  const rows = await selectIncidentRows(connection, `id IN (${incidentIdsSql})`);
  const allPeriodRows = await selectPeriodRows(connection, `incident_id IN (${incidentIdsSql})`);
  return rows.flatMap(row => {
    const periodRows = allPeriodRows.filter(period => period.incidentId === row.id);
    const incident = toIncident(row, periodRows);
    const periodItems = periodRows
      .map(splitDeletedAt)
      .flatMap(([period, deletedAt]) =>
        deletedAt ? { id: period.id, incident, period, deletedAt } : [],
      );
    return row.deletedAt
      ? [{ id: row.id, incident, deletedAt: row.deletedAt }, ...periodItems]
      : periodItems;
  });
}

function writePeriod(connection: SqliteConnection, period: OperationalPeriod): Promise<void> {
  return connection.runAsync(
    `INSERT INTO operational_periods (id, incident_id, created_at, period_index, start_at, end_at,
       completed_by, updated_at, revisions)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET period_index = ?4, start_at = ?5, end_at = ?6,
       completed_by = ?7, updated_at = ?8, revisions = ?9, deleted_at = NULL`,
    [
      period.id,
      period.incidentId,
      period.createdAt,
      period.index,
      period.start,
      period.end,
      period.completedBy,
      period.updatedAt,
      JSON.stringify(period.revisions),
    ],
  );
}

/** An upsert, because REPLACE would delete the row and, by cascade, everything beneath it. */
export async function writeIncident(
  connection: SqliteConnection,
  incident: Incident,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO incidents (id, created_at, name, number, kind, work_period_minutes, closed_at,
       current_period_id, updated_at, alerts, revisions)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)
     ON CONFLICT (id) DO UPDATE SET name = ?3, number = ?4, kind = ?5, work_period_minutes = ?6,
       closed_at = ?7, current_period_id = ?8, updated_at = ?9, alerts = ?10, revisions = ?11,
       deleted_at = NULL`,
    [
      incident.id,
      incident.createdAt,
      incident.name,
      incident.number,
      incident.kind,
      incident.workPeriodMinutes,
      incident.closedAt,
      incident.currentPeriodId,
      incident.updatedAt,
      JSON.stringify(incident.alerts),
      JSON.stringify(incident.revisions),
    ],
  );
  for (const period of incident.periods) {
    await writePeriod(connection, period);
  }
}

export function writeIncidentStatus(
  connection: SqliteConnection,
  incidentId: string,
  { updatedAt, alerts }: IncidentStatus,
): Promise<void> {
  return connection.runAsync('UPDATE incidents SET updated_at = ?, alerts = ? WHERE id = ?', [
    updatedAt,
    JSON.stringify(alerts),
    incidentId,
  ]);
}

export function writeDeletedAt(connection: SqliteConnection, item: DeletedItem): Promise<void> {
  const tableName = item.period ? 'operational_periods' : 'incidents';
  return connection.runAsync(`UPDATE ${tableName} SET deleted_at = ? WHERE id = ?`, [
    item.deletedAt,
    item.id,
  ]);
}

/** Skips an item that has been restored. */
export async function deleteMarkedRows(
  connection: SqliteConnection,
  itemIds: readonly string[],
): Promise<void> {
  for (const tableName of ['incidents', 'operational_periods']) {
    await connection.runAsync(
      `DELETE FROM ${tableName}
       WHERE deleted_at IS NOT NULL AND id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(itemIds)],
    );
  }
}
