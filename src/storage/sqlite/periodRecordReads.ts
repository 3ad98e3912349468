import type { OperationalPeriod } from '../../domain/incident';
import type { PeriodContent, PeriodRecord } from '../../domain/periodContent';
import type { WorksheetCode } from '../../domain/template';
import { readChecklists, type StoredChecklist } from './checklistReads';
import type { SqliteConnection } from './connection';
import { getIncidentFilter, getPeriodFilter, readPeriods } from './incidentReads';
import { readDrawingRows, readWorksheets, type StoredWorksheet } from './worksheetReads';

export async function readPeriodRecord(
  connection: SqliteConnection,
  periodId: string,
): Promise<PeriodRecord | null> {
  const filter = getPeriodFilter(periodId);
  const drawingRows = await readDrawingRows(connection, periodId);
  const [record] = groupByPeriod(
    await readPeriods(connection, filter),
    await readWorksheets(connection, filter, drawingRows),
    await readChecklists(connection, filter),
  );
  return record ?? null;
}

export async function readPeriodText(
  connection: SqliteConnection,
  incidentIds: string[],
): Promise<PeriodRecord[]> {
  const filter = getIncidentFilter(incidentIds);
  return groupByPeriod(
    await readPeriods(connection, filter),
    await readWorksheets(connection, filter),
    await readChecklists(connection, filter),
  );
}

export async function readWorksheetText(
  connection: SqliteConnection,
  incidentId: string,
  templateCode: WorksheetCode,
): Promise<PeriodRecord[]> {
  const periods = await readPeriods(connection, getIncidentFilter([incidentId]));
  const worksheets = await readWorksheets(connection, {
    sql: 'period.incident_id = ? AND entry.template_code = ?',
    params: [incidentId, templateCode],
  });
  return groupByPeriod(periods, worksheets, []);
}

function groupByPeriod(
  periods: OperationalPeriod[],
  worksheets: StoredWorksheet[],
  checklists: StoredChecklist[],
): PeriodRecord[] {
  const contentByPeriodId: Record<string, PeriodContent> = {};
  const getContent = (periodId: string): PeriodContent =>
    (contentByPeriodId[periodId] ??= { worksheets: {}, checklists: {} });

  for (const { periodId, templateCode, entry } of worksheets) {
    getContent(periodId).worksheets[templateCode] = entry;
  }
  for (const { periodId, role, run } of checklists) {
    getContent(periodId).checklists[role] = run;
  }
  return periods.map(period => ({ period, content: getContent(period.id) }));
}
