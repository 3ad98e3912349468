import { getCommandWorksheetCode } from './board/kinds';
import { createId } from './id';
import type { IncidentKind } from './incident';
import { getCollection, MAYDAYS } from './records/collections';
import { writeRecord, writeVersion, type Edit } from './records/edit';
import { getLatestPeriodId, type IncidentData } from './records/incidentData';
import { getMaydays, isMaydayOpen } from './records/maydays';
import { readText, type IncidentRecord, type RecordPatch } from './records/record';
import { findRow, getNextPosition } from './records/rows';
import { formatLocation, getAssignments } from './roster/assignments';
import { findUnitByName, getUnits, type Unit } from './roster/units';
import type { Timestamp } from './timestamp';

/** Keyed by the column of CW-F's Mayday table, as is MAYDAY_OUTCOME_LABELS. */
export const MAYDAY_ACTION_LABELS = {
  acknowledged: 'Acknowledged',
  channelCleared: 'Channel cleared',
  ricDeployed: 'RIC deployed',
  passConfirmed: 'PASS confirmed',
  additionalAlarm: 'Additional alarm',
  backupRic: 'Backup RIC',
  alsAmbulance: 'ALS ambulance',
  rescueSupervisor: 'Rescue supervisor',
  attackMaintained: 'Attack maintained',
  parStarted: 'PAR started',
  exitsOpened: 'Exits opened',
  stabilityReassessed: 'Stability reassessed',
};

export const MAYDAY_OUTCOME_LABELS = {
  located: 'Located',
  airSupplied: 'Air supplied',
  removed: 'Removed',
  parComplete: 'PAR complete',
};

export function findMayday(data: IncidentData, maydayId: string): IncidentRecord | undefined {
  return getMaydays(data).find(({ id }) => id === maydayId);
}

export function getMaydayTitle(mayday: IncidentRecord): string {
  return `Mayday ${mayday.position}`;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. A negative `durationMs` reads as 0:00. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/**
 * Adds a Mayday to the latest period and returns its id. Its number follows those of that period
 * and of every open Mayday, so that it is unambiguous after Next OP or a change of kind.
 */
export function declareMayday(edit: Edit, kind: IncidentKind | null, received: Timestamp): string {
  const periodId = getLatestPeriodId(edit.data);
  const collection = getCollection(kind ? getCommandWorksheetCode(kind) : 'CW-F', MAYDAYS);
  const usedPositions = getMaydays(edit.data)
    .filter(mayday => mayday.periodId === periodId || isMaydayOpen(edit.data, mayday))
    .map(mayday => mayday.position ?? 0);
  const id = createId();
  writeRecord(edit, { periodId, collection, id }, { received }, Math.max(0, ...usedPositions) + 1);
  return id;
}

/** Writes to the latest period. An earlier period's Mayday keeps its position if it is free. */
export function updateMayday(edit: Edit, maydayId: string, patch: RecordPatch): void {
  const mayday = findMayday(edit.data, maydayId);
  if (!mayday) {
    return;
  }
  const table = { periodId: getLatestPeriodId(edit.data), collection: mayday.collection };
  const rowAtPosition = findRow(edit, table, mayday.position!) ?? mayday;
  const position =
    rowAtPosition.id === maydayId ? mayday.position : getNextPosition(edit.data, table);
  writeVersion(edit, mayday, table.periodId, patch, position);
}

/** Does nothing if `valueKey` already has a value. */
export function stampMayday(edit: Edit, maydayId: string, valueKey: string): void {
  if (!findMayday(edit.data, maydayId)?.values[valueKey]) {
    updateMayday(edit, maydayId, { [valueKey]: edit.now });
  }
}

/** Matches by name, which can be retyped on the form. `unitId` breaks a tie between equal names. */
export function findMaydayUnit(data: IncidentData, mayday: IncidentRecord): Unit | undefined {
  const units = getUnits(data);
  const name = readText(mayday, 'unit');
  return (
    units.find(unit => unit.id === mayday.values.unitId && unit.name === name) ??
    findUnitByName(units, name)
  );
}

function getLastAssignmentText(unit: Unit): string {
  return formatLocation(unit) || (unit.assignment ? formatLocation(unit.assignment) : '');
}

/** Whether the Mayday's assignment is the user's own text, and not one of its unit's locations. */
function hasTypedAssignment(data: IncidentData, mayday: IncidentRecord): boolean {
  const { unitId } = mayday.values;
  const locations = [
    ...getUnits(data).filter(unit => unit.id === unitId),
    ...getAssignments(data).filter(assignment => assignment.unitId === unitId),
  ].map(formatLocation);
  return !['', ...locations].includes(readText(mayday, 'assignment'));
}

/** Also fills in the unit's last assignment, unless the user has typed one. */
export function setMaydayUnit(edit: Edit, maydayId: string, unit: Unit): void {
  const mayday = findMayday(edit.data, maydayId);
  const keepsAssignment = mayday && hasTypedAssignment(edit.data, mayday);
  updateMayday(edit, maydayId, {
    unit: unit.name,
    unitId: unit.id,
    assignment: keepsAssignment ? undefined : getLastAssignmentText(unit),
  });
}
