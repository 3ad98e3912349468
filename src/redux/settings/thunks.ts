import type { Settings } from '../../domain/settings';
import type { AppThunk } from '../store';
import { settingsChanged } from './slice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    dispatch(settingsChanged(await repository.getSettings()));
  };
}

export function updateSettings(patch: Partial<Settings>): AppThunk {
  return (dispatch, _getState, { repository }) => {
    dispatch(settingsChanged(patch));
    // A setting is not the user's work: after a failed write it lasts until the app closes.
    repository.saveSettings(patch).catch(() => {});
  };
}
