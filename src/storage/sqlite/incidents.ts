import { groupItems } from '../../domain/groupItems';
import type { Incident, IncidentStatus, OperationalPeriod } from '../../domain/incident';
import { DamagedDatabaseError } from '../errors';
import { parseStoredJson, type SqliteConnection } from './connection';

type PeriodRow = Omit<OperationalPeriod, 'revisions'> & { revisions: string };

type IncidentRow = Omit<Incident, 'periods' | 'alerts' | 'revisions'> & {
  alerts: string;
  revisions: string;
};

async function readPeriods(connection: SqliteConnection): Promise<OperationalPeriod[]> {
  const rows = await connection.getAllAsync<PeriodRow>(
    `SELECT id, incident_id AS incidentId, period_index AS "index", start_at AS start,
       end_at AS "end", completed_by AS completedBy, created_at AS createdAt,
       updated_at AS updatedAt, revisions
     FROM operational_periods ORDER BY period_index`,
    [],
  );
  return rows.map(row => ({
    ...row,
    revisions: parseStoredJson(row.revisions, 'operational_periods'),
  }));
}

export async function readIncidents(connection: SqliteConnection): Promise<Incident[]> {
  const rows = await connection.getAllAsync<IncidentRow>(
    `SELECT id, name, number, kind, work_period_minutes AS workPeriodMinutes, closed_at AS closedAt,
       current_period_id AS currentPeriodId, created_at AS createdAt, updated_at AS updatedAt,
       alerts, revisions
     FROM incidents`,
    [],
  );
  const periodsByIncidentId = groupItems(
    await readPeriods(connection),
    period => period.incidentId,
  );
  return rows.map(row => {
    const periods = periodsByIncidentId.get(row.id);
    if (!periods) {
      throw new DamagedDatabaseError(`Incident "${row.id}" has no period`);
    }
    return {
      ...row,
      periods,
      alerts: parseStoredJson(row.alerts, 'incidents'),
      revisions: parseStoredJson(row.revisions, 'incidents'),
    };
  });
}

function writePeriod(connection: SqliteConnection, period: OperationalPeriod): Promise<void> {
  return connection.runAsync(
    `INSERT INTO operational_periods (id, incident_id, created_at, period_index, start_at, end_at,
       completed_by, updated_at, revisions)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET period_index = ?4, start_at = ?5, end_at = ?6,
       completed_by = ?7, updated_at = ?8, revisions = ?9`,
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
       closed_at = ?7, current_period_id = ?8, updated_at = ?9, alerts = ?10, revisions = ?11`,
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
