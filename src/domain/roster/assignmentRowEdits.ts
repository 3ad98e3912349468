import { getChangedKeys, writeRecord, type Edit } from '../records/edit';
import { findRecord } from '../records/incidentData';
import {
  getChangeSequence,
  readText,
  readTime,
  type IncidentRecord,
  type Revision,
} from '../records/record';
import { removeMember, updateOpenRound } from '../rollCall/roundEdits';
import { findOpenRound, getCountedAnswers, getMemberKey } from '../rollCall/rounds';
import { getUnitKey } from '../text/names';
import { getEpochMs, parseTimestamp, type Timestamp } from '../time/timestamp';
import { getAssignmentColumns, readAssignedCrewCount, readAssignedName } from './assignments';
import { getStandbys } from './placements';
import {
  addUnit,
  canRemoveUnit,
  clearRecord,
  findUnitAssignment,
  getReleaseValues,
  updateUnit,
  writeCrew,
} from './unitEdits';
import { findUnitByName, getUnit, getUnits, getUnitVersions, type Unit } from './units';

/** Whether `revision`, of another record, was written by an edit of `row`. */
function isWrittenByRow(revision: Revision | undefined, row: IncidentRecord): boolean {
  return row.revisions.some(({ id }) => id === revision?.id);
}

/** Takes the unit out of the open round, if `row` added it and it has no answer there. */
function removeAddedMember(edit: Edit, row: IncidentRecord, unitId: string): void {
  const round = findOpenRound(edit.data);
  if (!round || round.answers.some(answer => answer.values.unitId === unitId)) {
    return;
  }
  const nameKey = getMemberKey(unitId, 'name');
  const joinRevision = round.record.revisions.find(({ values }) => nameKey in values);
  if (isWrittenByRow(joinRevision, row)) {
    removeMember(edit, round, unitId);
  }
}

/** Returns the time of the release that `row` reverted, unless the unit has a newer release. */
function findRevertedReleaseTime({ record }: Unit, row: IncidentRecord): Timestamp | null {
  const revisions = record.revisions.filter(({ values }) => 'releasedAt' in values);
  const returnIndex = revisions.map(({ values }) => values.releasedAt).lastIndexOf(null);
  const releasedAt = parseTimestamp(revisions[returnIndex - 1]?.values.releasedAt);
  const hasNewerRelease = record.values.released && record.values.releasedAt !== releasedAt;
  return isWrittenByRow(revisions[returnIndex], row) && !hasNewerRelease ? releasedAt : null;
}

/** Whether the unit has given a count, or moved to Staging or Rehab, since it returned. */
function hasActivitySinceReturn({ data }: Edit, { id, record }: Unit): boolean {
  const returnSequence = getChangeSequence(record, ['released']);
  const standbys = getStandbys(data).filter(standby => standby.values.unitId === id);
  return [...getCountedAnswers(data, id), ...standbys].some(
    ({ sequence }) => sequence > returnSequence,
  );
}

/**
 * Naming a released unit returns it to the scene before the row has its times. The release stands
 * again while they show that the assignment ended before it.
 */
function updateRevertedRelease(edit: Edit, row: IncidentRecord, unit: Unit): void {
  const releasedAt = findRevertedReleaseTime(unit, row);
  if (!releasedAt) {
    return;
  }
  const outTime = readTime(row, 'out');
  const times = [readTime(row, 'in') ?? outTime, outTime];
  const isBeforeRelease = times.every(time => time && getEpochMs(time) <= getEpochMs(releasedAt));
  if (isBeforeRelease && !hasActivitySinceReturn(edit, unit)) {
    writeRecord(edit, unit.record, { released: true, releasedAt });
    removeAddedMember(edit, row, unit.id);
  } else {
    writeRecord(edit, unit.record, getReleaseValues(edit, false));
    updateOpenRound(edit, unit.id);
  }
}

