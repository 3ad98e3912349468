import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getWorksheetClock, mergeClocks, type ParClock } from '../../domain/rollCall/parClock';
import { getLatestOutcome, type RoundOutcome } from '../../domain/rollCall/roundOutcome';
import { getRollCallUnits, type RollCallUnit } from '../../domain/rollCall/units';
import type { FieldValues } from '../../domain/worksheet';
import { selectLatestPeriod, selectPeriod, selectPeriods } from '../incidents/selectors';
import { selectFieldValues, selectIsPeriodLoaded } from '../periodContent/selectors';
import type { RootState } from '../store';

const NO_UNITS: RollCallUnit[] = [];

export function selectParValues(state: RootState, periodId: string): FieldValues {
  return selectFieldValues(state, periodId, 'PAR');
}

export function selectRollCallUnits(state: RootState, periodId: string): RollCallUnit[] {
  return selectIsPeriodLoaded(state, periodId)
    ? getRollCallUnits(selectParValues(state, periodId))
    : (state.rollCall[periodId]?.units ?? NO_UNITS);
}

/** A period that has been neither opened nor summarized gives undefined. */
function selectPeriodClocks(state: RootState, incidentId: string): (ParClock | undefined)[] {
  return selectPeriods(state, incidentId).map(({ id }) =>
    selectIsPeriodLoaded(state, id)
      ? getWorksheetClock(selectParValues(state, id))
      : state.rollCall[id]?.clock,
  );
}

/** Memoized on the array's items, so that a keystroke on another form parses no timestamp. */
const mergePeriodClocks = lruMemoize(
  (clocks: (ParClock | undefined)[]) =>
    clocks.every(clock => clock !== undefined) ? mergeClocks(clocks) : undefined,
  { equalityCheck: shallowEqual, resultEqualityCheck: shallowEqual },
);

/** Undefined until every period's PAR is known. The result keeps its identity until it changes. */
export function selectParClock(state: RootState, incidentId: string): ParClock | undefined {
  return mergePeriodClocks(selectPeriodClocks(state, incidentId));
}

/** Undefined in an earlier period, whose interval a later period can override. */
export function selectEditableClock(state: RootState, periodId: string): ParClock | undefined {
  const incidentId = selectPeriod(state, periodId)?.incidentId;
  return incidentId && selectLatestPeriod(state, incidentId)?.id === periodId
    ? selectParClock(state, incidentId)
    : undefined;
}

/** The outcome of the incident's latest round, in whichever period it was called. */
export function selectLatestOutcome(
  state: RootState,
  incidentId: string,
): (RoundOutcome & { periodId: string }) | undefined {
  return selectPeriods(state, incidentId)
    .flatMap(({ id: periodId }) => {
      const outcome = selectIsPeriodLoaded(state, periodId)
        ? getLatestOutcome(selectParValues(state, periodId))
        : state.rollCall[periodId]?.outcome;
      return outcome ? { ...outcome, periodId } : [];
    })
    .at(-1);
}
