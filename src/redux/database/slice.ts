import { createSlice } from '@reduxjs/toolkit';

const databaseSlice = createSlice({
  name: 'database',
  initialState: { isDamaged: false },
  reducers: {
    damageDetected(state) {
      state.isDamaged = true;
    },
  },
});

export const { damageDetected } = databaseSlice.actions;
export const databaseReducer = databaseSlice.reducer;
