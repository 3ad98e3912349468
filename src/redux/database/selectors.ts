import type { RootState } from '../store';

/** True once a read or write has found corruption that the check at launch did not. */
export function selectIsDatabaseDamaged(state: RootState): boolean {
  return state.database.isDamaged;
}
