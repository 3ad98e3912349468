import { combineReducers } from '@reduxjs/toolkit';
import { databaseReducer } from './database/slice';
import { incidentsReducer } from './incidents/slice';
import { periodContentReducer } from './periodContent/slice';
import { rollCallReducer } from './rollCall/slice';
import { settingsReducer } from './settings/slice';
import { shareReducer } from './share/slice';

export const rootReducer = combineReducers({
  database: databaseReducer,
  incidents: incidentsReducer,
  periodContent: periodContentReducer,
  rollCall: rollCallReducer,
  settings: settingsReducer,
  share: shareReducer,
});
