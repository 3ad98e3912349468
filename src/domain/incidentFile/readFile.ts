import { INCIDENT_KINDS } from '../board/kinds';
import { CHECKLIST_ROLES } from '../formModel/template';
import type { OperationalPeriod } from '../incident/incident';
import { createIncidentData } from '../records/incidentData';
import { getIncidentAlerts } from '../records/incidentHeader';
import { formatRecordKey, type IncidentRecord } from '../records/record';
import type { Department, SavedUnit, UnitGroup } from '../settings/department';
import { getEpochMs } from '../time/timestamp';
import {
  FILE_FORMAT,
  FILE_VERSION,
  IncidentFileError,
  isPortableRecord,
  MAX_NESTING_DEPTH,
  type IncidentFile,
  type IncidentSnapshot,
} from './incidentFile';
import {
  checkUnique,
  checkValue,
  readDirectoryId,
  readList,
  readNonNegativeInteger,
  readNullable,
  readObject,
  readOption,
  readPositiveInteger,
  readString,
  readTimestamp,
} from './jsonValues';
import { checkUnitReferences, readRecord, readRevisions } from './readRecords';

const SIGNATURE_PATTERN = new RegExp(`"format"\\s*:\\s*"${FILE_FORMAT}"`);

/** Runs before JSON.parse, which recurses, and whose error does not identify truncation. */
function checkNesting(text: string): void {
  const brackets = text.replace(/\\./g, '').replace(/"[^"]*"?|[^"[\]{}]+/g, '');
  let depth = 0;
  for (const bracket of brackets) {
    depth += bracket === '[' || bracket === '{' ? 1 : -1;
    if (depth > MAX_NESTING_DEPTH) {
      throw new IncidentFileError('tooDeep', `Nesting depth exceeds ${MAX_NESTING_DEPTH}`);
    }
  }
  if (depth > 0) {
    throw new IncidentFileError('truncated', `The text ends at nesting depth ${depth}`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new IncidentFileError('invalid', 'The text is invalid JSON');
  }
}

