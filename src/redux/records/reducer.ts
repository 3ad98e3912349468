import type { UnknownAction } from '@reduxjs/toolkit';
import { putRecords, removeRecords, type IncidentData } from '../../domain/records/incidentData';
import { incidentDeleted, incidentSaved } from '../incidents/reducer';
import { recordsChanged, recordsLoaded, strokesLoaded, type OpenEdit } from './actions';

interface RecordsState {
  /** The records of each opened incident, pending changes included. */
  dataByIncidentId: Readonly<Record<string, IncidentData | undefined>>;
  /** Strokes are large, so they are loaded period by period. Keyed by incident id. */
  periodIdsWithStrokes: Readonly<Record<string, string[] | undefined>>;
  openEdit: OpenEdit | null;
}

const INITIAL_STATE: RecordsState = {
  dataByIncidentId: {},
  periodIdsWithStrokes: {},
  openEdit: null,
};

function setData(state: RecordsState, incidentId: string, data?: IncidentData): RecordsState {
  return { ...state, dataByIncidentId: { ...state.dataByIncidentId, [incidentId]: data } };
}

/** A plain reducer: with createSlice, Immer would visit and freeze every point of every stroke. */
export function recordsReducer(state = INITIAL_STATE, action: UnknownAction): RecordsState {
  const { dataByIncidentId, periodIdsWithStrokes } = state;
  if (recordsChanged.match(action)) {
    const { incidentId, data, openEdit } = action.payload;
    return { ...setData(state, incidentId, data), openEdit };
  }
  // Loaded records are always current, so a second, concurrent load has nothing to add.
  if (recordsLoaded.match(action) && !dataByIncidentId[action.payload.incidentId]) {
    return setData(state, action.payload.incidentId, action.payload.data);
  }
  if (strokesLoaded.match(action)) {
    const { incidentId, periodId, records } = action.payload;
    const data = dataByIncidentId[incidentId];
    const periodIds = periodIdsWithStrokes[incidentId] ?? [];
    return !data || periodIds.includes(periodId)
      ? state
      : {
          ...setData(state, incidentId, putRecords(data, records)),
          periodIdsWithStrokes: { ...periodIdsWithStrokes, [incidentId]: [...periodIds, periodId] },
        };
  }
  if (incidentSaved.match(action)) {
    const { incident, records = [], deletedKeys = [] } = action.payload;
    const data = dataByIncidentId[incident.id];
    const savedData = data && putRecords({ ...data, periods: incident.periods }, records);
    return savedData ? setData(state, incident.id, removeRecords(savedData, deletedKeys)) : state;
  }
  if (incidentDeleted.match(action)) {
    return {
      ...setData(state, action.payload),
      periodIdsWithStrokes: { ...periodIdsWithStrokes, [action.payload]: [] },
    };
  }
  return state;
}
