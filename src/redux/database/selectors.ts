import type { RootState } from '../store';

/** True once a read or write has found corruption that the check at launch did not. */
export function selectIsDatabaseDamaged(state: RootState): boolean {
  return state.database.isDamaged;
}

/** Whether the period's records are missing from its loaded incident, because they are damaged. */
export function selectIsPeriodUnreadable(state: RootState, periodId: string): boolean {
  return state.database.unreadablePeriodIds.includes(periodId);
}
