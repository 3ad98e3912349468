import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: settings => settings,
    selectDepartment: settings => settings.department,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectDepartment } = settingsSlice.selectors;
export const settingsReducer = settingsSlice.reducer;
