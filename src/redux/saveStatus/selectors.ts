import type { SaveStatus } from '../../domain/saveStatus';
import type { RootState } from '../store';

export function selectSaveStatus(state: RootState): SaveStatus {
  return state.saveStatus.status;
}

/** True once a read or write has found corruption that the check at launch did not. */
export function selectIsDatabaseDamaged(state: RootState): boolean {
  return state.saveStatus.isDatabaseDamaged;
}
