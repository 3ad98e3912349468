import { getOpenRoundNumber, PAR_SETUP_IDS } from '../../domain/rollCall/parFields';
import { getWorksheetClock } from '../../domain/rollCall/parClock';
import { getLatestOutcome } from '../../domain/rollCall/roundOutcome';
import { getStartRoundPatch } from '../../domain/rollCall/roundPatches';
import { toUnitDraft } from '../../domain/rollCall/unitDraft';
import { getAddUnitPatch } from '../../domain/rollCall/unitPatches';
import { getRollCallUnits } from '../../domain/rollCall/units';
import type { FieldValues } from '../../domain/worksheet';
import { selectPeriod, selectPeriods } from '../incidents/selectors';
import { flushChanges, readWorksheetHistory } from '../periodContent/thunks';
import type { AppThunk } from '../store';
import { setFieldValues } from '../worksheets/thunks';
import { selectParClock, selectParValues } from './selectors';
import { parSummariesLoaded } from './slice';
import { selectUnitSuggestions } from './suggestionSelectors';

export function loadParSummaries(incidentId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const history = await dispatch(readWorksheetHistory(incidentId, 'PAR'));
    const entries = selectPeriods(getState(), incidentId).map(({ id }) => {
      const values = history.find(item => item.period.id === id)?.values ?? {};
      return [
        id,
        {
          clock: getWorksheetClock(values),
          outcome: getLatestOutcome(values),
          units: getRollCallUnits(values),
        },
      ] as const;
    });
    dispatch(parSummariesLoaded(Object.fromEntries(entries)));
  };
}

/** Patches the PAR worksheet from its current values, and writes without the typing debounce. */
export function updatePar(
  periodId: string,
  getPatch: (values: FieldValues) => FieldValues,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(setFieldValues(periodId, 'PAR', getPatch(selectParValues(getState(), periodId))));
    dispatch(flushChanges());
  };
}

/** Does nothing while a round is in progress, so that a double tap starts one round. */
export function startRound(periodId: string, trigger: string): AppThunk {
  return (dispatch, getState) => {
    const period = selectPeriod(getState(), periodId);
    if (!period || getOpenRoundNumber(selectParValues(getState(), periodId)) !== null) {
      return;
    }
    // An inherited interval is stored here too, so it prints and survives a deleted period.
    const intervalId = PAR_SETUP_IDS.intervalMinutes;
    const intervalText = String(
      selectParClock(getState(), period.incidentId)?.intervalMinutes ?? '',
    );
    dispatch(
      updatePar(periodId, values => ({
        [intervalId]: values[intervalId] ?? intervalText,
        ...getStartRoundPatch(values, trigger),
      })),
    );
  };
}

/** Skips a key that is no longer suggested, so that a double tap lists a unit once. */
export function addSuggestedUnits(periodId: string, unitKeys: string[]): AppThunk {
  return (dispatch, getState) => {
    const suggestions = selectUnitSuggestions(getState(), periodId);
    for (const suggestion of suggestions.filter(({ key }) => unitKeys.includes(key))) {
      dispatch(updatePar(periodId, values => getAddUnitPatch(values, toUnitDraft(suggestion))));
    }
  };
}
