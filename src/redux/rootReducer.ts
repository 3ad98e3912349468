import { combineReducers } from '@reduxjs/toolkit';
import { incidentsReducer } from './incidents/slice';
import { periodContentReducer } from './periodContent/slice';
import { rollCallReducer } from './rollCall/slice';
import { saveStatusReducer } from './saveStatus/slice';
import { settingsReducer } from './settings/slice';
import { shareReducer } from './share/slice';

export const rootReducer = combineReducers({
  incidents: incidentsReducer,
  periodContent: periodContentReducer,
  rollCall: rollCallReducer,
  saveStatus: saveStatusReducer,
  settings: settingsReducer,
  share: shareReducer,
});
