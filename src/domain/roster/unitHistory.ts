import type { IncidentData } from '../records/incidentData';
import { readTime, type IncidentRecord } from '../records/record';
import { getEpochMs, type Timestamp } from '../time/timestamp';
import { formatLocation, getAssignments } from './assignments';
import { getStandbys, readStandbyArea, STANDBY_NAMES } from './placements';
import type { Unit } from './units';

/** One recorded time of a unit, and where it is stored. */
export interface UnitEvent {
  description: string;
  at: Timestamp;
  record: IncidentRecord;
  valueKey: string;
}

/** Returns no event when the value is not a time. */
function readEvents(record: IncidentRecord, valueKey: string, description: string): UnitEvent[] {
  const at = readTime(record, valueKey);
  return at ? [{ description, at, record, valueKey }] : [];
}

/** Returns the unit's arrival, moves and release, latest first. */
export function getUnitHistory(data: IncidentData, unit: Unit): UnitEvent[] {
  const assignmentEvents = getAssignments(data)
    .filter(({ unitId }) => unitId === unit.id)
    .flatMap(assignment => {
      const { record, division } = assignment;
      const outText = division ? `Out of ${division}` : 'Out';
      return [
        ...readEvents(record, 'in', formatLocation(assignment) || 'Assigned'),
        ...readEvents(record, 'out', record.values.rehab ? `${outText}, to Rehab` : outText),
      ];
    });
  const standbyEvents = getStandbys(data)
    .filter(({ values }) => values.unitId === unit.id)
    .flatMap(record => readEvents(record, 'at', STANDBY_NAMES[readStandbyArea(record)]));
  return [
    ...readEvents(unit.record, 'arrivedAt', 'Arrived'),
    ...assignmentEvents,
    ...standbyEvents,
    ...readEvents(unit.record, 'releasedAt', 'Released'),
  ]
    .sort((first, second) => getEpochMs(first.at) - getEpochMs(second.at))
    .reverse();
}
