import {
  BACKUP_EXPORTS_DIRECTORY,
  getIncidentExportsDirectory,
  getIncidentSketchesDirectory,
  getPeriodSketchesDirectory,
} from '../../domain/incident/cachePaths';
import type {
  DeletedItem,
  Incident,
  IncidentInput,
  IncidentValues,
  PeriodInput,
} from '../../domain/incident/incident';
import { hasUnseenAlerts } from '../../domain/merge/repairs';
import { createEdit } from '../../domain/records/edit';
import { getLatestPeriodId, type IncidentData } from '../../domain/records/incidentData';
import {
  appendPeriod,
  buildIncident,
  removePeriod,
  reviseIncident,
  revisePeriod,
} from '../../domain/records/incidentHeader';
import { keepLastSequence, removePeriodRecords } from '../../domain/records/periodRemoval';
import { getDueAtMs, getParClock, stopParClock } from '../../domain/rollCall/parClock';
import { getCurrentTimestamp, type Timestamp } from '../../domain/time/timestamp';
import type { FileService } from '../../services/deviceServices';
import { logError } from '../../services/errorLog';
import { deletedItemsChanged, selectDeletedItems } from '../recentlyDeleted/slice';
import { commitDerivedChanges } from '../records/commitThunks';
import { flushChanges, saveEdit } from '../records/editThunks';
import { loadIncidentData } from '../records/loadThunks';
import { deleteIncidentDrafts, recordPeriodDeletion } from '../settings/thunks';
import type { AppThunk } from '../store';
import { incidentDeleted, incidentSaved, incidentsLoaded, type IncidentChanges } from './reducer';
import {
  requireIncident,
  requirePeriod,
  selectIncident,
  selectIncidentWithStatus,
  selectPeriod,
} from './selectors';

/** Runs before `markDeleted`, so that a crash orphans no file. Never rejects. */
async function deleteCachePaths(files: FileService, cachePaths: string[]): Promise<void> {
  await Promise.allSettled(cachePaths.map(cachePath => files.deleteCachePath(cachePath)));
}

/** Waits for the commit. If that fails, it rejects and the store is unchanged. */
function changeIncident(
  incidentId: string,
  getChangedIncident: (incident: Incident, now: Timestamp) => Incident,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, runExclusively }) =>
    runExclusively(async () => {
      await dispatch(flushChanges());
      const incident = getChangedIncident(
        requireIncident(getState(), incidentId),
        getCurrentTimestamp(),
      );
      await repository.saveIncident(incident);
      // An edit during the commit can have raised an alert.
      const { alerts } = requireIncident(getState(), incidentId);
      dispatch(incidentSaved({ incident: { ...incident, alerts } }));
    });
}

export function loadIncidents(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    dispatch(incidentsLoaded(await repository.listIncidents()));
  };
}

/** The form supplies `incidentId`, so that a double tap on Save creates one incident. */
export function createIncident(
  incidentId: string,
  input: IncidentInput & Partial<IncidentValues>,
  firstPeriod: PeriodInput,
): AppThunk<Promise<Incident>> {
  return (dispatch, getState, { repository, runExclusively }) =>
    runExclusively(async () => {
      // OP 1's id is derived, so that repeating a commit whose result was lost adds no period.
      const incident =
        selectIncident(getState(), incidentId) ??
        buildIncident(
          { ...input, id: incidentId },
          { ...firstPeriod, id: `${incidentId}-1` },
          getCurrentTimestamp(),
        );
      await repository.saveIncident(incident);
      dispatch(incidentSaved({ incident }));
      return incident;
    });
}

export function updateIncident(
  incidentId: string,
  patch: Partial<IncidentValues>,
): AppThunk<Promise<void>> {
  return changeIncident(incidentId, (incident, now) => reviseIncident(incident, patch, now));
}

/**
 * Stops the PAR clock too, so that a reopened incident is not overdue at once. An alert that is
 * raised during the commit reverts the closing, because the user was not asked about it.
 */
export function closeIncident(incidentId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const confirmedData = await dispatch(loadIncidentData(incidentId));
    await dispatch(updateIncident(incidentId, { closedAt: getCurrentTimestamp() }));
    const data = await dispatch(loadIncidentData(incidentId));
    if (hasUnseenAlerts({ local: data, remote: confirmedData }, 'local')) {
      await dispatch(updateIncident(incidentId, { closedAt: null }));
    } else if (getDueAtMs(getParClock(data)) !== null) {
      const periodId = getLatestPeriodId(data);
      dispatch(saveEdit(periodId, edit => stopParClock(edit, periodId)));
    }
  };
}

