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
  selectors: {
    /** True once a read or write has found corruption that the check at launch did not. */
    selectIsDatabaseDamaged: state => state.isDamaged,
    selectUnreadablePeriodIds: state => state.unreadablePeriodIds,
    /** Whether some of the period's records are damaged, and so missing from its loaded incident. */
    selectIsPeriodUnreadable: (state, periodId: string) =>
      state.unreadablePeriodIds.includes(periodId),
  },
});

export const { damageDetected } = databaseSlice.actions;
export const { selectIsDatabaseDamaged, selectIsPeriodUnreadable, selectUnreadablePeriodIds } =
  databaseSlice.selectors;
export const databaseReducer = databaseSlice.reducer;
