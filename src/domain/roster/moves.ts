import type { BoardTarget } from '../board/kinds';
import { STANDBYS_COLLECTION } from '../records/collections';
import { writeRecord, type Edit } from '../records/edit';
import { appendRow } from '../records/rows';
import { getUnitKey } from '../text/names';
import type { Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { getAssignmentColumns, getAssignments, getAssignmentsCollection } from './assignments';
import {
  findPlacement,
  getArea,
  isStandbyArea,
  type Placement,
  type StandbyArea,
} from './placements';
import { getReleaseValues, updateUnit } from './unitEdits';
import type { Unit } from './units';

interface Move {
  unitId: string;
  /** A division's name, "Staging" or "Rehab". */
  destination: string;
  /** Ignored for Staging and Rehab. */
  task?: string;
}

/** A repeated move must not reset the placement's `since`. */
function isAtDestination({ unit, area, since }: Placement, { destination, task }: Move): boolean {
  if (since === null || area !== getArea(destination)) {
    return false;
  }
  const isSameDivision = getUnitKey(unit.division) === getUnitKey(destination);
  return isStandbyArea(area) || (isSameDivision && (!task || task === unit.task));
}

/** Closes the unit's open rows, in whichever period they are. Returns how many there were. */
function closeAssignments(edit: Edit, unitId: string, { isToRehab = false } = {}): number {
  const openAssignments = getAssignments(edit.data).filter(
    assignment => assignment.isOpen && assignment.unitId === unitId,
  );
  for (const { record } of openAssignments) {
    writeRecord(edit, record, { out: edit.now, rehab: isToRehab });
  }
  return openAssignments.length;
}

function openAssignment(edit: Edit, target: BoardTarget, unit: Unit, move: Move): void {
  const collection = getAssignmentsCollection(target.templateCode);
  const columns = getAssignmentColumns(collection);
  appendRow(
    edit,
    { periodId: target.periodId, collection },
    {
      unitId: unit.id,
      [columns.name]: unit.name,
      [columns.crew[0]]: unit.crewCount,
      [columns.division]: move.destination,
      ...(columns.leader && { [columns.leader]: unit.leader }),
      task: move.task,
      in: edit.now,
    },
  );
}

export function addStandby(
  edit: Edit,
  periodId: string,
  { unitId, area, at }: { unitId: string; area: StandbyArea; at: Timestamp | null },
): void {
  const key = { periodId, collection: STANDBYS_COLLECTION, id: createId() };
  writeRecord(edit, key, { unitId, area: [area], at });
}

/**
 * A move to a division is a new assignment. A move to Staging or Rehab is the Out of the assignment
 * that it ends, or else a standby record. Moving a released unit returns it to the scene.
 */
export function moveUnit(edit: Edit, target: BoardTarget, move: Move): void {
  const placement = findPlacement(edit.data, move.unitId);
  if (!placement || isAtDestination(placement, move)) {
    return;
  }
  const { unit } = placement;
  const { periodId } = target;
  const area = getArea(move.destination);
  const closedCount = closeAssignments(edit, unit.id, { isToRehab: area === 'rehab' });
  if (!isStandbyArea(area)) {
    openAssignment(edit, target, unit, move);
  } else if (closedCount === 0) {
    addStandby(edit, periodId, { unitId: unit.id, area, at: edit.now });
  }
  if (unit.isReleased || unit.record.values.assignment) {
    updateUnit(edit, periodId, unit.id, { ...getReleaseValues(edit, false), assignment: '' });
  }
}

/** Also ends the unit's assignment. A released unit keeps its time of release. */
export function releaseUnit(edit: Edit, periodId: string, unitId: string): void {
  if (findPlacement(edit.data, unitId)?.unit.isReleased === false) {
    closeAssignments(edit, unitId);
    updateUnit(edit, periodId, unitId, getReleaseValues(edit, true));
  }
}
