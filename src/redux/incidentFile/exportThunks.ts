import { BACKUP_EXPORTS_DIRECTORY } from '../../domain/incident/cachePaths';
import {
  FILE_EXTENSION,
  isPortableRecord,
  serializeFile,
  serializeIncident,
  type IncidentSnapshot,
} from '../../domain/incidentFile/incidentFile';
import { getAllRecords } from '../../domain/records/incidentData';
import {
  hasOpenRevision,
  type IncidentRecord,
  indexRecordsByKey,
} from '../../domain/records/record';
import { DEFAULT_DEPARTMENT, type Department } from '../../domain/settings/department';
import { formatDate, getCurrentTimestamp } from '../../domain/time/timestamp';
import { runStage, type ExportFile } from '../../export/exportFile';
import { getExportPath, getIncidentPrefix } from '../../export/fileNames';
import { createProgressReporter, type ExportMonitor } from '../../export/progress';
import { INCIDENT_FILE_MIME_TYPE } from '../../services/deviceServices';
import { requireIncident, selectIncidentSummaries, selectPeriods } from '../incidents/selectors';
import { flushChanges } from '../records/editThunks';
import { loadIncidentData, throwIfUnreadable } from '../records/loadThunks';
import { selectIncidentData, selectIsPeriodLoaded } from '../records/selectors';
import { selectDepartment } from '../settings/slice';
import type { ExportThunk } from '../share/thunks';
import type { AppThunk } from '../store';

/** Adds the incident to the store only if a record has an open revision to resolve. */
function readCurrentRecords(incidentId: string): AppThunk<Promise<IncidentRecord[]>> {
  return async (dispatch, getState, { repository }) => {
    if (!selectIncidentData(getState(), incidentId)) {
      const records = await repository.readRecords(
        selectPeriods(getState(), incidentId).map(({ id }) => id),
      );
      if (!records.some(hasOpenRevision)) {
        return records;
      }
    }
    return getAllRecords(await dispatch(loadIncidentData(incidentId)));
  };
}

/** Reads everything that the incident's file holds, including changes that are not saved yet. */
export function readSnapshot(incidentId: string): AppThunk<Promise<IncidentSnapshot>> {
  return async (dispatch, getState, { repository }) => {
    await dispatch(flushChanges());
    const recordLists = [await dispatch(readCurrentRecords(incidentId))];
    const incident = requireIncident(getState(), incidentId);
    const state = getState();
    incident.periods.forEach(({ id }) => throwIfUnreadable(state, id));
    for (const period of incident.periods.filter(({ id }) => !selectIsPeriodLoaded(state, id))) {
      recordLists.push(await repository.readStrokes(period.id));
    }
    // After a merge, the store has some strokes of a period that is not loaded.
    const records = recordLists.flat().filter(isPortableRecord);
    const recordsByKey = indexRecordsByKey(records);
    return { incident, records: [...recordsByKey.values()] };
  };
}

/** `basePath` is a cache path without the extension. */
function createFile(
  basePath: string,
  incidentTexts: string[],
  department: Department | null,
): AppThunk<ExportFile> {
  return (_dispatch, getState) => {
    const sentBy = selectDepartment(getState()).userName.trim() || null;
    return {
      cachePath: `${basePath}.${FILE_EXTENSION}`,
      type: 'text',
      text: serializeFile({ sentAt: getCurrentTimestamp(), sentBy, department }, incidentTexts),
      mimeType: INCIDENT_FILE_MIME_TYPE,
    };
  };
}

export function exportIncidentFile(incidentId: string): ExportThunk {
  return async dispatch => {
    const snapshot = await runStage('read', () => dispatch(readSnapshot(incidentId)));
    const { incident } = snapshot;
    const baseName = getIncidentPrefix({ incident, period: incident.periods[0]! });
    const basePath = getExportPath(incident, baseName);
    return dispatch(createFile(basePath, [serializeIncident(snapshot)], null));
  };
}

/** Every incident, and My department. */
export function exportBackup(monitor: ExportMonitor): ExportThunk {
  return async (dispatch, getState) => {
    const { reportProgress } = createProgressReporter(monitor);
    const incidents = selectIncidentSummaries(getState());
    const incidentTexts = [];
    for (const [index, { id, name }] of incidents.entries()) {
      await reportProgress({ label: name, stepNumber: index + 1, stepCount: incidents.length });
      const snapshot = await runStage('read', () => dispatch(readSnapshot(id)));
      incidentTexts.push(serializeIncident(snapshot));
    }
    const basePath = `${BACKUP_EXPORTS_DIRECTORY}/backup_${formatDate(getCurrentTimestamp())}`;
    return dispatch(createFile(basePath, incidentTexts, selectDepartment(getState())));
  };
}

/** Exports the department without `userName` and `position`. */
export function exportDepartment(): ExportThunk {
  return (dispatch, getState) => {
    const { userName, position } = DEFAULT_DEPARTMENT;
    const department = { ...selectDepartment(getState()), userName, position };
    return dispatch(createFile(`${BACKUP_EXPORTS_DIRECTORY}/my-department`, [], department));
  };
}
