import { getStatusItems, type StatusItem } from '../../domain/status/statusItems';
import { selectIncident } from '../incidents/selectors';
import { selectIncidentData } from '../records/selectors';
import type { RootState } from '../store';

/** Empty for a deleted incident. */
export function selectStatusItems(
  state: RootState,
  incidentId: string,
  nowMs: number,
): StatusItem[] {
  const incident = selectIncident(state, incidentId);
  return incident ? getStatusItems(incident, selectIncidentData(state, incidentId), nowMs) : [];
}