function addDeletedItem(item: DeletedItem): AppThunk {
  return (dispatch, getState) => {
    dispatch(deletedItemsChanged([item, ...selectDeletedItems(getState())]));
  };
}

/** Moves the incident to Recently deleted. */
export function deleteIncident(incidentId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, files, runExclusively }) =>
    runExclusively(async () => {
      await dispatch(flushChanges());
      const incident = selectIncidentWithStatus(getState(), incidentId);
      if (!incident) {
        return;
      }
      await deleteCachePaths(files, [
        BACKUP_EXPORTS_DIRECTORY,
        getIncidentExportsDirectory(incidentId),
        getIncidentSketchesDirectory(incidentId),
      ]);
      dispatch(deleteIncidentDrafts(incidentId));
      const item = { id: incidentId, incident, deletedAt: getCurrentTimestamp() };
      await repository.markDeleted(item);
      // An edit during the commit can have raised an alert, which is stored with its records.
      await dispatch(flushChanges());
      dispatch(addDeletedItem({ ...item, incident: requireIncident(getState(), incidentId) }));
      dispatch(incidentDeleted(incidentId));
    });
}

/** The dialog supplies the new `periodId`, so that a double tap creates one period. */
export function startNextPeriod(
  incidentId: string,
  periodId: string,
  input: PeriodInput,
): AppThunk<Promise<void>> {
  return changeIncident(incidentId, (incident, now) =>
    incident.periods.some(period => period.id === periodId)
      ? incident
      : appendPeriod(incident, { ...input, id: periodId }, now),
  );
}

export function updatePeriod(periodId: string, input: PeriodInput): AppThunk<Promise<void>> {
  return async (dispatch, getState) =>
    dispatch(
      changeIncident(requirePeriod(getState(), periodId).incidentId, (incident, now) =>
        revisePeriod(incident, requirePeriod(getState(), periodId), input, now),
      ),
    );
}

/** Updates the store before the write, so that a period can be viewed while writes fail. */
export function switchPeriod(periodId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, runExclusively }) =>
    runExclusively(async () => {
      await dispatch(flushChanges());
      const { incidentId } = requirePeriod(getState(), periodId);
      const incident = { ...requireIncident(getState(), incidentId), currentPeriodId: periodId };
      dispatch(incidentSaved({ incident }));
      await repository.saveIncident(incident).catch(error => logError('switchPeriod', error));
    });
}

function getRemovalChanges(
  incident: Incident,
  data: IncidentData,
  periodId: string,
): IncidentChanges {
  const edit = createEdit(data, getCurrentTimestamp());
  const remainingIncident = removePeriod(incident, periodId, edit.now);
  removePeriodRecords(edit, periodId);
  keepLastSequence(edit);
  return { incident: remainingIncident, records: [...edit.changedRecords.values()] };
}

/** Moves the period to Recently deleted. */
export function deletePeriod(periodId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, files, runExclusively }) =>
    runExclusively(async () => {
      const incidentId = selectPeriod(getState(), periodId)?.incidentId;
      if (!incidentId) {
        return;
      }
      await dispatch(flushChanges());
      // A cached package holds every period, so all of the incident's exports are deleted.
      await deleteCachePaths(files, [
        BACKUP_EXPORTS_DIRECTORY,
        getIncidentExportsDirectory(incidentId),
        getPeriodSketchesDirectory(incidentId, periodId),
      ]);

      await dispatch(loadIncidentData(incidentId));
      const period = requirePeriod(getState(), periodId);
      const item = { id: periodId, period, deletedAt: getCurrentTimestamp() };
      await dispatch(
        commitDerivedChanges(
          incidentId,
          data => {
            dispatch(recordPeriodDeletion(data, periodId));
            return getRemovalChanges(requireIncident(getState(), incidentId), data, periodId);
          },
          ({ incident, records }) => repository.markDeleted({ ...item, incident }, records),
        ),
      );
      dispatch(addDeletedItem({ ...item, incident: requireIncident(getState(), incidentId) }));
    });
}
