import { createSlice } from '@reduxjs/toolkit';
import { recordsLoaded } from '../records/actions';

const databaseSlice = createSlice({
  name: 'database',
  initialState: { isDamaged: false, unreadablePeriodIds: [] as string[] },
  reducers: {
    damageDetected(state) {
      state.isDamaged = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsLoaded, (state, { payload }) => {
      state.unreadablePeriodIds.push(...payload.unreadablePeriodIds);
    }),
});

export const { damageDetected } = databaseSlice.actions;
export const databaseReducer = databaseSlice.reducer;
