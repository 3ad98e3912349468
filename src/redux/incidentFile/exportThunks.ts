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
import { selectIsPeriodUnreadable } from '../database/slice';
import { requireIncident, selectIncidentSummaries, selectPeriods } from '../incidents/selectors';
import { flushChanges } from '../records/editThunks';
import { loadIncidentData, readUnlessDamaged } from '../records/loadThunks';
import { selectIncidentData, selectIsPeriodLoaded } from '../records/selectors';
import { selectDepartment } from '../settings/slice';
import type { ExportThunk } from '../share/thunks';
import type { AppThunk } from '../store';

interface Omissions {
  /** User-facing names of what is damaged, and so left out: "entries of OP 1". */
  unreadableParts: string[];
}

/** Adds the incident to the store only if it has an open revision to resolve, or is damaged. */
function readCurrentRecords(incidentId: string): AppThunk<Promise<IncidentRecord[]>> {
  return async (dispatch, getState, { repository }) => {
    if (!selectIncidentData(getState(), incidentId)) {
      const periodIds = selectPeriods(getState(), incidentId).map(({ id }) => id);
      const records = await readUnlessDamaged(repository.readRecords(periodIds));
      if (records && !records.some(hasOpenRevision)) {
        return records;
      }
    }
    return getAllRecords(await dispatch(loadIncidentData(incidentId)));
  };
}

/** Reads everything that the incident's file holds, including changes that are not saved yet. */
export function readSnapshot(incidentId: string): AppThunk<Promise<IncidentSnapshot & Omissions>> {
  return async (dispatch, getState, { repository }) => {
    await dispatch(flushChanges());
    const recordLists = [await dispatch(readCurrentRecords(incidentId))];
    const incident = requireIncident(getState(), incidentId);
    const state = getState();
    const unreadableParts = [];
    for (const { id, index } of incident.periods) {
      if (selectIsPeriodUnreadable(state, id)) {
        // Its readable strokes were loaded with its other records.
        unreadableParts.push(`entries of OP ${index}`);
      } else if (!selectIsPeriodLoaded(state, id)) {
        const strokes = await readUnlessDamaged(repository.readStrokes(id));
        if (strokes) {
          recordLists.push(strokes);
        } else {
          unreadableParts.push(`sketch strokes of OP ${index}`);
          // These come first, so that a change that is not saved replaces its stored record.
          recordLists.unshift(await repository.readSurvivingRecords(id));
        }
      }
    }
    // After a merge, the store has some strokes of a period that is not loaded.
    const records = recordLists.flat().filter(isPortableRecord);
    const recordsByKey = indexRecordsByKey(records);
    return { incident, records: [...recordsByKey.values()], unreadableParts };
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

/** The suffix also keeps a partial file from replacing a complete one of the same name. */
function addPartialSuffix(basePath: string, { unreadableParts }: Omissions): string {
  return unreadableParts.length > 0 ? `${basePath}_partial` : basePath;
}

export function exportIncidentFile(incidentId: string): ExportThunk {
  return async dispatch => {
    const snapshot = await runStage('read', () => dispatch(readSnapshot(incidentId)));
    const { incident } = snapshot;
    const baseName = getIncidentPrefix({ incident, period: incident.periods[0]! });
    const basePath = addPartialSuffix(getExportPath(incident, baseName), snapshot);
    return dispatch(createFile(basePath, [serializeIncident(snapshot)], null));
  };
}

/** Every incident, and My department. */
export function exportBackup(monitor: ExportMonitor): AppThunk<Promise<ExportFile & Omissions>> {
  return async (dispatch, getState) => {
    const { reportProgress } = createProgressReporter(monitor);
    const incidents = selectIncidentSummaries(getState());
    const incidentTexts = [];
    const unreadableParts = [];
    for (const [index, { id, name }] of incidents.entries()) {
      await reportProgress({ label: name, stepNumber: index + 1, stepCount: incidents.length });
      const snapshot = await runStage('read', () => dispatch(readSnapshot(id)));
      incidentTexts.push(serializeIncident(snapshot));
      unreadableParts.push(...snapshot.unreadableParts.map(part => `${part} in ${name}`));
    }
    const baseName = `backup_${formatDate(getCurrentTimestamp())}`;
    const basePath = addPartialSuffix(`${BACKUP_EXPORTS_DIRECTORY}/${baseName}`, {
      unreadableParts,
    });
    const file = dispatch(createFile(basePath, incidentTexts, selectDepartment(getState())));
    return { ...file, unreadableParts };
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
