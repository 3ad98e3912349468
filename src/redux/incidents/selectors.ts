import type { IncidentSummary, OperationalPeriod } from '../../domain/incident';
import { memoizeByArguments, memoizeByIdentity } from '../../domain/memoize';
import { getEpochMs } from '../../domain/timestamp';
import type { RootState } from '../rootReducer';

type IncidentsState = RootState['incidents'];

const NO_PERIODS: readonly OperationalPeriod[] = [];

const applyStatus = memoizeByArguments(
  (summary: IncidentSummary, status: object): IncidentSummary => ({ ...summary, ...status }),
);

const sortByLastEdit = memoizeByIdentity(({ summaries, statuses }: IncidentsState) =>
  Object.values(summaries)
    .map(summary => applyStatus(summary, statuses[summary.id] ?? summary))
    .map(summary => ({ summary, updatedAtMs: getEpochMs(summary.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(item => item.summary),
);

/** Last edited first. */
export function selectIncidentSummaries(state: RootState): IncidentSummary[] {
  return sortByLastEdit(state.incidents);
}

export function selectLastEditedIncidentId(state: RootState): string | undefined {
  return selectIncidentSummaries(state)[0]?.id;
}

/** Unchanged by edits to records, so its `updatedAt` and `alerts` can be out of date. */
export function selectIncident(state: RootState, incidentId: string): IncidentSummary | undefined {
  return state.incidents.summaries[incidentId];
}

/** Like `selectIncident`, with current `alerts`, and `updatedAt` current to the minute. */
export function selectIncidentWithStatus(
  state: RootState,
  incidentId: string,
): IncidentSummary | undefined {
  const summary = selectIncident(state, incidentId);
  return summary && applyStatus(summary, state.incidents.statuses[incidentId] ?? summary);
}

export function selectPeriodIncident(
  state: RootState,
  periodId: string,
): IncidentSummary | undefined {
  const period = selectPeriod(state, periodId);
  return period && selectIncident(state, period.incidentId);
}

/** Ordered by index. */
export function selectPeriods(state: RootState, incidentId: string): readonly OperationalPeriod[] {
  return selectIncident(state, incidentId)?.periods ?? NO_PERIODS;
}

export function selectLatestPeriod(
  state: RootState,
  incidentId: string,
): OperationalPeriod | undefined {
  return selectIncident(state, incidentId)?.latestPeriod;
}

const indexPeriods = memoizeByIdentity((summaries: IncidentsState['summaries']) => {
  const periods = Object.values(summaries).flatMap(summary => summary.periods);
  return new Map(periods.map(period => [period.id, period]));
});

export function selectPeriod(state: RootState, periodId: string): OperationalPeriod | undefined {
  return indexPeriods(state.incidents.summaries).get(periodId);
}
