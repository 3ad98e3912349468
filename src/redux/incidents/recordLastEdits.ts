import { isUserEdit, type Change } from '../../domain/change';
import { isSameMinute } from '../../domain/lastEdit';
import type { AppThunk } from '../store';
import { selectIncidentSummaries, selectPeriod } from './selectors';
import { incidentEdited } from './slice';

/** Moves the incidents of committed changes to the top of the incident list. */
export function recordLastEdits(changes: Change[]): AppThunk {
  return (dispatch, getState) => {
    for (const { periodId, changedAt } of changes.filter(isUserEdit)) {
      const incidentId = selectPeriod(getState(), periodId)?.incidentId;
      const [firstSummary] = selectIncidentSummaries(getState());
      if (!incidentId || !firstSummary) {
        continue;
      }
      // The list stays mounted and shows minutes, so most autosaves need not sort and render it.
      if (firstSummary.id !== incidentId || !isSameMinute(firstSummary.updatedAt, changedAt)) {
        dispatch(incidentEdited({ incidentId, changedAt }));
      }
    }
  };
}
