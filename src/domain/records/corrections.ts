import { ASSIGNMENT_COLLECTIONS, getAssignments } from '../roster/assignments';
import { updateUnit } from '../roster/unitEdits';
import type { Timestamp } from '../time/timestamp';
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
  getChoiceChanges,
  getChoiceStrikeOutKey,
  getStrikeOutKey,
  getTimeRevisions,
  isChoiceTimeKey,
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

/** Whether the time dates its whole record, as a log entry's does. */
function isRecordTime(target: TimeTarget): boolean {
  return ['at', 'time'].includes(target.valueKey) || isMove(target) || isMaydayDeclaration(target);
}

/** A round is canceled only in the roll call, which first lists the round's missing members. */
export function canStrikeOut({ recordKey }: TimeTarget): boolean {
  return ![ROUNDS_COLLECTION, CLOCK_COLLECTION].includes(recordKey.collection);
}

/** Returns the assignment that a move or a release ended. */
function findEndedAssignment(data: IncidentData, target: TimeTarget): IncidentRecord | undefined {
  if (!isMove(target) && !isRelease(target)) {
    return undefined;
  }
  const { id, values } = getRecord(data, target.recordKey);
  return getAssignments(data)
    .filter(({ record, unitId }) => unitId === (values.unitId ?? id) && record.id !== id)
    .filter(({ record }) => record.values.out === values[target.valueKey])
    .at(-1)?.record;
}

/** Writes `patch` to each version of `record` that has the same value at `sharedKey`. */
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
  const endedAssignment = findEndedAssignment(edit.data, target);
  if (endedAssignment) {
    writeAllVersions(edit, endedAssignment, 'out', { out: at });
  }
  writeAllVersions(edit, record, target.valueKey, { [target.valueKey]: at });
}

function updateRelease(edit: Edit, target: TimeTarget, isReleased: boolean): void {
  if (isRelease(target)) {
    updateUnit(edit, target.recordKey.periodId, target.recordKey.id, { released: isReleased });
  }
}

/** Returns the values with which an assignment ends. */
function getEndValues({ values }: IncidentRecord): RecordPatch {
  return { out: values.out ?? null, rehab: values.rehab ?? null };
}

/** A struck-out move leaves the unit in the assignment before it. */
function strikeOutRecord(edit: Edit, target: TimeTarget): void {
  const record = getRecord(edit.data, target.recordKey);
  const endedAssignment = findEndedAssignment(edit.data, target);
  if (endedAssignment) {
    writeAllVersions(edit, endedAssignment, 'out', getEndValues(record));
  }
  writeAllVersions(edit, record, target.valueKey, { [STRUCK_OUT_KEY]: edit.now });
}

/** `move` takes the previous assignment's `out` and `rehab`, and that one ends at `move`'s In. */
function restoreMove(edit: Edit, move: IncidentRecord): void {
  const strikeOutId = move.revisions.filter(({ values }) => values[STRUCK_OUT_KEY]).at(-1)?.id;
  const extendedAssignment = getAssignments(edit.data).find(({ record }) =>
    record.revisions.some(({ id }) => id === strikeOutId),
  )?.record;
  if (extendedAssignment) {
    writeAllVersions(edit, move, 'in', getEndValues(extendedAssignment));
    writeAllVersions(edit, extendedAssignment, 'out', { out: move.values.in, rehab: null });
  }
}

function restoreRecord(edit: Edit, target: TimeTarget): void {
  const record = getRecord(edit.data, target.recordKey);
  const rowAtPosition =
    record.position === null ? undefined : findRow(edit, record, record.position);
  if (rowAtPosition && rowAtPosition !== record) {
    writeRecord(edit, record, {}, getNextPosition(edit.data, record));
  }
  if (isMove(target)) {
    restoreMove(edit, record);
  }
  writeAllVersions(edit, record, STRUCK_OUT_KEY, { [STRUCK_OUT_KEY]: null });
}

/** Clears the stamp's value, so that no form, total or alert uses it. */
function strikeOutStamp(edit: Edit, target: TimeTarget): void {
  const { recordKey, valueKey } = target;
  const record = getRecord(edit.data, recordKey);
  const revision = getTimeRevisions(record, valueKey).at(-1);
  if (revision) {
    const patch = { [valueKey]: null, [getStrikeOutKey(valueKey, revision.id)]: edit.now };
    writeAllVersions(edit, record, valueKey, patch);
    updateRelease(edit, target, false);
  }
}

/** A box holds one time, so its current time, if any, is struck out first. */
function restoreStamp(edit: Edit, target: TimeTarget, struckRevisionId: string): void {
  const { recordKey, valueKey } = target;
  const record = getRecord(edit.data, recordKey);
  const struckKey = getStrikeOutKey(valueKey, struckRevisionId);
  const at = readRecordedTime(record, valueKey, struckRevisionId)?.at;
  strikeOutStamp(edit, target);
  writeAllVersions(edit, record, struckKey, { [valueKey]: at, [struckKey]: null });
  updateRelease(edit, target, true);
}

/** The form then shows the latest choice that is not struck out. */
function setChoiceStrikeOut(edit: Edit, target: TimeTarget, struckOutAt: Timestamp | null): void {
  const { recordKey, valueKey } = target;
  writeRecord(edit, recordKey, { [getChoiceStrikeOutKey(valueKey)]: struckOutAt });
  const changes = getChoiceChanges(getRecord(edit.data, recordKey));
  const { choiceKey } = changes.find(({ timeKey }) => timeKey === valueKey)!;
  const latest = changes
    .filter(change => change.choiceKey === choiceKey && !change.time.struckOutAt)
    .at(-1);
  writeRecord(edit, recordKey, { [choiceKey]: latest ? [latest.optionId] : null });
}

/** Nothing is erased: the time stays in the record or its revisions, and on the timeline. */
export function strikeOutTime(edit: Edit, target: TimeTarget): void {
  if (isChoiceTimeKey(target.valueKey)) {
    setChoiceStrikeOut(edit, target, edit.now);
  } else if (isRecordTime(target)) {
    strikeOutRecord(edit, target);
  } else {
    strikeOutStamp(edit, target);
  }
}

export function restoreTime(edit: Edit, target: TimeTarget): void {
  if (isChoiceTimeKey(target.valueKey)) {
    setChoiceStrikeOut(edit, target, null);
  } else if (target.struckRevisionId) {
    restoreStamp(edit, target, target.struckRevisionId);
  } else {
    restoreRecord(edit, target);
  }
}
