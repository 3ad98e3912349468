import { keepParClock } from '../rollCall/parClock';
import { addUnitsToParForm } from '../rollCall/roundEdits';
import { getCalledUnitIds } from '../rollCall/rounds';
import { ASSIGNMENT_COLLECTIONS } from '../roster/assignments';
import { getUnits } from '../roster/units';
import {
  ENTRANTS_COLLECTION,
  getAnswersCollection,
  MAYDAYS,
  parseCollection,
  ROUNDS_COLLECTION,
} from './collections';
import { storeRecords, type Edit } from './edit';
import { findRecord, getAllRecords, getPeriod, getPeriodRecords } from './incidentData';
import type { IncidentRecord, RecordKey } from './record';

/** Such a record is in a second period only because a deletion moved it there. */
function isSinglePeriodRecord({ collection }: IncidentRecord): boolean {
  const { name, parentId } = parseCollection(collection);
  const collections = [
    ...ASSIGNMENT_COLLECTIONS,
    ENTRANTS_COLLECTION,
    ROUNDS_COLLECTION,
    getAnswersCollection(parentId),
  ];
  return name === MAYDAYS || collections.includes(collection);
}

function isDescendant(record: IncidentRecord, ancestor: IncidentRecord): boolean {
  const revisionId = ancestor.revisions.at(-1)?.id;
  return record.revisions.some(revision => revision.id === revisionId);
}

/** A unit that joined a moved round needs a row, or the restored form would omit its count. */
function listCalledUnits(edit: Edit, periodId: string): void {
  const calledIds = new Set(
    getPeriodRecords(edit.data, periodId, ROUNDS_COLLECTION)
      .filter(round => !round.values.canceledAt)
      .flatMap(getCalledUnitIds),
  );
  const calledUnits = getUnits(edit.data).filter(unit => calledIds.has(unit.id));
  addUnitsToParForm(edit, periodId, calledUnits);
}

/**
 * Reverses `removePeriodRecords`, for an `edit.data` that has the period again. What was moved
 * returns as it is now, so the live state does not change. Returns the copies to delete.
 */
export function restorePeriodRecords(edit: Edit, periodId: string): RecordKey[] {
  const { data } = edit;
  const { index } = getPeriod(data, periodId);
  const movedCopies: RecordKey[] = [];
  for (const copy of getAllRecords(data).filter(record => record.periodId !== periodId)) {
    const original = findRecord(data, { ...copy, periodId });
    if (!original || !isDescendant(copy, original)) {
      continue;
    }
    const isMovedBack = isSinglePeriodRecord(copy);
    // The original in a later period would otherwise hide the changes made to its copy.
    if (isMovedBack || getPeriod(data, copy.periodId).index < index) {
      storeRecords(edit, [{ ...copy, periodId, position: original.position }]);
    }
    if (isMovedBack) {
      movedCopies.push(copy);
    }
  }
  listCalledUnits(edit, periodId);
  keepParClock(edit, { ...data, periods: data.periods.filter(({ id }) => id !== periodId) });
  return movedCopies;
}
