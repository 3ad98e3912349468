import { declareMayday, getOpenMaydays } from '../../domain/records/maydays';
import { getCurrentTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { selectIncident } from '../incidents/selectors';
import { saveEdit } from '../records/editThunks';
import { loadIncidentData } from '../records/loadThunks';
import { selectIncidentData } from '../records/selectors';
import type { AppThunk } from '../store';

/** Returns the id of the new Mayday, or undefined for a deleted incident. */
export function addMayday(
  incidentId: string,
  received: Timestamp = getCurrentTimestamp(),
): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const incident = selectIncident(getState(), incidentId);
    return (
      incident &&
      dispatch(
        saveEdit(incident.latestPeriod.id, edit => declareMayday(edit, incident.kind, received)),
      )
    );
  };
}

/**
 * Returns the id of the latest open Mayday, or else of a new one. A new Mayday's `received` is the
 * time of this call, even if the incident's records must be loaded first.
 */
export function findOrAddMayday(incidentId: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const received = getCurrentTimestamp();
    if (!selectIncidentData(getState(), incidentId)) {
      await dispatch(loadIncidentData(incidentId));
    }
    const openMayday = getOpenMaydays(selectIncidentData(getState(), incidentId)!).at(-1);
    return openMayday?.id ?? dispatch(addMayday(incidentId, received));
  };
}