function parseRoot(text: string): Record<string, unknown> {
  if (text === '') {
    throw new IncidentFileError('truncated', 'The text is empty');
  }
  const foreignError = new IncidentFileError('foreign', `Expected format "${FILE_FORMAT}"`);
  if (!/^\s*\{/.test(text) || !SIGNATURE_PATTERN.test(text)) {
    throw foreignError;
  }
  checkNesting(text);
  const root = readObject(parseJson(text), 'the root');
  if (root.format !== FILE_FORMAT) {
    throw foreignError;
  }
  const version = readPositiveInteger(root.version, 'version');
  if (version > FILE_VERSION) {
    throw new IncidentFileError('newer', `version ${version} is above ${FILE_VERSION}`);
  }
  return root;
}

function readPeriod(
  value: unknown,
  incidentId: string,
): { period: OperationalPeriod; records: IncidentRecord[] } {
  const fields = readObject(value, 'period');
  const period = {
    id: readDirectoryId(fields.id, 'period.id'),
    incidentId,
    index: readPositiveInteger(fields.index, 'period.index'),
    start: readTimestamp(fields.start, 'period.start'),
    end: readTimestamp(fields.end, 'period.end'),
    completedBy: readNullable(fields.completedBy, 'period.completedBy', readString),
    createdAt: readTimestamp(fields.createdAt, 'period.createdAt'),
    updatedAt: readTimestamp(fields.updatedAt, 'period.updatedAt'),
    revisions: readRevisions(fields.revisions, 'period.revisions'),
  };
  checkValue(getEpochMs(period.end) > getEpochMs(period.start), 'period.end', 'after period.start');
  const records = readList(fields.records, 'period.records', item => readRecord(item, period.id));
  checkUnique(records.map(formatRecordKey), 'record.id');
  return { period, records: records.filter(isPortableRecord) };
}

function readIncident(value: unknown): IncidentSnapshot {
  const fields = readObject(value, 'incident');
  const id = readDirectoryId(fields.id, 'incident.id');
  const items = readList(fields.periods, 'incident.periods', item => readPeriod(item, id));
  const periods = items
    .map(item => item.period)
    .sort((first, second) => first.index - second.index);
  const periodIds = periods.map(period => period.id);
  const periodIndexes = periods.map(period => period.index);
  checkValue(periods.length > 0, 'incident.periods', 'non-empty');
  checkUnique(periodIds, 'period.id');
  checkUnique(periodIndexes, 'period.index');

  const records = items.flatMap(item => item.records);
  const data = createIncidentData(periods, records);
  checkUnitReferences(data);
  const incident = {
    id,
    name: readString(fields.name, 'incident.name'),
    number: readNullable(fields.number, 'incident.number', readString),
    kind: readOption(fields.kind, 'incident.kind', [...INCIDENT_KINDS, null]),
    workPeriodMinutes: readNullable(
      fields.workPeriodMinutes,
      'workPeriodMinutes',
      readPositiveInteger,
    ),
    closedAt: readNullable(fields.closedAt, 'incident.closedAt', readTimestamp),
    createdAt: readTimestamp(fields.createdAt, 'incident.createdAt'),
    updatedAt: readTimestamp(fields.updatedAt, 'incident.updatedAt'),
    revisions: readRevisions(fields.revisions, 'incident.revisions'),
    periods,
    currentPeriodId: periodIds.at(-1)!,
    alerts: getIncidentAlerts(data),
  };
  checkValue(incident.name.trim() !== '', 'incident.name', 'non-blank');
  return { incident, records };
}

function readSavedUnit(value: unknown, path: string): SavedUnit {
  const { id, name, crewCount } = readObject(value, path);
  return {
    id: readString(id, 'unit.id'),
    name: readString(name, 'unit.name'),
    crewCount: readNullable(crewCount, 'unit.crewCount', readNonNegativeInteger),
  };
}

function readUnitGroup(value: unknown, path: string): UnitGroup {
  const { id, name, unitIds } = readObject(value, path);
  return {
    id: readString(id, 'group.id'),
    name: readString(name, 'group.name'),
    unitIds: readList(unitIds, 'group.unitIds', readString),
  };
}

function readDepartment(value: unknown, path: string): Department {
  const fields = readObject(value, path);
  return {
    userName: readString(fields.userName, 'department.userName'),
    position: readOption(fields.position, 'department.position', CHECKLIST_ROLES),
    agency: readString(fields.agency, 'department.agency'),
    units: readList(fields.units, 'department.units', readSavedUnit),
    groups: readList(fields.groups, 'department.groups', readUnitGroup),
    hospitals: readList(fields.hospitals, 'department.hospitals', readString),
    parIntervalMinutes: readNullable(
      fields.parIntervalMinutes,
      'parIntervalMinutes',
      readPositiveInteger,
    ),
    workPeriodMinutes: readNullable(
      fields.workPeriodMinutes,
      'workPeriodMinutes',
      readPositiveInteger,
    ),
  };
}

/**
 * Rejects with IncidentFileError unless all of `text` is valid. Unknown properties are dropped.
 * `onProgress` is awaited before each incident.
 */
export async function readIncidentFile(
  text: string,
  onProgress?: (incidentNumber: number, incidentCount: number) => Promise<void>,
): Promise<IncidentFile> {
  const root = parseRoot(text);
  const sentAt = readTimestamp(root.sentAt, 'sentAt');
  const sentBy = readNullable(root.sentBy, 'sentBy', readString);
  const department = readNullable(root.department, 'department', readDepartment);
  const items = readList(root.incidents, 'incidents', readObject);
  checkValue(items.length > 0 || department !== null, 'incidents', 'non-empty');

  const snapshots = [];
  for (const item of items) {
    await onProgress?.(snapshots.length + 1, items.length);
    snapshots.push(readIncident(item));
  }
  const incidentIds = snapshots.map(({ incident }) => incident.id);
  const periodIds = snapshots.flatMap(({ incident }) => incident.periods.map(({ id }) => id));
  checkUnique(incidentIds, 'incident.id');
  checkUnique(periodIds, 'period.id');
  return { sentAt, sentBy, department, snapshots };
}
