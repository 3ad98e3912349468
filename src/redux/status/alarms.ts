import type { IncidentSummary } from '../../domain/incident/incident';
import type { Deadline } from '../../domain/status/deadlines';
import { getStatusItems, type StatusItem } from '../../domain/status/statusItems';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/duration';
import { getEpochMs } from '../../domain/time/timestamp';
import { selectUnreadablePeriodIds } from '../database/slice';
import { selectIncident, selectIncidentSummaries } from '../incidents/selectors';
import { loadIncidentData } from '../records/loadThunks';
import { selectIncidentData } from '../records/selectors';
import { selectSettings } from '../settings/slice';
import { updateSettings } from '../settings/thunks';
import type { AppThunk, RootState } from '../store';

/** Twice the longest PAR interval. */
const ACTIVE_INCIDENT_MAX_AGE_MS = 2 * MS_PER_DAY;

/** Bounds the work at start-up. */
const MAX_PRELOADED_INCIDENT_COUNT = 5;

const MAX_ACKNOWLEDGED_ALARM_COUNT = 100;

/** A deadline that has passed and that the user has not acknowledged. */
interface Alarm {
  id: string;
  incident: IncidentSummary;
  item: StatusItem;
  overdueMinutes: number;
}

function getAlarmId(incidentId: string, deadline: Deadline): string {
  return `${incidentId}/${deadline.id}`;
}

/** Empty for a deleted incident. */
export function selectStatusItems(
  state: RootState,
  incidentId: string,
  nowMs: number,
): StatusItem[] {
  const incident = selectIncident(state, incidentId);
  const data = selectIncidentData(state, incidentId);
  return incident ? getStatusItems(incident, data, nowMs, selectUnreadablePeriodIds(state)) : [];
}

/** Covers each incident whose records are loaded. */
export function selectAlarms(state: RootState, nowMs: number): Alarm[] {
  const { acknowledgedAlarmIds } = selectSettings(state);
  return Object.keys(state.records.dataByIncidentId)
    .flatMap(incidentId =>
      selectStatusItems(state, incidentId, nowMs).flatMap(item =>
        item.deadline
          ? {
              id: getAlarmId(incidentId, item.deadline),
              incident: selectIncident(state, incidentId)!,
              item,
              overdueMinutes: Math.floor((nowMs - item.deadline.dueAtMs) / MS_PER_MINUTE),
            }
          : [],
      ),
    )
    .filter(({ id, overdueMinutes }) => overdueMinutes >= 0 && !acknowledgedAlarmIds.includes(id));
}

/** Stops the vibration for `item`, which remains an alert. Does nothing before its deadline. */
export function acknowledgeAlarm(incidentId: string, { deadline }: StatusItem): AppThunk {
  return (dispatch, getState) => {
    if (deadline && deadline.dueAtMs <= Date.now()) {
      const ids = new Set(selectSettings(getState()).acknowledgedAlarmIds);
      ids.add(getAlarmId(incidentId, deadline));
      const acknowledgedAlarmIds = [...ids].slice(-MAX_ACKNOWLEDGED_ALARM_COUNT);
      dispatch(updateSettings({ acknowledgedAlarmIds }));
    }
  };
}

/** Loads the open incidents edited most recently, so that their alarms resume after a restart. */
export function loadActiveIncidents(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const incidents = selectIncidentSummaries(getState())
      .filter(({ closedAt }) => !closedAt)
      .filter(({ updatedAt }) => Date.now() - getEpochMs(updatedAt) < ACTIVE_INCIDENT_MAX_AGE_MS)
      .slice(0, MAX_PRELOADED_INCIDENT_COUNT);
    await Promise.all(incidents.map(({ id }) => dispatch(loadIncidentData(id))));
  };
}
