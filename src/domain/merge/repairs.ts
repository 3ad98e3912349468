/** The union of two valid states can violate an invariant. Each repair here restores one. */
import { ROUNDS_COLLECTION, UNITS_COLLECTION } from '../records/collections';
import { storeRecords, writeRecord, writeRecords, type Edit } from '../records/edit';
import {
  getLiveRecords,
  getPeriodRecords,
  type IncidentData,
  type RecordList,
} from '../records/incidentData';
import { getMaydays, getOpenMaydays, isMaydayOpen } from '../records/maydays';
import { compareBySequence, hasValues, type IncidentRecord } from '../records/record';
import { addRevision } from '../records/revisions';
import { isRowFilled, type TableKey } from '../records/rows';
import { getOpenShortfalls, type Shortfall } from '../rollCall/missingMembers';
import {
  getListedUnitRecords,
  addUnitsToParForm,
  recordShortfalls,
  updateOpenRound,
} from '../rollCall/roundEdits';
import {
  getAllRounds,
  getCalledUnitIds,
  getRound,
  getRounds,
  readMemberValues,
} from '../rollCall/rounds';
import { canRemoveUnit } from '../roster/unitEdits';
import { getUnit, getUnits } from '../roster/units';
import { groupItems } from '../utils/arrays';
import { getOtherSide, mapSides, SIDES, type Side, type Sides } from './questions';
import { getCanonicalUnitIds } from './sameUnits';

function getAnswerIds(data: IncidentData): Set<string> {
  return new Set(getAllRounds(data).flatMap(round => round.answers.map(answer => answer.id)));
}

/** Returns the open shortfalls of `side` that the other side has no record of. */
function getUnseenShortfalls(sides: Sides<IncidentData>, side: Side): Shortfall[] {
  const seenIds = getAnswerIds(sides[getOtherSide(side)]);
  return getOpenShortfalls(sides[side]).filter(({ id }) => !seenIds.has(id));
}

/** Returns the open Maydays of `side` that the other side has no record of. */
function getUnseenMaydays(sides: Sides<IncidentData>, side: Side): RecordList {
  const seenIds = new Set(getMaydays(sides[getOtherSide(side)]).map(mayday => mayday.id));
  return getOpenMaydays(sides[side]).filter(({ id }) => !seenIds.has(id));
}

/** Whether `side` has an open shortfall or Mayday that the other side has no record of. */
export function hasUnseenAlerts(sides: Sides<IncidentData>, side: Side): boolean {
  return getUnseenShortfalls(sides, side).length + getUnseenMaydays(sides, side).length > 0;
}

function assignLastSequence(edit: Edit, record: IncidentRecord): void {
  const sequence = edit.data.lastSequence + 1;
  const stamp = { id: edit.id, sequence, recordedAt: edit.now };
  storeRecords(edit, [
    { ...record, sequence, revisions: addRevision(record.revisions, stamp, {}) },
  ]);
}

/** A member that one side removed from a round stays in it if the other recorded its answer. */
export function restoreAnsweredMembers(edit: Edit, sides: Sides<IncidentData>): void {
  const canonicalIds = getCanonicalUnitIds(edit.data);
  for (const side of SIDES) {
    const seenIds = getAnswerIds(sides[getOtherSide(side)]);
    for (const round of getRounds(sides[side])) {
      const { record } = getRound(edit.data, round.id);
      const calledIds = new Set(getCalledUnitIds(record));
      round.members
        .filter(({ unitId }) => !calledIds.has(unitId) && !canonicalIds.has(unitId))
        .filter(({ answer }) => answer && !seenIds.has(answer.id))
        .forEach(({ unitId }) => writeRecord(edit, record, readMemberValues(round, unitId)));
    }
  }
}

