import { STANDBYS_COLLECTION } from '../records/collections';
import { getLiveRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { readIds, readTime, type IncidentRecord } from '../records/record';
import { getUnitKey } from '../text/names';
import type { Timestamp } from '../time/timestamp';
import { memoizeByArguments } from '../utils/memoize';
import { getUnits, type Unit } from './units';

/** Where a unit waits. It has no assignment there. */
export type StandbyArea = 'staging' | 'rehab';

export type Area = 'division' | 'ric' | StandbyArea | 'released';

export const STANDBY_NAMES: Record<StandbyArea, string> = { staging: 'Staging', rehab: 'Rehab' };

const AREAS_BY_KEY = new Map<string, Area>([
  ['ric', 'ric'],
  ['rit', 'ric'],
  ['staging', 'staging'],
  ['rehab', 'rehab'],
]);

/** Where a unit is now, and since when. */
export interface Placement {
  unit: Unit;
  area: Area;
  /** Null when the move has no time, as when a row is typed without In. */
  since: Timestamp | null;
}

export function getArea(locationName: string): Area {
  return AREAS_BY_KEY.get(getUnitKey(locationName)) ?? 'division';
}

export function isStandbyArea(area: Area): area is StandbyArea {
  return area in STANDBY_NAMES;
}

export function readStandbyArea(standby: IncidentRecord): StandbyArea {
  return readIds(standby, 'area').includes('rehab') ? 'rehab' : 'staging';
}

const listStandbys = memoizeByArguments((records: RecordList): RecordList =>
  records.filter(({ values }) => values.area && !values.struckOutAt),
);

/** Returns the moves to Staging or Rehab that ended no assignment, oldest first. */
export function getStandbys(data: IncidentData): RecordList {
  return listStandbys(getLiveRecords(data, STANDBYS_COLLECTION));
}

/** Returns the sequence of the revision that last closed `row`. A correction of Out is not one. */
function getCloseSequence(row: IncidentRecord): number {
  const revisions = row.revisions.filter(({ values }) => 'out' in values);
  const reopenIndex = revisions.map(({ values }) => values.out).lastIndexOf(null);
  return revisions[reopenIndex + 1]?.sequence ?? row.sequence;
}

function readPlacement(unit: Unit, latestStandby: IncidentRecord | undefined): Placement {
  const { record, assignment } = unit;
  if (unit.isReleased) {
    return { unit, area: 'released', since: readTime(record, 'releasedAt') };
  }
  if (assignment?.isOpen || unit.division !== '') {
    return { unit, area: getArea(unit.division), since: readTime(assignment?.record, 'in') };
  }
  const closeSequence = assignment ? getCloseSequence(assignment.record) : 0;
  if (latestStandby && latestStandby.sequence > closeSequence) {
    return { unit, area: readStandbyArea(latestStandby), since: readTime(latestStandby, 'at') };
  }
  if (assignment) {
    const area = assignment.record.values.rehab ? 'rehab' : 'staging';
    return { unit, area, since: readTime(assignment.record, 'out') };
  }
  return { unit, area: 'staging', since: readTime(record, 'arrivedAt') };
}

const readPlacements = memoizeByArguments(
  (units: readonly Unit[], standbys: RecordList): readonly Placement[] => {
    const latestStandbys = new Map(standbys.map(record => [record.values.unitId, record]));
    return units.map(unit => readPlacement(unit, latestStandbys.get(unit.id)));
  },
);

/** Returns one placement for each unit of the roster, in order of arrival. */
export function getPlacements(data: IncidentData): readonly Placement[] {
  return readPlacements(getUnits(data), getStandbys(data));
}

/** Returns undefined for a unit that has left the roster. */
export function findPlacement(data: IncidentData, unitId: string): Placement | undefined {
  return getPlacements(data).find(({ unit }) => unit.id === unitId);
}
