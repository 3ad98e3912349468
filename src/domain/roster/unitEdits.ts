import { createId } from '../id';
import { UNITS_COLLECTION } from '../records/collections';
import { getChangedKeys, writeRecord, writeVersion, type Edit } from '../records/edit';
import { findRecord, type IncidentData } from '../records/incidentData';
import { readText, type IncidentRecord } from '../records/record';
import { updateOpenRound } from '../rollCall/roundEdits';
import { getRounds } from '../rollCall/rounds';
import {
  getAssignmentColumns,
  getAssignments,
  parseLocation,
  readAssignedCrewCount,
} from './assignments';
import { getUnitKey } from './unitNames';
import { findUnitByName, getUnit, getUnits, type Unit, type UnitValues } from './units';

/** Returns the new unit's id. It joins a round that is open. */
export function addUnit(edit: Edit, periodId: string, values: UnitValues): string {
  const id = createId();
  writeRecord(edit, { periodId, collection: UNITS_COLLECTION, id }, values);
  updateOpenRound(edit, id);
  return id;
}

/** A location typed for an assigned unit edits that assignment, so the forms cannot disagree. */
function moveLocationToAssignment(edit: Edit, record: IncidentRecord): void {
  const assignment = getAssignments(edit.data)
    .filter(({ unitId, isOpen }) => unitId === record.id && isOpen)
    .at(-1);
  if (record.values.assignment && assignment?.record.periodId === record.periodId) {
    const { division, task } = parseLocation(readText(record, 'assignment'));
    const columns = getAssignmentColumns(assignment.record.collection);
    writeRecord(edit, assignment.record, { [columns.division]: division, task });
    writeRecord(edit, record, { assignment: null });
  }
}

/** The open row shows the current crew, unless its crew is split across several columns. */
function copyCrewToAssignment(edit: Edit, record: IncidentRecord): void {
  const { assignment, crewCount } = getUnit(edit.data, record.id);
  if (assignment?.isOpen && assignment.record.periodId === record.periodId && crewCount !== null) {
    const [crewKey, ...otherKeys] = getAssignmentColumns(assignment.record.collection).crew;
    if (otherKeys.every(key => !(key in assignment.record.values))) {
      writeRecord(edit, assignment.record, { [crewKey]: crewCount });
    }
  }
}

/** Passes a change of the unit's `record` on to its assignment and to the open round. */
function propagateUnitChange(edit: Edit, record: IncidentRecord): void {
  const changedKeys = getChangedKeys(edit, record);
  if (changedKeys.includes('assignment')) {
    moveLocationToAssignment(edit, record);
  }
  if (changedKeys.includes('crewCount')) {
    copyCrewToAssignment(edit, record);
  }
  updateOpenRound(edit, record.id, { hasCrewChanged: changedKeys.includes('crewCount') });
}

/** Changes the unit in `periodId` and on the roster. Other periods keep what they had. */
export function updateUnit(edit: Edit, periodId: string, unitId: string, patch: UnitValues): void {
  writeVersion(edit, getUnit(edit.data, unitId).record, periodId, patch);
  // A later period can hold the version that the roster shows.
  writeRecord(edit, getUnit(edit.data, unitId).record, patch);
  propagateUnitChange(edit, getUnit(edit.data, unitId).record);
}

export function getReleaseValues(edit: Edit, isReleased: boolean): UnitValues {
  return { released: isReleased, releasedAt: isReleased ? edit.now : null };
}

/** A unit that has been called or assigned is part of the record, and can only be released. */
export function canRemoveUnit(data: IncidentData, unitId: string): boolean {
  return (
    !getAssignments(data).some(assignment => assignment.unitId === unitId) &&
    !getRounds(data).some(round => round.members.some(member => member.unitId === unitId))
  );
}

export function clearRecord(edit: Edit, record: IncidentRecord): void {
  const patch = Object.fromEntries(Object.keys(record.values).map(key => [key, null]));
  writeRecord(edit, record, patch, null);
}

