import {
  formatQuantity,
  type Quantity,
  sumQuantities,
  toQuantity,
  UNKNOWN_QUANTITY,
} from '../formulas/quantity';
import { UNITS_COLLECTION } from '../records/collections';
import {
  findRecord,
  getLiveRecords,
  type IncidentData,
  type RecordList,
} from '../records/incidentData';
import {
  getChangeSequence,
  hasValues,
  readCount,
  readText,
  type IncidentRecord,
} from '../records/record';
import { areUnitNamesSimilar, getUnitKey } from '../text/names';
import { groupItems } from '../utils/arrays';
import { memoizeByArguments } from '../utils/memoize';
import {
  findLatestAssignment,
  getAssignmentColumns,
  getAssignments,
  parseLocation,
  readAssignedName,
  type Assignment,
} from './assignments';

/** The values of a unit's record. The first five are the columns of the PAR form's Units table. */
export type UnitValues = {
  unit?: string;
  leader?: string;
  /** A location that was typed for the unit itself, and not in an assignment's row. */
  assignment?: string;
  crewCount?: number | string | null;
  released?: boolean;
  arrivedAt?: string | null;
  releasedAt?: string | null;
};

export interface Unit {
  id: string;
  record: IncidentRecord;
  /** Never blank. */
  name: string;
  leader: string;
  /** Null when unknown. A crew of 0 is unknown, so that the unit is still called. */
  crewCount: number | null;
  isReleased: boolean;
  /** The latest open assignment, or else the latest. Absent if a later location was typed. */
  assignment: Assignment | undefined;
  /** Where the unit is now. Both are blank for a unit that is not assigned. */
  division: string;
  task: string;
}

function findCurrentAssignment(
  record: IncidentRecord,
  assignments: Assignment[],
): Assignment | undefined {
  const assignment = findLatestAssignment(assignments);
  if (!assignment || !record.values.assignment) {
    return assignment;
  }
  const { division } = getAssignmentColumns(assignment.record.collection);
  const assignedSequence = getChangeSequence(assignment.record, [division, 'task']);
  return assignedSequence > getChangeSequence(record, ['assignment']) ? assignment : undefined;
}

function readUnit(record: IncidentRecord, assignments: Assignment[] = []): Unit {
  const assignment = findCurrentAssignment(record, assignments);
  const { division, task } = assignment?.isOpen
    ? assignment
    : parseLocation(assignment ? '' : readText(record, 'assignment'));
  const name =
    readText(record, 'unit').trim() || (assignment && readAssignedName(assignment.record));
  return {
    id: record.id,
    record,
    name: name || `Unit ${record.position ?? 'without a name'}`,
    leader: readText(record, 'leader').trim(),
    crewCount: readCount(record, 'crewCount') || null,
    isReleased: record.values.released === true,
    assignment,
    division,
    task,
  };
}

const readUnits = memoizeByArguments(
  (records: RecordList, assignments: readonly Assignment[]): ReadonlyMap<string, Unit> => {
    const assignmentsByUnitId = groupItems(assignments, assignment => assignment.unitId);
    return new Map(
      records.map(record => [record.id, readUnit(record, assignmentsByUnitId.get(record.id))]),
    );
  },
);

function getUnitsById(data: IncidentData): ReadonlyMap<string, Unit> {
  return readUnits(getLiveRecords(data, UNITS_COLLECTION), getAssignments(data));
}

/** Erasing a unit's row on the PAR form does not take it out of its open assignment. */
const getFilledUnits = memoizeByArguments((unitsById: ReadonlyMap<string, Unit>): readonly Unit[] =>
  [...unitsById.values()].filter(unit => hasValues(unit.record) || unit.assignment?.isOpen),
);

/** Returns the incident's roster in order of arrival, released units included. */
export function getUnits(data: IncidentData): readonly Unit[] {
  return getFilledUnits(getUnitsById(data));
}

/** Also finds a unit whose row was cleared. */
export function getUnit(data: IncidentData, unitId: string): Unit {
  const unit = getUnitsById(data).get(unitId);
  if (!unit) {
    throw new Error(`Unknown unitId "${unitId}"`);
  }
  return unit;
}

/** Returns the unit's record in each period that has one. */
export function getUnitVersions(data: IncidentData, unitId: string): IncidentRecord[] {
  return data.periods.flatMap(
    ({ id }) => findRecord(data, { periodId: id, collection: UNITS_COLLECTION, id: unitId }) ?? [],
  );
}

/** Prefers a unit on scene to a released one. */
export function findUnitByName(units: readonly Unit[], name: string): Unit | undefined {
  const key = getUnitKey(name);
  const matches = units.filter(unit => getUnitKey(unit.name) === key);
  return matches.find(unit => !unit.isReleased) ?? matches[0];
}

/** Finds the unit that `name` equals, or else one that it may abbreviate or spell out. */
export function findSimilarUnit(units: readonly Unit[], name: string): Unit | undefined {
  return findUnitByName(units, name) ?? units.find(unit => areUnitNamesSimilar(unit.name, name));
}

/** Returns the crew size of each unit that is not released. */
export function getOnSceneCrews(units: readonly Unit[]): Quantity[] {
  return units
    .filter(unit => !unit.isReleased)
    .map(({ crewCount }) => (crewCount === null ? UNKNOWN_QUANTITY : toQuantity(crewCount)));
}

/** Returns text such as "8 on scene · 29 personnel". */
export function getOnSceneText(units: readonly Unit[]): string {
  const crews = getOnSceneCrews(units);
  return crews.length > 0
    ? `${crews.length} on scene · ${formatQuantity(sumQuantities(crews))} personnel`
    : 'None on scene';
}
