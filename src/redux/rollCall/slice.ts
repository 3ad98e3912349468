import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParClock } from '../../domain/rollCall/parClock';
import type { RoundOutcome } from '../../domain/rollCall/roundOutcome';
import type { RollCallUnit } from '../../domain/rollCall/units';
import { contentDeleted } from '../periodContent/slice';

interface ParSummary {
  clock: ParClock;
  outcome: RoundOutcome | null;
  units: RollCallUnit[];
}

/**
 * Keyed by period id. A summary is used only until its period is opened, and a period cannot be
 * edited before that, so a summary never needs to be read again.
 */
type ParSummaries = Record<string, ParSummary>;

const initialState: ParSummaries = {};

const rollCallSlice = createSlice({
  name: 'rollCall',
  initialState,
  reducers: {
    parSummariesLoaded(state, { payload: summaries }: PayloadAction<ParSummaries>) {
      Object.assign(state, summaries);
    },
  },
  extraReducers: builder =>
    builder.addCase(contentDeleted, (state, { payload: periodIds }) => {
      for (const periodId of periodIds) {
        delete state[periodId];
      }
    }),
});

export const { parSummariesLoaded } = rollCallSlice.actions;
export const rollCallReducer = rollCallSlice.reducer;
