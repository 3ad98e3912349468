import { ASSIGNMENT_COLLECTIONS, getAssignments } from '../roster/assignments';
import { updateUnit } from '../roster/unitEdits';
import type { Timestamp } from '../timestamp';
import {
  CLOCK_COLLECTION,
  MAYDAYS,
  parseCollection,
  ROUNDS_COLLECTION,
  UNITS_COLLECTION,
} from './collections';
import { writeRecord, type Edit } from './edit';
import { findRecord, type IncidentData } from './incidentData';
import type { IncidentRecord, RecordKey, RecordPatch } from './record';
import { findRow, getNextPosition } from './rows';
import {
  findChoiceStrikeOutKey,
  getStrikeOutKey,
  getTimeRevisions,
  readRecordedTime,
  STRUCK_OUT_KEY,
  type TimeTarget,
} from './timeHistory';

function getRecord(data: IncidentData, key: RecordKey): IncidentRecord {
  const record = findRecord(data, key);
  if (!record) {
    throw new Error(`Unknown record "${key.id}" in collection ${key.collection}`);
  }
  return record;
}

function isMove({ recordKey, valueKey }: TimeTarget): boolean {
  return valueKey === 'in' && ASSIGNMENT_COLLECTIONS.includes(recordKey.collection);
}

function isRelease({ recordKey, valueKey }: TimeTarget): boolean {
  return valueKey === 'releasedAt' && recordKey.collection === UNITS_COLLECTION;
}

export function isMaydayDeclaration({ recordKey, valueKey }: TimeTarget): boolean {
  return valueKey === 'received' && parseCollection(recordKey.collection).name === MAYDAYS;
}

/** Whether the time dates its whole record, as a log entry's does, so both are struck out together. */
function isRecordTime(target: TimeTarget): boolean {
  return ['at', 'time'].includes(target.valueKey) || isMove(target) || isMaydayDeclaration(target);
}

/** A round is withdrawn only in the roll call, which first names the members that it found missing. */
export function canStrikeOut({ recordKey }: TimeTarget): boolean {
  return ![ROUNDS_COLLECTION, CLOCK_COLLECTION].includes(recordKey.collection);
}

/** Returns the assignment that a move or a release ended. */
function findVacatedAssignment(data: IncidentData, target: TimeTarget): IncidentRecord | undefined {
  if (!isMove(target) && !isRelease(target)) {
    return undefined;
  }
  const { id, values } = getRecord(data, target.recordKey);
  return getAssignments(data)
    .filter(({ record, unitId }) => unitId === (values.unitId ?? id) && record.id !== id)
    .filter(({ record }) => record.values.out === values[target.valueKey])
    .at(-1)?.record;
}

/** Also writes to each other period's version of `record` that has the same value at `sharedKey`. */
function writeAllVersions(
  edit: Edit,
  record: IncidentRecord,
  sharedKey: string,
  patch: RecordPatch,
): void {
  edit.data.periods
    .flatMap(period => findRecord(edit.data, { ...record, periodId: period.id }) ?? [])
    .filter(version => version.periodId === record.periodId || sharedKey in version.values)
    .filter(version => version.values[sharedKey] === record.values[sharedKey])
    .forEach(version => writeRecord(edit, version, patch));
}

/** The time of a move or a release is also the Out of the assignment that it ended. */
export function correctTime(edit: Edit, target: TimeTarget, at: Timestamp): void {
  const record = getRecord(edit.data, target.recordKey);
  const vacatedAssignment = findVacatedAssignment(edit.data, target);
  if (vacatedAssignment) {
    writeAllVersions(edit, vacatedAssignment, 'out', { out: at });
  }
  writeAllVersions(edit, record, target.valueKey, { [target.valueKey]: at });
}

function updateRelease(edit: Edit, target: TimeTarget, isReleased: boolean): void {
  if (isRelease(target)) {
    updateUnit(edit, target.recordKey.periodId, target.recordKey.id, { released: isReleased });
  }
}

/**
 * A struck-out stamp leaves its box, so that no form, total or alert uses it, and stays in the
 * revisions. A struck-out move leaves the unit in the assignment before it.
 */
export function strikeOutTime(edit: Edit, target: TimeTarget): void {
  const { valueKey } = target;
  const record = getRecord(edit.data, target.recordKey);
  const choiceKey = findChoiceStrikeOutKey(valueKey);
  if (choiceKey || isRecordTime(target)) {
    const vacatedAssignment = findVacatedAssignment(edit.data, target);
    if (vacatedAssignment) {
      writeAllVersions(edit, vacatedAssignment, 'out', { out: record.values.out ?? null });
    }
    writeAllVersions(edit, record, valueKey, { [choiceKey ?? STRUCK_OUT_KEY]: edit.now });
    return;
  }
  const revision = getTimeRevisions(record, valueKey).at(-1);
  if (revision) {
    const patch = { [valueKey]: null, [getStrikeOutKey(valueKey, revision.id)]: edit.now };
    writeAllVersions(edit, record, valueKey, patch);
    updateRelease(edit, target, false);
  }
}

/** The unit's assignment before the move ends at it again, and the move takes over that one's Out. */
function restoreMove(edit: Edit, move: IncidentRecord): void {
  const strikeOutId = move.revisions.filter(({ values }) => values[STRUCK_OUT_KEY]).at(-1)?.id;
  const extendedAssignment = getAssignments(edit.data).find(
    ({ record, unitId }) =>
      unitId === move.values.unitId && record.revisions.some(({ id }) => id === strikeOutId),
  )?.record;
  if (extendedAssignment) {
    writeAllVersions(edit, move, 'in', { out: extendedAssignment.values.out ?? null });
    writeAllVersions(edit, extendedAssignment, 'out', { out: move.values.in });
  }
}

/** A box holds one time, so a time that was entered in it meanwhile is struck out in exchange. */
export function restoreTime(edit: Edit, target: TimeTarget): void {
  const { recordKey, valueKey, struckRevisionId } = target;
  const record = getRecord(edit.data, recordKey);
  if (struckRevisionId) {
    const struckKey = getStrikeOutKey(valueKey, struckRevisionId);
    const at = readRecordedTime(record, valueKey, struckRevisionId)?.at;
    strikeOutTime(edit, { recordKey, valueKey });
    writeAllVersions(edit, record, struckKey, { [valueKey]: at, [struckKey]: null });
    updateRelease(edit, target, true);
    return;
  }
  if (record.position !== null && (findRow(edit, record, record.position) ?? record) !== record) {
    writeRecord(edit, record, {}, getNextPosition(edit.data, record));
  }
  if (isMove(target)) {
    restoreMove(edit, record);
  }
  const struckKey = findChoiceStrikeOutKey(valueKey) ?? STRUCK_OUT_KEY;
  writeAllVersions(edit, record, struckKey, { [struckKey]: null });
}
