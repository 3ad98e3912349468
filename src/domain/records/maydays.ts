import { getCommandWorksheetCode } from '../board/kinds';
import type { IncidentKind } from '../incident/incident';
import { formatLocation, getAssignments } from '../roster/assignments';
import { findUnitByName, getUnits, type Unit } from '../roster/units';
import { getEpochMs, type Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { memoizeByArguments } from '../utils/memoize';
import { FIELD_VALUE_KEY, FIELDS, getCollection, MAYDAYS } from './collections';
import { writeRecord, writeVersion, type Edit } from './edit';
import {
  findRecord,
  getCommandRecordLists,
  getLatestPeriodId,
  type IncidentData,
  type RecordList,
} from './incidentData';
import {
  compareBySequence,
  getChangeSequence,
  type IncidentRecord,
  readText,
  readTime,
  type RecordPatch,
} from './record';
import { findRow, getNextPosition, isRowFilled } from './rows';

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

/** "Mayday cleared" in CW-F's column of actions that name no single Mayday. */
const SHARED_CLEARED_FIELD_ID = 'maydayOutcome.cleared';

const mergeMaydays = memoizeByArguments((...lists: RecordList[]): RecordList =>
  lists.flat().filter(isRowFilled).sort(compareBySequence),
);

/** Returns every Mayday of the incident, in the order in which they were declared. */
export function getMaydays(data: IncidentData): RecordList {
  return mergeMaydays(...getCommandRecordLists(data, MAYDAYS));
}

/** The shared time closes only a Mayday that was both recorded and received before it. */
function isClosedBy(mayday: IncidentRecord, sharedCleared: IncidentRecord | undefined): boolean {
  if (!sharedCleared?.values[FIELD_VALUE_KEY]) {
    return false;
  }
  const receivedAt = readTime(mayday, 'received');
  const clearedAt = readTime(sharedCleared, FIELD_VALUE_KEY);
  const isReceivedLater = receivedAt && clearedAt && getEpochMs(receivedAt) > getEpochMs(clearedAt);
  return !isReceivedLater && mayday.sequence < getChangeSequence(sharedCleared, [FIELD_VALUE_KEY]);
}

/** Returns the record of the shared "Mayday cleared" that closes `mayday`. */
export function findSharedClearedRecord(
  data: IncidentData,
  mayday: IncidentRecord,
): IncidentRecord | undefined {
  const key = { collection: getCollection('CW-F', FIELDS), id: SHARED_CLEARED_FIELD_ID };
  return data.periods
    .map(({ id }) => findRecord(data, { ...key, periodId: id }))
    .find(record => isClosedBy(mayday, record));
}

export function isMaydayOpen(data: IncidentData, mayday: IncidentRecord): boolean {
  return (
    !mayday.values.cleared && !mayday.values.struckOutAt && !findSharedClearedRecord(data, mayday)
  );
}

export function getOpenMaydays(data: IncidentData): RecordList {
  return getMaydays(data).filter(mayday => isMaydayOpen(data, mayday));
}

export function findMayday(data: IncidentData, maydayId: string): IncidentRecord | undefined {
  return getMaydays(data).find(({ id }) => id === maydayId);
}

export function getMaydayTitle(mayday: IncidentRecord): string {
  return `Mayday ${mayday.position}`;
}

/**
 * Adds a Mayday to the latest period. Its number follows those of that period and of every open
 * Mayday, so that it is unambiguous after Next OP or a change of kind.
 */
export function appendMayday(
  edit: Edit,
  kind: IncidentKind | null,
  id: string,
  values: RecordPatch,
): void {
  const periodId = getLatestPeriodId(edit.data);
  const collection = getCollection(kind ? getCommandWorksheetCode(kind) : 'CW-F', MAYDAYS);
  const usedPositions = getMaydays(edit.data)
    .filter(mayday => mayday.periodId === periodId || isMaydayOpen(edit.data, mayday))
    .map(mayday => mayday.position ?? 0);
  writeRecord(edit, { periodId, collection, id }, values, Math.max(0, ...usedPositions) + 1);
}

/** Returns the new Mayday's id. */
export function declareMayday(edit: Edit, kind: IncidentKind | null, received: Timestamp): string {
  const id = createId();
  appendMayday(edit, kind, id, { received });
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
