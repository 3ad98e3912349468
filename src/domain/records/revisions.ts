import { parseTimestamp } from '../time/timestamp';
import type { RecordPatch, RecordValue, Revision } from './record';

type RevisionStamp = Omit<Revision, 'parentId' | 'values'>;

type ChangedValues = Revision['values'];

function toStoredValue(value: RecordValue | null | undefined): RecordValue | null {
  const isBlankText = typeof value === 'string' && value.trim() === '';
  const isEmptyList = Array.isArray(value) && value.length === 0;
  return value === undefined || value === false || isBlankText || isEmptyList ? null : value;
}

export function areValuesEqual(first: RecordPatch[string], second: RecordPatch[string]): boolean {
  return JSON.stringify(toStoredValue(first)) === JSON.stringify(toStoredValue(second));
}

/** Returns the part of `patch` that differs from `values`, with null for a cleared value. */
export function getChangedValues(values: RecordPatch, patch: RecordPatch): ChangedValues {
  return Object.fromEntries(
    Object.entries(patch)
      .filter(([key, value]) => value !== undefined && !areValuesEqual(value, values[key]))
      .map(([key, value]) => [key, toStoredValue(value)]),
  );
}

/** The history keeps times, counts and choices. Erased text and strokes must not stay stored. */
function toHistoryValue(value: RecordValue | null): RecordValue | null {
  if (typeof value === 'string') {
    return parseTimestamp(value) ?? '';
  }
  const isStroke = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isStroke ? '' : value;
}

/** Appends a revision, or amends the latest one if it belongs to the same edit. */
export function addRevision(
  revisions: readonly Revision[],
  stamp: RevisionStamp,
  changedValues: ChangedValues,
): readonly Revision[] {
  const values = Object.fromEntries(
    Object.entries(changedValues).map(([key, value]) => [key, toHistoryValue(value)]),
  );
  const latest = revisions.at(-1);
  return latest?.id === stamp.id
    ? [
        ...revisions.slice(0, -1),
        { ...stamp, parentId: latest.parentId, values: { ...latest.values, ...values } },
      ]
    : [...revisions, { ...stamp, parentId: latest?.id ?? null, values }];
}
