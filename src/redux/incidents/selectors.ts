import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { IncidentSummary, OperationalPeriod } from '../../domain/incident';
import { getLaterTimestamp } from '../../domain/lastEdit';
import { memoizeByIdentity } from '../../domain/memoize';
import { getEpochMs } from '../../domain/timestamp';
import type { RootState } from '../store';

interface SortableSummary {
  summary: IncidentSummary;
  updatedAtMs: number;
}

const NO_PERIODS: OperationalPeriod[] = [];

function toSortableSummary(summary: IncidentSummary): SortableSummary {
  return { summary, updatedAtMs: getEpochMs(summary.updatedAt) };
}

function compareByLastEdit(first: SortableSummary, second: SortableSummary): number {
  return second.updatedAtMs - first.updatedAtMs;
}

/** Memoized separately, so that an autosave does not parse every incident's timestamp again. */
const selectSortedSummaries = createSelector(
  [(state: RootState) => state.incidents.summaries],
  summaries => Object.values(summaries).map(toSortableSummary).sort(compareByLastEdit),
);

/** Last edited first. Only this selector's `updatedAt` follows content edits, to the minute. */
export const selectIncidentSummaries = createSelector(
  [selectSortedSummaries, (state: RootState) => state.incidents.lastEditTimes],
  (sortedSummaries, lastEditTimes): IncidentSummary[] =>
    sortedSummaries
      .map(item => {
        const lastEditTime = lastEditTimes[item.summary.id];
        if (!lastEditTime) {
          return item;
        }
        const updatedAt = getLaterTimestamp(item.summary.updatedAt, lastEditTime);
        return toSortableSummary({ ...item.summary, updatedAt });
      })
      .sort(compareByLastEdit)
      .map(item => item.summary),
  // The default adds a WeakMap entry for each new state, which is one per keystroke.
  { argsMemoize: lruMemoize },
);

export function selectLastEditedIncidentId(state: RootState): string | undefined {
  return selectIncidentSummaries(state)[0]?.id;
}

export function selectIncident(state: RootState, incidentId: string): IncidentSummary | undefined {
  return state.incidents.summaries[incidentId];
}

export function selectPeriodIncident(
  state: RootState,
  periodId: string,
): IncidentSummary | undefined {
  const period = selectPeriod(state, periodId);
  return period && selectIncident(state, period.incidentId);
}

/** Ordered by index. Empty until the incident's periods are loaded. */
export function selectPeriods(state: RootState, incidentId: string): OperationalPeriod[] {
  return state.incidents.periods[incidentId] ?? NO_PERIODS;
}

export function selectLatestPeriod(
  state: RootState,
  incidentId: string,
): OperationalPeriod | undefined {
  return selectPeriods(state, incidentId).at(-1);
}

const indexLoadedPeriods = memoizeByIdentity((periods: Record<string, OperationalPeriod[]>) =>
  indexPeriods(Object.values(periods).flat()),
);

const indexCurrentPeriods = memoizeByIdentity((summaries: Record<string, IncidentSummary>) =>
  indexPeriods(Object.values(summaries).map(summary => summary.currentPeriod)),
);

function indexPeriods(periods: OperationalPeriod[]): Map<string, OperationalPeriod> {
  return new Map(periods.map(period => [period.id, period]));
}

/** Finds every incident's current period, and the other periods of opened incidents. */
export function selectPeriod(state: RootState, periodId: string): OperationalPeriod | undefined {
  const { periods, summaries } = state.incidents;
  return indexLoadedPeriods(periods).get(periodId) ?? indexCurrentPeriods(summaries).get(periodId);
}
