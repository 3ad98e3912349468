import type { Department } from '../../domain/department';
import type { Settings } from '../../domain/settings';
import type { RootState } from '../store';

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectDepartment(state: RootState): Department {
  return state.settings.department;
}