/** A unit that one side removed stays on the roster if the other edited, assigned or called it. */
export function restoreUsedUnits(edit: Edit, sides: Sides<IncidentData>): void {
  const canonicalIds = getCanonicalUnitIds(edit.data);
  const linkedIds = new Set(canonicalIds.values());
  for (const side of SIDES) {
    const removedIds = getLiveRecords(sides[getOtherSide(side)], UNITS_COLLECTION)
      .filter(record => !hasValues(record) && !canonicalIds.has(record.id))
      .map(record => record.id);
    for (const unit of getUnits(sides[side]).filter(({ id }) => removedIds.includes(id))) {
      const { record } = getUnit(edit.data, unit.id);
      if (hasValues(record) || linkedIds.has(unit.id) || !canRemoveUnit(edit.data, unit.id)) {
        writeRecord(edit, record, { ...unit.record.values, ...record.values });
      }
    }
  }
}

/** Reverts the cancellation of a round in which the other side recorded a shortfall. */
export function restoreShortRounds(edit: Edit, sides: Sides<IncidentData>): void {
  for (const { round } of SIDES.flatMap(side => getUnseenShortfalls(sides, side))) {
    writeRecord(edit, getRound(edit.data, round.id).record, { canceledAt: null });
  }
}

/** A unit of either side joins the open round, and a member or crew that was added is counted. */
export function completeRounds(edit: Edit): void {
  getUnits(edit.data).forEach(unit => updateOpenRound(edit, unit.id));
  for (const { id, record } of getRounds(edit.data)) {
    const units = getCalledUnitIds(record).map(unitId => getUnit(edit.data, unitId));
    addUnitsToParForm(edit, record.periodId, units);
    recordShortfalls(edit, id);
  }
}

/** A round shows a unit's last answer, so an open shortfall is moved after a concurrent answer. */
export function resequenceShortAnswers(edit: Edit, sides: Sides<IncidentData>): void {
  const answerIds = mapSides(sides, getAnswerIds);
  const groups = groupItems(
    getOpenShortfalls(edit.data),
    item => `${item.round.id}/${item.unitId}`,
  );
  for (const shortfalls of groups.values()) {
    const counted = shortfalls.filter(shortfall => shortfall.countedCount !== null);
    const { id, round, unitId } = counted.at(-1) ?? shortfalls.at(-1)!;
    const shownId = round.answers.filter(answer => answer.values.unitId === unitId).at(-1)!.id;
    const hasSideWithBoth = SIDES.some(
      side => answerIds[side].has(id) && answerIds[side].has(shownId),
    );
    if (id !== shownId && !hasSideWithBoth) {
      assignLastSequence(
        edit,
        round.answers.find(answer => answer.id === id)!,
      );
    }
  }
}

/** "Mayday cleared" in the All column closes by sequence, so a concurrent Mayday moves last. */
export function keepUnseenMaydaysOpen(edit: Edit, sides: Sides<IncidentData>): void {
  const unseenIds = SIDES.flatMap(side => getUnseenMaydays(sides, side)).map(({ id }) => id);
  getMaydays(edit.data)
    .filter(mayday => unseenIds.includes(mayday.id) && !isMaydayOpen(edit.data, mayday))
    .forEach(mayday => assignLastSequence(edit, mayday));
}

function getPrintedRows(data: IncidentData, { periodId, collection }: TableKey): RecordList {
  if (collection === UNITS_COLLECTION) {
    return getListedUnitRecords(data, periodId);
  }
  return getPeriodRecords(data, periodId, collection)
    .filter(row => row.position !== null && isRowFilled(row))
    .filter(row => collection !== ROUNDS_COLLECTION || !row.values.canceledAt);
}

/** Shifts rows down until no two share a position. The rows of each side keep their order. */
export function renumberRows(edit: Edit): void {
  const tables = Object.entries(edit.data.collections).flatMap(([collection, lists]) =>
    Object.keys(lists).map(periodId => ({ periodId, collection })),
  );
  for (const table of tables) {
    const rows = [...getPrintedRows(edit.data, table)].sort(
      (first, second) => first.position! - second.position! || compareBySequence(first, second),
    );
    let position = 0;
    const writes = rows.map(row => {
      position = Math.max(position + 1, row.position!);
      return { id: row.id, values: {}, position };
    });
    writeRecords(edit, table, writes);
  }
}
