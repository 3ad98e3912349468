import { ROUNDS_COLLECTION } from './collections';
import { writeRecord, type Edit } from './edit';
import { findRecord, getLiveRecords, type IncidentData } from './incidentData';
import type { IncidentRecord } from './record';
import { areValuesEqual } from './revisions';

/** A record that has earlier revisions and is new to its period is a copy of an earlier version. */
function findPreviousVersion(
  before: IncidentData,
  record: IncidentRecord,
): IncidentRecord | undefined {
  if (record.revisions.length === 1) {
    return undefined;
  }
  return (
    findRecord(before, record) ??
    getLiveRecords(before, record.collection).find(({ id }) => id === record.id)
  );
}

/**
 * Restores the values that `undoneEdit` replaced in `before`, as a further revision. A value that
 * has changed again since stays, and so does a unit that joined a round, whose answer is still due.
 */
export function undoEdit(edit: Edit, before: IncidentData, undoneEdit: Edit): void {
  for (const record of undoneEdit.changedRecords.values()) {
    const currentRecord = findRecord(edit.data, record);
    if (currentRecord && record.collection !== ROUNDS_COLLECTION) {
      const previousValues = findPreviousVersion(before, record)?.values ?? {};
      const entries = Object.keys({ ...previousValues, ...record.values })
        .filter(key => areValuesEqual(currentRecord.values[key], record.values[key]))
        .map(key => [key, previousValues[key] ?? null]);
      writeRecord(edit, record, Object.fromEntries(entries));
    }
  }
}
