import type { Incident } from '../../domain/incident/incident';
import {
  parseCollection,
  SKETCH_IMAGES,
  STROKES,
  UNITS_COLLECTION,
} from '../../domain/records/collections';
import { createEdit, writeRecord, type Edit } from '../../domain/records/edit';
import { createIncidentData, getLiveRecords } from '../../domain/records/incidentData';
import { getIncidentAlerts } from '../../domain/records/incidentHeader';
import type { IncidentRecord } from '../../domain/records/record';
import { addUnitsToParForm, recordShortfalls } from '../../domain/rollCall/roundEdits';
import { getRounds } from '../../domain/rollCall/rounds';
import { getUnit } from '../../domain/roster/units';
import type { SalvageResult } from '../../domain/settings/settings';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import { getFormSummary } from '../../templates/catalog';
import { convertIncident } from '../migrations/convertIncident';
import { readContent, readIncidentRows, readPeriodRows } from '../migrations/version1Tables';
import type { Repository } from '../repository';
import { createConnection, type SqliteConnection, type SqliteDriver } from '../sqlite/connection';
import { splitDeletedAt } from '../sqlite/incidents';
import { selectRecords } from '../sqlite/records';
import { readSettings } from '../sqlite/settings';
import { salvageHeaders, type SalvagedHeader } from './salvageHeaders';
import { listRowKeys, readSurvivingRows } from './survivingRows';

interface RecordRowKey {
  rowid: number;
  period_id: string;
  collection: string;
}

const UNIDENTIFIED_GAP = 'Other entries, which the file no longer identifies';

/** A lost unit is added again from its round. A lost answer leaves its unit not answered. */
function repairRounds(edit: Edit): void {
  for (const { id, record, members, excusedMembers } of getRounds(edit.data)) {
    const { periodId } = record;
    for (const { unitId, name, expectedCount } of [...members, ...excusedMembers]) {
      if (!getLiveRecords(edit.data, UNITS_COLLECTION).some(unit => unit.id === unitId)) {
        writeRecord(
          edit,
          { periodId, collection: UNITS_COLLECTION, id: unitId },
          { unit: name, crewCount: expectedCount },
        );
        addUnitsToParForm(edit, periodId, [getUnit(edit.data, unitId)]);
      }
    }
    recordShortfalls(edit, id);
  }
}

async function saveSalvagedIncident(
  repository: Repository,
  header: SalvagedHeader,
  records: IncidentRecord[],
): Promise<void> {
  const [values, deletedAt] = splitDeletedAt(header.incident);
  const periods = header.periods.map(splitDeletedAt);
  const livePeriods = periods.flatMap(([period, periodDeletedAt]) =>
    periodDeletedAt ? [] : period,
  );
  const edit = createEdit(createIncidentData(livePeriods, records), getCurrentTimestamp());
  repairRounds(edit);
  const incident: Incident = {
    ...values,
    periods: livePeriods,
    alerts: getIncidentAlerts(edit.data),
  };

  await repository.saveIncident({ ...incident, periods: periods.map(([period]) => period) }, [
    ...records,
    ...edit.changedRecords.values(),
  ]);
  for (const [period, periodDeletedAt] of periods) {
    if (periodDeletedAt && livePeriods.length > 0) {
      await repository.markDeleted({ id: period.id, incident, period, deletedAt: periodDeletedAt });
    }
  }
  if (deletedAt) {
    await repository.markDeleted({ id: incident.id, incident, deletedAt });
  }
}

function describeLostRecord({ periods }: SalvagedHeader, key: RecordRowKey): string[] {
  const { formCode, name } = parseCollection(key.collection);
  const index = periods.find(period => period.id === key.period_id)?.index;
  const title = getFormSummary(formCode)?.shortTitle ?? 'A form';
  return name === SKETCH_IMAGES
    ? []
    : [`OP ${index} · ${title}${name === STROKES ? ' sketch' : ''}`];
}