/** Returns the id of the unit that the row names, which is added to the roster if it is new. */
function resolveUnitId(edit: Edit, row: IncidentRecord, linkedUnit?: Unit): string | null {
  const name = readAssignedName(row);
  if (name === '') {
    return null;
  }
  if (linkedUnit && getUnitKey(linkedUnit.name) === getUnitKey(name)) {
    return linkedUnit.id;
  }
  return (
    findUnitByName(getUnits(edit.data), name)?.id ?? addUnit(edit, row.periodId, { unit: name })
  );
}

/** A unit that only `row` named, such as a typing error, leaves the open round and the roster. */
function removeUnlinkedUnit(edit: Edit, row: IncidentRecord, { id, record }: Unit): void {
  const versions = getUnitVersions(edit.data, id);
  // A release also writes the row's Out, so `isWrittenByRow` is true for it.
  const isOnlyInRow =
    !record.values.released &&
    !findUnitAssignment(edit.data, id) &&
    !getStandbys(edit.data).some(standby => standby.values.unitId === id) &&
    versions.every(({ revisions }) => revisions.every(revision => isWrittenByRow(revision, row)));
  if (isOnlyInRow) {
    removeAddedMember(edit, row, id);
  }
  if (record.values.arrivedAt || !canRemoveUnit(edit.data, id)) {
    return;
  }
  if (isOnlyInRow) {
    versions.forEach(version => clearRecord(edit, version));
  } else if (record.position === null) {
    clearRecord(edit, record);
  }
}

/** Renames nothing. */
function relinkAssignment(edit: Edit, row: IncidentRecord): void {
  const previousUnit = getUnits(edit.data).find(({ id }) => id === row.values.unitId);
  const unitId = resolveUnitId(edit, row, previousUnit);
  writeRecord(edit, row, { unitId });

  if (previousUnit && previousUnit.id !== unitId) {
    removeUnlinkedUnit(edit, row, previousUnit);
  }
  if (unitId && unitId !== previousUnit?.id) {
    const { crew } = getAssignmentColumns(row.collection);
    const unit = getUnit(edit.data, unitId);
    // The row's crew belongs to the previous unit, unless that was only a typing error.
    const hasOtherCrew = getUnits(edit.data).some(({ id }) => id === previousUnit?.id);
    if (hasOtherCrew || crew.every(key => !(key in row.values))) {
      writeCrew(edit, row, unit.crewCount);
    }
    if (unit.isReleased && !row.values.out) {
      updateUnit(edit, row.periodId, unitId, getReleaseValues(edit, false));
    }
  }
}

/** Completes typing in an assignment's row. A unit's current row sets its crew and leader. */
export function completeAssignmentRow(edit: Edit, typedRow: IncidentRecord): void {
  const { name, crew, leader } = getAssignmentColumns(typedRow.collection);
  const changedKeys = getChangedKeys(edit, typedRow);
  if (changedKeys.includes(name)) {
    relinkAssignment(edit, typedRow);
  }

  const row = findRecord(edit.data, typedRow)!;
  const unit = getUnits(edit.data).find(({ id }) => id === row.values.unitId);
  if (!unit || findUnitAssignment(edit.data, unit.id)?.record.id !== row.id) {
    return;
  }
  if (changedKeys.includes('in') || changedKeys.includes('out')) {
    updateRevertedRelease(edit, row, unit);
  }
  const crewCount = readAssignedCrewCount(row);
  const hasCrewChanged = crew.some(key => changedKeys.includes(key));
  const hasCrewText = crew.some(key => key in row.values);
  // A crew typed before the name can be left over from another unit, so it never lowers a crew.
  const isCrewRaised = changedKeys.includes(name) && (crewCount ?? 0) > (unit.crewCount ?? 0);
  const isRowCrewNewer = hasCrewChanged || isCrewRaised || !unit.crewCount;
  if (hasCrewText && crewCount !== unit.crewCount && isRowCrewNewer) {
    updateUnit(edit, row.periodId, unit.id, { crewCount });
  }
  if (leader && (changedKeys.includes(leader) || (row.values[leader] && !unit.leader))) {
    updateUnit(edit, row.periodId, unit.id, { leader: readText(row, leader) });
  }
}
