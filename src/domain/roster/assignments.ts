import type { WorksheetCode } from '../formModel/template';
import { parseQuantity, sumQuantities } from '../formulas/quantity';
import { ASSIGNMENTS, COMMAND_WORKSHEET_CODES, getCollection } from '../records/collections';
import { getLiveRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { compareBySequence, readText, type IncidentRecord } from '../records/record';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';

/** An assignment is a table row. These are the ids of the columns that differ between tables. */
interface AssignmentColumns {
  name: string;
  division: string;
  /** The crew is the sum of these columns. */
  crew: [string, ...string[]];
  leader?: string;
}

export interface Assignment {
  record: IncidentRecord;
  unitId: string;
  division: string;
  task: string;
  /** Until Out is entered. */
  isOpen: boolean;
}

const TEAMS_COLLECTION = 'CW-L/teams';

const TEAM_COLUMNS: AssignmentColumns = {
  name: 'name',
  division: 'area',
  crew: ['officers', 'fireEms'],
  leader: 'leader',
};

const DEFAULT_COLUMNS: AssignmentColumns = {
  name: 'unit',
  division: 'division',
  crew: ['crewCount'],
};

export function getAssignmentsCollection(templateCode: WorksheetCode): string {
  return templateCode === 'CW-L' ? TEAMS_COLLECTION : getCollection(templateCode, ASSIGNMENTS);
}

export const ASSIGNMENT_COLLECTIONS = COMMAND_WORKSHEET_CODES.map(getAssignmentsCollection);

export function getAssignmentColumns(collection: string): AssignmentColumns {
  return collection === TEAMS_COLLECTION ? TEAM_COLUMNS : DEFAULT_COLUMNS;
}

/** Returns null when the row's crew is blank or not a number. */
export function readAssignedCrewCount(row: IncidentRecord): number | null {
  const { crew } = getAssignmentColumns(row.collection);
  const total = sumQuantities(crew.map(key => parseQuantity(readText(row, key))));
  return total && !total.isPartial ? total.amount : null;
}

const readAssignment = memoizeByIdentity((record: IncidentRecord): Assignment => ({
  record,
  unitId: readText(record, 'unitId'),
  division: readText(record, getAssignmentColumns(record.collection).division).trim(),
  task: readText(record, 'task').trim(),
  isOpen: !record.values.out,
}));

const readAssignments = memoizeByArguments((...lists: RecordList[]): readonly Assignment[] =>
  lists
    .flat()
    .filter(({ values }) => values.unitId && !values.struckOutAt)
    .sort(compareBySequence)
    .map(readAssignment),
);

/** Returns the rows that name a unit, from every command worksheet and period, oldest first. */
export function getAssignments(data: IncidentData): readonly Assignment[] {
  return readAssignments(...ASSIGNMENT_COLLECTIONS.map(name => getLiveRecords(data, name)));
}

/** Returns the latest open one of a unit's `assignments`, or else the latest that ended. */
export function findLatestAssignment(assignments: readonly Assignment[]): Assignment | undefined {
  return assignments.filter(({ isOpen }) => isOpen).at(-1) ?? assignments.at(-1);
}

export function readAssignedName(row: IncidentRecord): string {
  return readText(row, getAssignmentColumns(row.collection).name).trim();
}

/** "Division 2, Primary search". */
export function formatLocation({ division, task }: Pick<Assignment, 'division' | 'task'>): string {
  return [division, task].filter(Boolean).join(', ');
}

/** The inverse of `formatLocation`. */
export function parseLocation(text: string): Pick<Assignment, 'division' | 'task'> {
  const [division = '', ...taskParts] = text.split(',');
  return { division: division.trim(), task: taskParts.join(',').trim() };
}
