import { toTaskNote } from '../activityLog/taskNote';
import type { ActivityLogEntry, ChecklistRun, LogAction, Officer, TaskCheck } from '../checklist';
import { groupItems } from '../groupItems';
import { createId } from '../id';
import { memoizeByArguments, memoizeByIdentity } from '../memoize';
import type { ChecklistRole } from '../template';
import { getLogCollection, getOfficersCollection } from './collections';
import { writeRecord, type Edit } from './edit';
import { getPeriodRecords, type IncidentData, type RecordList } from './incidentData';
import { readText, type IncidentRecord, type RecordKey } from './record';

/** Identifies one position's checklist in one operational period. */
export interface RunKey {
  periodId: string;
  role: ChecklistRole;
}

/** Fixed, so that two devices that name the position's first officer edit the same record. */
const FIRST_OFFICER_ID = 'first';

const readLogEntry = memoizeByIdentity((record: IncidentRecord): ActivityLogEntry => ({
  id: record.id,
  sequence: record.sequence,
  taskId: readText(record, 'taskId') || null,
  action: readText(record, 'action') as LogAction,
  at: readText(record, 'at'),
  text: readText(record, 'text'),
}));

/** `entries` are those of one task. The result keeps its identity while other tasks change. */
const readCheck = memoizeByArguments((...entries: ActivityLogEntry[]): TaskCheck => {
  const checkEntry = entries.filter(entry => entry.action !== 'note').at(-1);
  const noteEntry = entries.filter(entry => entry.action === 'note').at(-1);
  const checkedAt = checkEntry?.action === 'checked' ? checkEntry.at : null;
  const note = toTaskNote(noteEntry?.text ?? '');
  return { taskId: entries[0]!.taskId!, checked: checkedAt !== null, checkedAt, note };
});

const readRun = memoizeByArguments((logRecords: RecordList, officers: RecordList): ChecklistRun => {
  const log = logRecords.map(readLogEntry);
  const checks: Record<string, TaskCheck> = {};
  for (const [taskId, entries] of groupItems(log, entry => entry.taskId)) {
    if (taskId !== null) {
      checks[taskId] = readCheck(...entries);
    }
  }
  return {
    officerName: readText(officers.at(-1), 'officerName') || null,
    homeAgency: readText(officers.at(-1), 'homeAgency') || null,
    checks,
    log,
  };
});

/** A task's check and note are not stored: they follow from the log. */
export function getChecklistRun(data: IncidentData, key: RunKey): ChecklistRun | undefined {
  const logRecords = getPeriodRecords(data, key.periodId, getLogCollection(key.role));
  const officers = getPeriodRecords(data, key.periodId, getOfficersCollection(key.role));
  return logRecords.length + officers.length > 0 ? readRun(logRecords, officers) : undefined;
}

export function getLogEntryKey({ periodId, role }: RunKey, id: string): RecordKey {
  return { periodId, collection: getLogCollection(role), id };
}

export function addLogEntry(
  edit: Edit,
  { periodId, role }: RunKey,
  entry: Pick<ActivityLogEntry, 'taskId' | 'action'> & Partial<Omit<ActivityLogEntry, 'sequence'>>,
): void {
  const { id = createId(), at = edit.now, taskId, action, text } = entry;
  writeRecord(
    edit,
    { periodId, collection: getLogCollection(role), id },
    { taskId, action, at, text },
  );
}

export function writeLogText(
  edit: Edit,
  { periodId, role }: RunKey,
  id: string,
  text: string,
): void {
  writeRecord(edit, { periodId, collection: getLogCollection(role), id }, { text });
}

export function writeOfficer(
  edit: Edit,
  { periodId, role }: RunKey,
  patch: Partial<Officer>,
): void {
  const key = { periodId, collection: getOfficersCollection(role), id: FIRST_OFFICER_ID };
  writeRecord(edit, key, { ...patch });
}
