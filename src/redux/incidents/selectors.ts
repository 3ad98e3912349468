import type { IncidentSummary, OperationalPeriod } from '../../domain/incident/incident';
import { MS_PER_DAY } from '../../domain/time/duration';
import { getEpochMs } from '../../domain/time/timestamp';
import { memoizeByArguments, memoizeByIdentity } from '../../domain/utils/memoize';
import type { RootState } from '../rootReducer';

type IncidentsState = RootState['incidents'];

const NO_PERIODS: readonly OperationalPeriod[] = [];

const applyStatus = memoizeByArguments(
  (summary: IncidentSummary, status: object): IncidentSummary => ({ ...summary, ...status }),
);

/** Tolerates a corrected clock or time zone. */
const MAX_CLOCK_ERROR_MS = MS_PER_DAY;

/** An `updatedAt` far in the future came from a wrong clock, and sorts last until the next edit. */
function getSortKey({ updatedAt }: IncidentSummary): number {
  const updatedAtMs = getEpochMs(updatedAt);
  const isImplausible = updatedAtMs > Date.now() + MAX_CLOCK_ERROR_MS;
  return isImplausible ? Number.MIN_SAFE_INTEGER + updatedAtMs : updatedAtMs;
}

const sortByLastEdit = memoizeByIdentity(({ summaries, statuses }: IncidentsState) =>
  Object.values(summaries)
    .map(summary => applyStatus(summary, statuses[summary.id] ?? summary))
    .map(summary => ({ summary, sortKey: getSortKey(summary) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(item => item.summary),
);

/** Last edited first. */
export function selectIncidentSummaries(state: RootState): IncidentSummary[] {
  return sortByLastEdit(state.incidents);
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

/** Like `selectIncidentWithStatus`, but throws for an unknown `incidentId`. */
export function requireIncident(state: RootState, incidentId: string): IncidentSummary {
  const incident = selectIncidentWithStatus(state, incidentId);
  if (!incident) {
    throw new Error(`Unknown incidentId "${incidentId}"`);
  }
  return incident;
}

/** Like `selectPeriod`, but throws for an unknown `periodId`. */
export function requirePeriod(state: RootState, periodId: string): OperationalPeriod {
  const period = selectPeriod(state, periodId);
  if (!period) {
    throw new Error(`Unknown periodId "${periodId}"`);
  }
  return period;
}
