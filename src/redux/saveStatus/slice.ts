import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SaveStatus } from '../../domain/saveStatus';

interface SaveStatusState {
  status: SaveStatus;
  isDatabaseDamaged: boolean;
}

const initialState: SaveStatusState = { status: 'saved', isDatabaseDamaged: false };

const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState,
  reducers: {
    saveStatusChanged(state, action: PayloadAction<SaveStatus>) {
      state.status = action.payload;
    },
    damageDetected(state) {
      state.isDatabaseDamaged = true;
    },
  },
});

export const { saveStatusChanged, damageDetected } = saveStatusSlice.actions;
export const saveStatusReducer = saveStatusSlice.reducer;
