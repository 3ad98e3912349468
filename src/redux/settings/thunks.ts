import { getTombstoneIds } from '../../domain/merge/deletedPeriods';
import type { IncidentData } from '../../domain/records/incidentData';
import type { Department } from '../../domain/settings/department';
import type { Settings } from '../../domain/settings/settings';
import { logError } from '../../services/errorLog';
import type { AppThunk } from '../store';
import { selectDepartment, selectSettings, settingsChanged } from './slice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    dispatch(settingsChanged(await repository.getSettings()));
  };
}

export function updateSettings(patch: Partial<Settings>): AppThunk {
  return (dispatch, _getState, { repository }) => {
    dispatch(settingsChanged(patch));
    // A failed write is not retried. The setting then applies until the app closes.
    repository.saveSettings(patch).catch(error => logError('saveSettings', error));
  };
}

/** Updates the store first. Resolves with false if the write fails; the next change retries it. */
export function changeDepartment(
  getChangedDepartment: (department: Department) => Department,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    const department = getChangedDepartment(selectDepartment(getState()));
    dispatch(settingsChanged({ department }));
    try {
      await repository.saveSettings({ department });
      return true;
    } catch (error) {
      logError('changeDepartment', error);
      return false;
    }
  };
}

export function deleteIncidentDrafts(incidentId: string): AppThunk {
  return (dispatch, getState) => {
    const entries = Object.entries(selectSettings(getState()).drafts);
    const otherEntries = entries.filter(([draftKey]) => !draftKey.startsWith(incidentId));
    if (otherEntries.length < entries.length) {
      dispatch(updateSettings({ drafts: Object.fromEntries(otherEntries) }));
    }
  };
}

/** Has no effect while the period exists, so it needs no undoing if the deletion fails. */
export function recordPeriodDeletion(data: IncidentData, periodId: string): AppThunk {
  return (dispatch, getState) => {
    const ids = [...selectSettings(getState()).tombstoneIds, ...getTombstoneIds(data, periodId)];
    dispatch(updateSettings({ tombstoneIds: [...new Set(ids)] }));
  };
}
