import {
  ACCOUNTINGS_COLLECTION,
  parseCollection,
  ROUNDS_COLLECTION,
  UNITS_COLLECTION,
} from '../records/collections';
import { hasValues, type IncidentRecord, type RecordValue } from '../records/record';
import { getStrikeOutKey, STRUCK_OUT_KEY } from '../records/timeHistory';
import { isSameMinute, parseTimestamp } from '../time/timestamp';
import { getConflictWording, isAssignedUnitName } from './conflictWording';
import { askAboutConflict, getOrderedValues, type Conflict, type Resolutions } from './mergeValues';
import type { MergeContext, Sides } from './questions';

/** The round's keys that the user types. The app writes the others. */
const TYPED_ROUND_KEYS = ['calledAt', 'trigger', 'completedAt'];

const HIDDEN_KEYS = ['unitId', 'unitIds', 'clears', 'action', 'taskId', 'checkId', 'officerId'];

const RELEASE_KEYS = ['released', 'releasedAt'];

/** Two devices that stamp one event differ by seconds, which no form shows. */
function isSameTime({ local, remote }: Conflict): boolean {
  const [localTime, remoteTime] = [parseTimestamp(local.value), parseTimestamp(remote.value)];
  return localTime !== null && remoteTime !== null && isSameMinute(localTime, remoteTime);
}

/** Whether only one side has the unit released. `mergePlacements` asks about that. */
function isDisputedRelease({ collection }: IncidentRecord, conflict: Conflict): boolean {
  const isRelease = collection === UNITS_COLLECTION && RELEASE_KEYS.includes(conflict.key);
  return isRelease && getOrderedValues(conflict).includes(null);
}

function needsQuestion(record: IncidentRecord, conflict: Conflict): boolean {
  const { key } = conflict;
  const isAnswerOrStroke = parseCollection(record.collection).parentId !== '';
  const isInternal =
    isAnswerOrStroke ||
    HIDDEN_KEYS.includes(key) ||
    key.startsWith(STRUCK_OUT_KEY) ||
    (record.collection === ROUNDS_COLLECTION && !TYPED_ROUND_KEYS.includes(key));
  return !isInternal && !isSameTime(conflict) && !isDisputedRelease(record, conflict);
}

/**
 * Prefers the value that hides nothing: an entry that is not struck out, a unit on scene, the
 * larger crew.
 */
function resolveByRule(record: IncidentRecord, conflict: Conflict): RecordValue | null {
  const values = getOrderedValues(conflict).filter(value => value !== null);
  // Striking out an "Accounted for" hides nothing: it shows the member as missing again.
  const hidesEntry =
    conflict.key.startsWith(STRUCK_OUT_KEY) && record.collection !== ACCOUNTINGS_COLLECTION;
  if (isDisputedRelease(record, conflict) || (hidesEntry && values.length === 1)) {
    return null;
  }
  const counts = values.filter(value => typeof value === 'number');
  if (counts.length > 0) {
    return Math.max(...counts);
  }
  const lists = values.filter(value => Array.isArray(value));
  return lists.length > 0 ? [...new Set<string>(lists.flat())] : values[0]!;
}

/** Returns the hidden keys that must come from the same side as the value of `key`. */
function getDependentKeys({ local, remote }: Sides<IncidentRecord>, key: string): string[] {
  return Object.keys({ ...local.values, ...remote.values }).filter(
    otherKey =>
      otherKey.startsWith(getStrikeOutKey(key, '')) ||
      (otherKey === 'unitId' && isAssignedUnitName(local, key)),
  );
}

export function resolveConflicts(
  context: MergeContext,
  periodIndex: number,
  records: Sides<IncidentRecord>,
  conflicts: readonly Conflict[],
): Resolutions {
  const record = {
    ...records.local,
    values: { ...records.remote.values, ...records.local.values },
  };
  // A unit that one side removed, or linked to another, takes the other side's edits.
  const isClearedUnit =
    record.collection === UNITS_COLLECTION &&
    !(hasValues(records.local) && hasValues(records.remote));
  const automaticValues: Resolutions = {};
  const answeredValues: Resolutions = {};
  for (const conflict of conflicts) {
    const { key } = conflict;
    if (isClearedUnit) {
      automaticValues[key] = conflict.local.value ?? conflict.remote.value;
      continue;
    }
    if (!needsQuestion(record, conflict)) {
      automaticValues[key] = resolveByRule(record, conflict);
      continue;
    }
    const wording = getConflictWording(context.getTemplate, periodIndex, record, key);
    const { value, side } = askAboutConflict(context, conflict, wording);
    answeredValues[key] = value;
    for (const dependentKey of getDependentKeys(records, key)) {
      answeredValues[dependentKey] = records[side].values[dependentKey] ?? null;
    }
  }
  return { ...automaticValues, ...answeredValues };
}
