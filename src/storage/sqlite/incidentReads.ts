import type { IncidentRecord, IncidentSummary, OperationalPeriod } from '../../domain/incident';
import { DamagedDatabaseError } from '../errors';
import type { SqliteConnection, SqlValue } from './connection';

/** A WHERE clause over the table aliases of the query that it is passed to. */
export interface Filter {
  sql: string;
  params: SqlValue[];
}

type IncidentRow = Omit<IncidentSummary, 'currentPeriod'>;

const SELECT_INCIDENTS = `
  SELECT id, name, number, created_at AS createdAt, updated_at AS updatedAt,
    current_period_id AS currentPeriodId,
    (SELECT count(*) FROM operational_periods WHERE incident_id = incidents.id) AS periodCount
  FROM incidents`;

export function getIncidentFilter(incidentIds: string[]): Filter {
  return {
    sql: 'period.incident_id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(incidentIds)],
  };
}

export function getPeriodFilter(periodId: string): Filter {
  return { sql: 'period.id = ?', params: [periodId] };
}

export async function readPeriod(
  connection: SqliteConnection,
  periodId: string,
): Promise<OperationalPeriod | null> {
  const [period] = await readPeriods(connection, getPeriodFilter(periodId));
  return period ?? null;
}

export function readPeriods(
  connection: SqliteConnection,
  filter: Filter,
): Promise<OperationalPeriod[]> {
  return connection.getAllAsync(
    `SELECT id, incident_id AS incidentId, period_index AS "index", start_at AS start,
       end_at AS "end", completed_by AS completedBy, created_at AS createdAt,
       updated_at AS updatedAt
     FROM operational_periods AS period
     WHERE ${filter.sql}
     ORDER BY incident_id, period_index`,
    filter.params,
  );
}

export async function readIncidentSummaries(
  connection: SqliteConnection,
): Promise<IncidentSummary[]> {
  const rows = await connection.getAllAsync<IncidentRow>(SELECT_INCIDENTS, []);
  const currentPeriods = await readPeriods(connection, {
    sql: 'period.id IN (SELECT current_period_id FROM incidents)',
    params: [],
  });
  const periodsById = new Map(currentPeriods.map(period => [period.id, period]));
  return rows.map(row => toSummary(row, periodsById.get(row.currentPeriodId)));
}

export async function readIncident(
  connection: SqliteConnection,
  incidentId: string,
): Promise<IncidentRecord | null> {
  const [row] = await connection.getAllAsync<IncidentRow>(`${SELECT_INCIDENTS} WHERE id = ?`, [
    incidentId,
  ]);
  if (!row) {
    return null;
  }
  const periods = await readPeriods(connection, getIncidentFilter([incidentId]));
  const currentPeriod = periods.find(period => period.id === row.currentPeriodId);
  return { incident: toSummary(row, currentPeriod), periods };
}

function toSummary(row: IncidentRow, currentPeriod?: OperationalPeriod): IncidentSummary {
  if (!currentPeriod) {
    throw new DamagedDatabaseError(`current_period_id "${row.currentPeriodId}" matches no period`);
  }
  return { ...row, currentPeriod };
}