async function salvageRecords(
  connection: SqliteConnection,
  repository: Repository,
  unsavedRecords: readonly IncidentRecord[],
): Promise<SalvageResult> {
  const { keys, isComplete } = await listRowKeys<RecordRowKey>(connection, 'records', [
    'period_id',
    'collection',
    'id',
  ]);
  const keysByPeriodId = groupItems(keys, key => key.period_id);
  const headers = await salvageHeaders(connection, [...keysByPeriodId.keys()]);
  const gaps: string[] = [];
  for (const header of headers) {
    const periodIds = header.periods.map(period => period.id);
    const { rows, lostKeys } = await readSurvivingRows(
      periodIds.flatMap(id => keysByPeriodId.get(id) ?? []),
      whereSql => selectRecords(connection, { whereSql }, []),
    );
    await saveSalvagedIncident(repository, header, [
      ...rows,
      ...unsavedRecords.filter(record => periodIds.includes(record.periodId)),
    ]);
    const incidentGaps = new Set([
      ...header.gaps,
      ...lostKeys.flatMap(key => describeLostRecord(header, key)),
    ]);
    gaps.push(...Array.from(incidentGaps, gap => `${header.incident.name} · ${gap}`));
  }
  return { incidentCount: headers.length, gaps: isComplete ? gaps : [...gaps, UNIDENTIFIED_GAP] };
}

/** A version 1 file is copied period by period. */
async function salvageVersion1(
  connection: SqliteConnection,
  repository: Repository,
): Promise<SalvageResult> {
  const gaps = new Set<string>();
  const recordGap = <Fallback>(gap: string, fallback: Fallback): Fallback => {
    gaps.add(gap);
    return fallback;
  };
  const { keys } = await listRowKeys(connection, 'incidents', ['id']);
  const { rows, lostKeys } = await readSurvivingRows(keys, whereSql =>
    readIncidentRows(connection, `incidents WHERE ${whereSql}`),
  );
  let incidentCount = 0;
  for (const row of rows) {
    const periodRows = await readPeriodRows(connection, 'operational_periods', row.id).catch(() =>
      recordGap(row.name, []),
    );
    const periods = [];
    for (const period of periodRows) {
      const content = await readContent(connection, period.id).catch(() =>
        recordGap(`${row.name} · OP ${period.index}`, {
          cells: [],
          drawings: [],
          officers: [],
          logEntries: [],
        }),
      );
      periods.push({ ...period, ...content });
    }
    if (periods.length > 0) {
      const { incident, records } = convertIncident({ ...row, periods });
      await repository.saveIncident(incident, records);
      incidentCount += 1;
    }
  }
  return { incidentCount, gaps: lostKeys.length > 0 ? [...gaps, UNIDENTIFIED_GAP] : [...gaps] };
}

/**
 * Copies whatever `driver` can still read into `repository`, and then `unsavedRecords`. It
 * writes nothing to `driver`, and can be repeated after an interruption.
 */
export async function salvageDatabase(
  driver: SqliteDriver,
  repository: Repository,
  unsavedRecords: readonly IncidentRecord[] = [],
): Promise<SalvageResult> {
  const connection = createConnection(driver);
  let tableNames: string[];
  try {
    // `writable_schema` makes SQLite read a file that is shorter than its header says.
    await connection.execAsync('PRAGMA query_only = ON; PRAGMA writable_schema = ON');
    const tables = await connection.getAllAsync<{ name: string }>(
      'SELECT name FROM sqlite_schema',
      [],
    );
    tableNames = tables.map(table => table.name);
  } catch {
    tableNames = [];
  }
  const settings = await readSettings(connection).catch(() => ({}));
  // The report of an earlier recovery must not mark this one as done.
  await repository.saveSettings({
    ...settings,
    ...(await repository.getSettings()),
    recoveryReport: null,
  });
  return tableNames.includes('field_values')
    ? salvageVersion1(connection, repository)
    : salvageRecords(connection, repository, unsavedRecords);
}
