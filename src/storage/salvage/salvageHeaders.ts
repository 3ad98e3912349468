import { getDefaultPeriodRange } from '../../domain/incident/periods';
import { buildIncident } from '../../domain/records/incidentHeader';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import type { SqliteConnection } from '../sqlite/connection';
import {
  selectIncidentRows,
  selectPeriodRows,
  type IncidentRow,
  type PeriodRow,
} from '../sqlite/incidents';
import { listRowKeys, readSurvivingRows } from './survivingRows';

export interface SalvagedHeader {
  incident: IncidentRow;
  /** Ordered by index, deleted ones included. */
  periods: PeriodRow[];
  /** User-facing names of the values that were replaced with defaults. */
  gaps: string[];
}

async function readTable<Row>(
  connection: SqliteConnection,
  tableName: string,
  selectRows: (connection: SqliteConnection, whereSql: string) => Promise<Row[]>,
): Promise<Row[]> {
  const { keys } = await listRowKeys(connection, tableName, ['id']);
  return (await readSurvivingRows(keys, whereSql => selectRows(connection, whereSql))).rows;
}

/** The two indexes of the periods table still map a lost period to its incident. */
async function readIncidentIdsByPeriodId(
  connection: SqliteConnection,
): Promise<Map<string, string | undefined>> {
  const periods = await listRowKeys<{ rowid: number; id: string }>(
    connection,
    'operational_periods',
    ['id'],
  );
  const incidents = await listRowKeys<{ rowid: number; incident_id: string }>(
    connection,
    'operational_periods',
    ['incident_id'],
  );
  const incidentIdsByRowid = new Map(incidents.keys.map(key => [key.rowid, key.incident_id]));
  return new Map(periods.keys.map(key => [key.id, incidentIdsByRowid.get(key.rowid)]));
}

/** A lost period takes the lowest free number and today's dates. */
function replaceLostRows(
  incidentId: string,
  periodIds: string[],
  incidentRow: IncidentRow | undefined,
  periodsById: ReadonlyMap<string, PeriodRow>,
): SalvagedHeader {
  const {
    periods: [blankPeriod],
    ...blankIncident
  } = buildIncident(
    { id: incidentId, name: 'Recovered incident', number: null },
    { id: periodIds[0]!, ...getDefaultPeriodRange(Date.now()), completedBy: null },
    getCurrentTimestamp(),
  );
  const gaps = incidentRow ? [] : ['Name and number'];
  const periods = periodIds.flatMap(id => periodsById.get(id) ?? []);
  for (const id of periodIds.filter(periodId => !periodsById.has(periodId))) {
    const usedIndexes = new Set(periods.map(period => period.index));
    let index = 1;
    while (usedIndexes.has(index)) {
      index += 1;
    }
    periods.push({ ...blankPeriod!, id, index, deletedAt: null });
    gaps.push(`OP ${index} · Dates`);
  }
  periods.sort((first, second) => first.index - second.index);
  return { incident: incidentRow ?? { ...blankIncident, deletedAt: null }, periods, gaps };
}

/** Returns a header for every incident of which a row survives. `recordPeriodIds` have records. */
export async function salvageHeaders(
  connection: SqliteConnection,
  recordPeriodIds: string[],
): Promise<SalvagedHeader[]> {
  const incidents = await readTable(connection, 'incidents', selectIncidentRows);
  const periods = await readTable(connection, 'operational_periods', selectPeriodRows);
  const incidentIdsByPeriodId = new Map([
    ...recordPeriodIds.map(id => [id, undefined] as const),
    ...(await readIncidentIdsByPeriodId(connection)),
    ...incidents.map(({ id, currentPeriodId }) => [currentPeriodId, id] as const),
    ...periods.map(({ id, incidentId }) => [id, incidentId] as const),
  ]);
  const incidentsById = new Map(incidents.map(incident => [incident.id, incident]));
  const periodsById = new Map(periods.map(period => [period.id, period]));
  const groups = groupItems(
    [...incidentIdsByPeriodId.keys()],
    id => incidentIdsByPeriodId.get(id) ?? `${id}-recovered`,
  );
  return Array.from(groups, ([id, periodIds]) =>
    replaceLostRows(id, periodIds, incidentsById.get(id), periodsById),
  );
}
