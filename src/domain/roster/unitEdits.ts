import { UNITS_COLLECTION } from '../records/collections';
import { getChangedKeys, writeRecord, writeVersion, type Edit } from '../records/edit';
import { findRecord, getPeriodRecords, type IncidentData } from '../records/incidentData';
import {
  getChangeSequence,
  hasValues,
  readCount,
  readText,
  type IncidentRecord,
} from '../records/record';
import { getListedUnitRecords, replaceMember, updateOpenRound } from '../rollCall/roundEdits';
import { getRounds } from '../rollCall/rounds';
import { createId } from '../utils/id';
import {
  findLatestAssignment,
  getAssignmentColumns,
  getAssignments,
  parseLocation,
  readAssignedCrewCount,
  readAssignedName,
  type Assignment,
} from './assignments';
import {
  findUnitByName,
  getUnit,
  getUnits,
  getUnitVersions,
  type Unit,
  type UnitValues,
} from './units';

/** Returns the new unit's id. It joins a round that is open. */
export function addUnit(edit: Edit, periodId: string, values: UnitValues): string {
  const id = createId();
  writeRecord(edit, { periodId, collection: UNITS_COLLECTION, id }, values);
  updateOpenRound(edit, id);
  return id;
}

/** Unlike `Unit.assignment`, this is found even if a later location was typed for the unit. */
export function findUnitAssignment(data: IncidentData, unitId: string): Assignment | undefined {
  return findLatestAssignment(getAssignments(data).filter(item => item.unitId === unitId));
}

/** Returns the row of the unit's open assignment, if that is in `periodId`. */
function findOpenRow(edit: Edit, periodId: string, unitId: string): IncidentRecord | undefined {
  const assignment = findUnitAssignment(edit.data, unitId);
  const isOpenInPeriod = assignment?.isOpen && assignment.record.periodId === periodId;
  return isOpenInPeriod ? assignment.record : undefined;
}

function writeLocation(edit: Edit, row: IncidentRecord, text: string): void {
  const { division, task } = parseLocation(text);
  writeRecord(edit, row, { [getAssignmentColumns(row.collection).division]: division, task });
}

/** A location typed for an assigned unit edits that assignment, so the forms cannot disagree. */
function moveLocationToAssignment(edit: Edit, record: IncidentRecord): void {
  const row = findOpenRow(edit, record.periodId, record.id);
  if (row && record.values.assignment) {
    writeLocation(edit, row, readText(record, 'assignment'));
    writeRecord(edit, record, { assignment: null });
  }
}

/** The PAR form's Assignment box shows the open row, so it is empty only when that one is. */
export function clearAssignedLocation(edit: Edit, periodId: string, unitId: string): void {
  const row = findOpenRow(edit, periodId, unitId);
  if (row) {
    writeLocation(edit, row, '');
  }
}

/** Leaves a crew that is split across several columns as it is. */
export function writeCrew(edit: Edit, row: IncidentRecord, crewCount: number | null): void {
  const [crewKey, ...otherKeys] = getAssignmentColumns(row.collection).crew;
  if (crewCount && otherKeys.every(key => !(key in row.values))) {
    writeRecord(edit, row, { [crewKey]: crewCount });
  }
}

function copyCrewToAssignment(edit: Edit, record: IncidentRecord): void {
  const row = findOpenRow(edit, record.periodId, record.id);
  if (row) {
    writeCrew(edit, row, readCount(record, 'crewCount'));
  }
}

/** Propagates a change of the unit's `record` to its assignment and to the open round. */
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

/** Changes the unit in `periodId` and on the roster. Its other versions do not change. */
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

function isListed(edit: Edit, periodId: string, unitId: string): boolean {
  return getListedUnitRecords(edit.data, periodId).some(({ id }) => id === unitId);
}

/** Finds a unit of the same name that the roster has and the row's period does not list. */
function findUnlistedMatch(edit: Edit, row: IncidentRecord): Unit | undefined {
  const unlistedUnits = getUnits(edit.data).filter(({ id }) => !isListed(edit, row.periodId, id));
  return findUnitByName(unlistedUnits, readText(row, 'unit'));
}

function findEarlierVersion({ data }: Edit, row: IncidentRecord): IncidentRecord | undefined {
  const periodCount = data.periods.findIndex(({ id }) => id === row.periodId);
  return data.periods
    .slice(0, periodCount)
    .flatMap(({ id }) => findRecord(data, { ...row, periodId: id }) ?? [])
    .at(-1);
}

/** An erased row that no round has called leaves the form. A unit known from elsewhere remains. */
function unlistErasedRow(edit: Edit, row: IncidentRecord): void {
  const assignedRow = findUnitAssignment(edit.data, row.id)?.record;
  const assignedValues = assignedRow && {
    unit: readAssignedName(assignedRow),
    crewCount: readAssignedCrewCount(assignedRow),
  };
  writeRecord(edit, row, findEarlierVersion(edit, row)?.values ?? assignedValues ?? {}, null);
}

/** Whether the unit replaced a new row after its release. That edit also cleared the new row. */
function isLinkedAfterRelease({ data }: Edit, row: IncidentRecord): boolean {
  const releaseSequence = getChangeSequence(row, ['released', 'releasedAt']);
  const clearingEditIds = getPeriodRecords(data, row.periodId, UNITS_COLLECTION)
    .filter(record => !hasValues(record))
    .map(record => record.revisions.at(-1)?.id);
  return row.revisions.some(
    ({ id, sequence }) => sequence > releaseSequence && clearingEditIds.includes(id),
  );
}

/** Completes typing in the PAR form's Units table. A new row that names a known unit lists it. */
export function completeUnitRow(edit: Edit, row: IncidentRecord): void {
  if (!hasValues(row) && !isListed(edit, row.periodId, row.id)) {
    unlistErasedRow(edit, row);
    return;
  }
  const hasNameChanged = getChangedKeys(edit, row).includes('unit');
  // The row's own unit is replaced by the known one, so it must have had a name nowhere else.
  const isFirstName =
    getUnitVersions(edit.data, row.id).length === 1 &&
    row.revisions.filter(({ values }) => 'unit' in values).length === 1;
  const isNewlyNamed =
    hasNameChanged &&
    !row.values.arrivedAt &&
    !findEarlierVersion(edit, row) &&
    (isFirstName || canRemoveUnit(edit.data, row.id));
  const knownUnit = isNewlyNamed ? findUnlistedMatch(edit, row) : undefined;
  if (!knownUnit) {
    if (
      hasNameChanged &&
      row.values.unit &&
      row.values.released &&
      isLinkedAfterRelease(edit, row)
    ) {
      // The release belongs to the previous name, such as "E4" in an interrupted "E41".
      writeRecord(edit, row, getReleaseValues(edit, false));
    }
    propagateUnitChange(edit, row);
    return;
  }
  clearRecord(edit, row);
  const key = { ...row, id: knownUnit.id };
  // A version that is copied from a later period must not print that period's release.
  const periodVersion = findRecord(edit.data, key) ?? findEarlierVersion(edit, key);
  const { released = null, releasedAt = null } = periodVersion?.values ?? {};
  const values = { released, releasedAt, ...row.values };
  writeVersion(edit, knownUnit.record, row.periodId, values, row.position);
  replaceMember(edit, row.id, getUnit(edit.data, knownUnit.id));
  propagateUnitChange(edit, getUnit(edit.data, knownUnit.id).record);
}
