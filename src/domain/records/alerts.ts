import type { IncidentAlerts, MissingUnit } from '../incident';
import { memoizeByArguments } from '../memoize';
import { getMissingUnits } from '../rollCall/missingMembers';
import type { IncidentData, RecordList } from './incidentData';
import { NO_ALERTS } from './incidentHeader';
import { getOpenMaydays } from './maydays';

const toAlerts = memoizeByArguments(
  (missingUnits: readonly MissingUnit[], ...openMaydays: RecordList): IncidentAlerts =>
    missingUnits.length + openMaydays.length === 0
      ? NO_ALERTS
      : { missingUnits, openMaydayCount: openMaydays.length },
);

/** Returns the open Maydays and missing units. The result keeps its identity across other edits. */
export function getIncidentAlerts(data: IncidentData): IncidentAlerts {
  return toAlerts(getMissingUnits(data), ...getOpenMaydays(data));
}
