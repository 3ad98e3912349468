import { combineReducers } from '@reduxjs/toolkit';
import { databaseReducer } from './database/slice';
import { incidentsReducer } from './incidents/reducer';
import { recentlyDeletedReducer } from './recentlyDeleted/slice';
import { recordsReducer } from './records/reducer';
import { settingsReducer } from './settings/slice';
import { shareReducer } from './share/slice';

export const rootReducer = combineReducers({
  database: databaseReducer,
  incidents: incidentsReducer,
  recentlyDeleted: recentlyDeletedReducer,
  records: recordsReducer,
  settings: settingsReducer,
  share: shareReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
