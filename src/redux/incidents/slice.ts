import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IncidentRecord, IncidentSummary, OperationalPeriod } from '../../domain/incident';
import { getLaterTimestamp } from '../../domain/lastEdit';
import type { Timestamp } from '../../domain/timestamp';

/** Every record is keyed by incident id. */
interface IncidentsState {
  summaries: Record<string, IncidentSummary>;
  /** Only for incidents that have been opened. */
  periods: Record<string, OperationalPeriod[]>;
  /** Content edits since launch. Separate from `summaries`, so typing re-renders no header. */
  lastEditTimes: Record<string, Timestamp>;
}

const initialState: IncidentsState = { summaries: {}, periods: {}, lastEditTimes: {} };

const incidentsSlice = createSlice({
  name: 'incidents',
  initialState,
  reducers: {
    incidentsLoaded(state, { payload: summaries }: PayloadAction<IncidentSummary[]>) {
      state.summaries = Object.fromEntries(summaries.map(summary => [summary.id, summary]));
    },
    periodsLoaded(state, { payload: record }: PayloadAction<IncidentRecord>) {
      state.summaries[record.incident.id] ??= record.incident;
      state.periods[record.incident.id] ??= record.periods;
    },
    incidentSaved(state, { payload: record }: PayloadAction<IncidentRecord>) {
      state.summaries[record.incident.id] = record.incident;
      state.periods[record.incident.id] = record.periods;
    },
    incidentEdited(state, action: PayloadAction<{ incidentId: string; changedAt: Timestamp }>) {
      const { incidentId, changedAt } = action.payload;
      const previousTime = state.lastEditTimes[incidentId] ?? changedAt;
      state.lastEditTimes[incidentId] = getLaterTimestamp(previousTime, changedAt);
    },
    incidentDeleted(state, { payload: incidentId }: PayloadAction<string>) {
      delete state.summaries[incidentId];
      delete state.periods[incidentId];
      delete state.lastEditTimes[incidentId];
    },
  },
});

export const { incidentsLoaded, periodsLoaded, incidentSaved, incidentEdited, incidentDeleted } =
  incidentsSlice.actions;
export const incidentsReducer = incidentsSlice.reducer;
