import type { Incident } from '../../domain/incident/incident';
import { parseCollection, SKETCH_IMAGES, STROKES } from '../../domain/records/collections';
import { createEdit, storeRecords } from '../../domain/records/edit';
import { createIncidentData } from '../../domain/records/incidentData';
import { getIncidentAlerts } from '../../domain/records/incidentHeader';
import { getReplacementRecords, repairRounds } from '../../domain/records/lostRecords';
import type { IncidentRecord } from '../../domain/records/record';
import type { SalvageResult } from '../../domain/settings/settings';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import { getFormSummary } from '../../templates/catalog';
import { convertIncident } from '../migrations/convertIncident';
import { readContent, readIncidentRows, readPeriodRows } from '../migrations/version1Tables';
import type { Repository } from '../repository';
import { createConnection, type SqliteConnection, type SqliteDriver } from '../sqlite/connection';
import { splitDeletedAt } from '../sqlite/incidents';
import { readSettings } from '../sqlite/settings';
import { salvageHeaders, type SalvagedHeader } from './salvageHeaders';
import { listRecordKeys, readRecordsByKey, type RecordRowKey } from './survivingRecords';
import { listRowKeys, readSurvivingRows } from './survivingRows';

interface SalvagedRecords {
  records: IncidentRecord[];
  unsavedRecords: IncidentRecord[];
  /** Whether `records` holds every stored record of the incident. */
  isComplete: boolean;
}

const UNIDENTIFIED_GAP = 'Other entries, which the file no longer identifies';

async function saveSalvagedIncident(
  repository: Repository,
  header: SalvagedHeader,
  { records, unsavedRecords, isComplete }: SalvagedRecords,
): Promise<void> {
  const [values, deletedAt] = splitDeletedAt(header.incident);
  const periods = header.periods.map(splitDeletedAt);
  const livePeriods = periods.flatMap(([period, periodDeletedAt]) =>
    periodDeletedAt ? [] : period,
  );
  const edit = createEdit(createIncidentData(livePeriods, records), getCurrentTimestamp());
  if (!isComplete && livePeriods.length > 0) {
    storeRecords(edit, getReplacementRecords(edit.data, values, edit.now));
  }
  storeRecords(edit, unsavedRecords);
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
  const { keys, isComplete } = await listRecordKeys(connection);
  const keysByPeriodId = groupItems(keys, key => key.period_id);
  const headers = await salvageHeaders(connection, [...keysByPeriodId.keys()]);
  const gaps: string[] = [];
  for (const header of headers) {
    const periodIds = header.periods.map(period => period.id);
    const { rows, lostKeys } = await readRecordsByKey(
      connection,
      periodIds.flatMap(id => keysByPeriodId.get(id) ?? []),
    );
    await saveSalvagedIncident(repository, header, {
      records: rows,
      unsavedRecords: unsavedRecords.filter(record => periodIds.includes(record.periodId)),
      isComplete: isComplete && lostKeys.length === 0,
    });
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
