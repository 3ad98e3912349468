import { getTaskChecks } from '../activityLog/logLines';
import { FIRST_OFFICER_ID, getOfficers } from '../activityLog/officers';
import type {
  ActivityLogEntry,
  ChecklistRun,
  LogAction,
  Officer,
  OfficerTerm,
} from '../formModel/checklist';
import type { ChecklistRole } from '../formModel/template';
import type { Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { memoize, memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import { getLogCollection, getOfficersCollection } from './collections';
import { writeRecord, type Edit } from './edit';
import { getPeriodRecords, type IncidentData, type RecordList } from './incidentData';
import { readText, readTime, type IncidentRecord, type RecordKey } from './record';
import { readRecordedTime } from './timeHistory';

/** Identifies one position's checklist in one operational period. */
export interface RunKey {
  periodId: string;
  role: ChecklistRole;
}

export function getLogEntryKey({ periodId, role }: RunKey, id: string): RecordKey {
  return { periodId, collection: getLogCollection(role), id };
}

function getOfficerKey({ periodId, role }: RunKey, id: string): RecordKey {
  return { periodId, collection: getOfficersCollection(role), id };
}

const readLogEntry = memoizeByIdentity((record: IncidentRecord): ActivityLogEntry => ({
  id: record.id,
  sequence: record.sequence,
  taskId: readText(record, 'taskId') || null,
  action: readText(record, 'action') as LogAction,
  at: readText(record, 'at'),
  text: readText(record, 'text'),
  checkId: readText(record, 'checkId') || undefined,
  officerId: readText(record, 'officerId') || undefined,
  // Most entries are never revised, and so have no correction or strike-out.
  ...((record.revisions.length > 1 || 'struckOutAt' in record.values) &&
    readRecordedTime(record, 'at')),
}));

function readOfficer(id: string, record: IncidentRecord | undefined): OfficerTerm {
  return {
    id,
    officerName: readText(record, 'officerName') || null,
    homeAgency: readText(record, 'homeAgency') || null,
    startedAt: readTime(record, 'at'),
  };
}

function isValidRelief(record: IncidentRecord): boolean {
  return record.id !== FIRST_OFFICER_ID && !record.values.struckOutAt;
}

const readOfficers = memoizeByIdentity((records: RecordList): OfficerTerm[] => [
  readOfficer(
    FIRST_OFFICER_ID,
    records.find(({ id }) => id === FIRST_OFFICER_ID),
  ),
  ...records.filter(isValidRelief).map(record => readOfficer(record.id, record)),
]);

/** The entries of an officer whose relief is struck out belong to the officer before. */
function reassignEntries(log: ActivityLogEntry[], officerRecords: RecordList): ActivityLogEntry[] {
  const predecessorIds = new Map<string | undefined, string | undefined>();
  let lastReliefId: string | undefined;
  for (const record of officerRecords) {
    if (record.values.struckOutAt) {
      predecessorIds.set(record.id, lastReliefId);
    } else if (isValidRelief(record)) {
      lastReliefId = record.id;
    }
  }
  return predecessorIds.size === 0
    ? log
    : log.map(entry =>
        predecessorIds.has(entry.officerId)
          ? { ...entry, officerId: predecessorIds.get(entry.officerId) }
          : entry,
      );
}

const readRun = memoizeByArguments(
  (logRecords: RecordList, officerRecords: RecordList, ...commanders: RecordList): ChecklistRun => {
    const log = reassignEntries(logRecords.map(readLogEntry), officerRecords);
    const officers = readOfficers(officerRecords);
    const { officerName, homeAgency } = officers.at(-1)!;
    const inheritedName = readText(commanders.at(-1), 'officerName') || null;
    return { officerName, homeAgency, officers, inheritedName, checks: getTaskChecks(log), log };
  },
);

/** Returns the named commanders of the periods before `periodId`, if any of them took over. */
function getEarlierCommanders(data: IncidentData, periodId: string): RecordList {
  const collection = getOfficersCollection('IC');
  const periodCount = data.periods.findIndex(({ id }) => id === periodId);
  const records = data.periods
    .slice(0, periodCount)
    .flatMap(({ id }) => getPeriodRecords(data, id, collection));
  const lastRelief = records.filter(isValidRelief).at(-1);
  const laterOfficers = records
    .slice(records.indexOf(lastRelief!))
    .filter(record => record.periodId !== lastRelief?.periodId && record.id === FIRST_OFFICER_ID);
  return lastRelief
    ? [lastRelief, ...laterOfficers].filter(({ values }) => values.officerName)
    : [];
}

const getRunLookup = memoizeByIdentity((data: IncidentData) =>
  memoize((periodId: string) =>
    memoize((role: ChecklistRole): ChecklistRun | null => {
      const logRecords = getPeriodRecords(data, periodId, getLogCollection(role));
      const officers = getPeriodRecords(data, periodId, getOfficersCollection(role));
      const commanders = role === 'IC' ? getEarlierCommanders(data, periodId) : [];
      const hasRecords = logRecords.length + officers.length + commanders.length > 0;
      return hasRecords ? readRun(logRecords, officers, ...commanders) : null;
    }),
  ),
);

/** Memoized, because every task on screen selects its run after each edit. */
export function getChecklistRun(data: IncidentData, key: RunKey): ChecklistRun | undefined {
  return getRunLookup(data)(key.periodId)(key.role) ?? undefined;
}

/** Returns the name of the IC in the latest period that has one. */
export function getCommanderName(data: IncidentData): string | null {
  const names = data.periods.map(period => {
    const run = getChecklistRun(data, { periodId: period.id, role: 'IC' });
    return getOfficers(run, period, 'IC').at(-1)!.officerName;
  });
  return names.filter(Boolean).at(-1) ?? null;
}

/** The entry belongs to the officer who now holds the position. */
export function addLogEntry(
  edit: Edit,
  runKey: RunKey,
  entry: Pick<ActivityLogEntry, 'taskId' | 'action'> & Partial<ActivityLogEntry>,
): void {
  const { id = createId(), at = edit.now, taskId, action, text, checkId } = entry;
  const officers = getPeriodRecords(edit.data, runKey.periodId, getOfficersCollection(runKey.role));
  const officerId = officers.filter(isValidRelief).at(-1)?.id;
  writeRecord(edit, getLogEntryKey(runKey, id), { taskId, action, at, text, checkId, officerId });
}

/** Changes an officer's name or agency without recording a relief. */
export function writeOfficer(
  edit: Edit,
  runKey: RunKey,
  patch: Partial<Officer>,
  officerId = FIRST_OFFICER_ID,
): void {
  writeRecord(edit, getOfficerKey(runKey, officerId), { ...patch });
}

/** For the IC, this is a transfer of command. */
export function addRelief(edit: Edit, runKey: RunKey, officer: Officer, at: Timestamp): void {
  writeRecord(edit, getOfficerKey(runKey, createId()), { ...officer, at });
}
