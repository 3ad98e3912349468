import type { IncidentData } from '../../domain/records/incidentData';
import { selectPeriod } from '../incidents/selectors';
import type { RootState } from '../rootReducer';

/** Undefined until the incident has been opened. */
export function selectIncidentData(state: RootState, incidentId: string): IncidentData | undefined {
  return state.records.dataByIncidentId[incidentId];
}

/** Returns the records of the whole incident that the period belongs to. */
export function selectDataOfPeriod(state: RootState, periodId: string): IncidentData | undefined {
  const period = selectPeriod(state, periodId);
  return period && selectIncidentData(state, period.incidentId);
}

/** Whether the store has the incident's records and the period's strokes. */
export function selectIsPeriodLoaded(state: RootState, periodId: string): boolean {
  const incidentId = selectPeriod(state, periodId)?.incidentId ?? '';
  return state.records.periodIdsWithStrokes[incidentId]?.includes(periodId) ?? false;
}