export function removeUnit(edit: Edit, periodId: string, unitId: string): void {
  writeVersion(edit, getUnit(edit.data, unitId).record, periodId, {});
  clearRecord(edit, getUnit(edit.data, unitId).record);
}

/** Finds a unit of the same name that the roster has and the row's period does not list. */
function findUnlistedMatch(edit: Edit, row: IncidentRecord): Unit | undefined {
  const unlistedUnits = getUnits(edit.data).filter(
    ({ id }) => !findRecord(edit.data, { ...row, id })?.position,
  );
  return findUnitByName(unlistedUnits, readText(row, 'unit'));
}

/** Completes typing in the PAR form's Units table. A new row that names a known unit lists it. */
export function completeUnitRow(edit: Edit, row: IncidentRecord): void {
  const isNewlyNamed =
    getChangedKeys(edit, row).includes('unit') && canRemoveUnit(edit.data, row.id);
  const knownUnit = isNewlyNamed ? findUnlistedMatch(edit, row) : undefined;
  if (!knownUnit) {
    propagateUnitChange(edit, row);
    return;
  }
  clearRecord(edit, row);
  const values = { ...getReleaseValues(edit, false), ...row.values };
  writeVersion(edit, knownUnit.record, row.periodId, values, row.position);
  propagateUnitChange(edit, getUnit(edit.data, knownUnit.id).record);
}

/** Returns the id of the unit that the row names, which is added to the roster if it is new. */
function resolveUnitId(edit: Edit, row: IncidentRecord, linkedUnit?: Unit): string | null {
  const name = readText(row, getAssignmentColumns(row.collection).name).trim();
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

/** Renames nothing. A unit that only this row named, such as a typing error, leaves the roster. */
function relinkAssignment(edit: Edit, row: IncidentRecord): void {
  const previousUnit = getUnits(edit.data).find(({ id }) => id === row.values.unitId);
  const unitId = resolveUnitId(edit, row, previousUnit);
  writeRecord(edit, row, { unitId });

  if (previousUnit && canRemoveUnit(edit.data, previousUnit.id)) {
    const { record } = previousUnit;
    if (record.position === null && !record.values.arrivedAt) {
      clearRecord(edit, record);
    }
  }
  if (unitId && unitId !== previousUnit?.id) {
    const { crew } = getAssignmentColumns(row.collection);
    const unit = getUnit(edit.data, unitId);
    if (crew.every(key => !(key in row.values))) {
      writeRecord(edit, row, { [crew[0]]: unit.crewCount });
    }
    if (unit.isReleased && !row.values.out) {
      updateUnit(edit, row.periodId, unitId, getReleaseValues(edit, false));
    }
  }
}

/** Completes typing in an assignment's row. The unit's current row also sets its crew and leader. */
export function completeAssignmentRow(edit: Edit, typedRow: IncidentRecord): void {
  const { name, crew, leader } = getAssignmentColumns(typedRow.collection);
  const changedKeys = getChangedKeys(edit, typedRow);
  if (changedKeys.includes(name)) {
    relinkAssignment(edit, typedRow);
  }

  const row = findRecord(edit.data, typedRow)!;
  const unit = getUnits(edit.data).find(({ id }) => id === row.values.unitId);
  const isCurrentRow = unit?.assignment?.record.id === row.id;
  if (!unit || !isCurrentRow) {
    return;
  }
  const crewCount = readAssignedCrewCount(row);
  const hasCrewChanged = crew.some(key => changedKeys.includes(key));
  const hasCrewText = crew.some(key => key in row.values);
  if (hasCrewText && crewCount !== unit.crewCount && (hasCrewChanged || !unit.crewCount)) {
    updateUnit(edit, row.periodId, unit.id, { crewCount });
  }
  if (leader && row.values[leader] && (changedKeys.includes(leader) || !unit.leader)) {
    updateUnit(edit, row.periodId, unit.id, { leader: readText(row, leader) });
  }
}
