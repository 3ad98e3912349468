import { formatBoardTime } from '../../domain/board/benchmarks';
import { getBoardSections } from '../../domain/board/boardSections';
import type { FormCode } from '../../domain/formModel/template';
import { parseCollection } from '../../domain/records/collections';
import type { IncidentData } from '../../domain/records/incidentData';
import { readText } from '../../domain/records/record';
import {
  getAssignmentColumns,
  getAssignments,
  readAssignedCrewCount,
  type Assignment,
} from '../../domain/roster/assignments';
import type { Placement } from '../../domain/roster/placements';
import type { Unit } from '../../domain/roster/units';

export interface BriefingUnit {
  location: string;
  name: string;
  crewCount: number | null;
  task: string;
  leader: string;
  sinceText: string;
}

/** Reads the unit's values from the assignment row instead of the roster. */
function readAssignedUnit({
  record,
}: Assignment): Pick<BriefingUnit, 'name' | 'crewCount' | 'leader'> {
  const columns = getAssignmentColumns(record.collection);
  return {
    name: readText(record, columns.name),
    crewCount: readAssignedCrewCount(record),
    leader: columns.leader ? readText(record, columns.leader) : '',
  };
}

/** Returns the units on scene in the order of the Board, without the values of `excludedCodes`. */
export function getBriefingUnits(
  data: IncidentData,
  excludedCodes: readonly FormCode[],
): BriefingUnit[] {
  const excludedAssignments = getAssignments(data).filter(({ record }) =>
    excludedCodes.includes(parseCollection(record.collection).formCode),
  );

  /** The roster copies from assignments, so it holds their values until the PAR form lists it. */
  function isRosterEntryIncluded({ id, record }: Unit): boolean {
    const hasExcludedSource =
      record.position === null && excludedAssignments.some(({ unitId }) => unitId === id);
    return !excludedCodes.includes('PAR') && !hasExcludedSource;
  }

  function describeUnit({ unit, since }: Placement, location: string): BriefingUnit[] {
    const { name, crewCount, task, leader, assignment } = unit;
    const isAssignmentExcluded = assignment && excludedAssignments.includes(assignment);
    const placement = isAssignmentExcluded
      ? { location: 'Left out', task: '', sinceText: '' }
      : { location, task, sinceText: since ? formatBoardTime(data, since) : '' };
    if (isRosterEntryIncluded(unit)) {
      return [{ ...placement, name, crewCount, leader }];
    }
    return assignment?.isOpen && !isAssignmentExcluded
      ? [{ ...placement, ...readAssignedUnit(assignment) }]
      : [];
  }

  return getBoardSections(data)
    .filter(section => section.area !== 'released')
    .flatMap(({ name, placements }) =>
      placements.flatMap(placement => describeUnit(placement, name || 'No division')),
    );
}
