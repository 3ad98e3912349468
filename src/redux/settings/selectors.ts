import type { Settings } from '../../domain/settings';
import type { RootState } from '../store';

export function selectSettings(state: RootState): Settings {
  return state.settings;
}
