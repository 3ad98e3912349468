import { groupItems } from '../../domain/groupItems';
import type { PeriodContent, PeriodRecord } from '../../domain/periodContent';
import {
  createIncidentData,
  getAllRecords,
  putRecords,
  type IncidentData,
} from '../../domain/records/incidentData';
import { getPeriodContent } from '../../domain/records/worksheetView';
import { selectIncident, selectPeriod, selectPeriods } from '../incidents/selectors';
import type { AppThunk } from '../store';
import { recordsLoaded, strokesLoaded } from './actions';
import { closeEdit, flushChanges } from './editThunks';
import { selectIncidentData, selectIsPeriodLoaded } from './selectors';

/** Loads every record of the incident except strokes, and resolves text that a kill left raw. */
export function loadIncidentData(incidentId: string): AppThunk<Promise<IncidentData>> {
  return async (dispatch, getState, { repository }) => {
    const records = selectIncidentData(getState(), incidentId)
      ? []
      : await repository.readRecords(incidentId);
    const incident = selectIncident(getState(), incidentId);
    if (!incident) {
      throw new Error(`Unknown incidentId "${incidentId}"`);
    }
    if (!selectIncidentData(getState(), incidentId)) {
      const data = createIncidentData(incident.periods, records);
      dispatch(recordsLoaded({ incidentId, data }));
      const openRecords = getAllRecords(data).filter(record => record.revisions.at(-1)?.isOpen);
      for (const [editId, keys] of groupItems(openRecords, record => record.revisions.at(-1)!.id)) {
        dispatch(closeEdit(incidentId, editId, keys));
      }
    }
    return selectIncidentData(getState(), incidentId)!;
  };
}

/** Loads what the period's screens show. Loads nothing for a deleted period. */
export function openPeriod(periodId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const incidentId = selectPeriod(getState(), periodId)?.incidentId;
    if (incidentId && !selectIsPeriodLoaded(getState(), periodId)) {
      await dispatch(loadIncidentData(incidentId));
      const records = await repository.readStrokes(periodId);
      dispatch(strokesLoaded({ incidentId, periodId, records }));
    }
  };
}

/** Reads a period's forms, pending changes included, without adding its strokes to the store. */
export function readPeriodContent(periodId: string): AppThunk<Promise<PeriodContent>> {
  return async (dispatch, getState, { repository }) => {
    await dispatch(flushChanges());
    const period = selectPeriod(getState(), periodId);
    if (!period) {
      throw new Error(`Unknown periodId "${periodId}"`);
    }
    const hasStrokes = selectIsPeriodLoaded(getState(), periodId);
    const data = await dispatch(loadIncidentData(period.incidentId));
    return getPeriodContent(
      hasStrokes ? data : putRecords(data, await repository.readStrokes(periodId)),
      periodId,
    );
  };
}

/** Reads the values and logs of every period of `incidentIds`, without adding them to the store. */
export function readEnteredText(incidentIds: string[]): AppThunk<Promise<PeriodRecord[]>> {
  return async (dispatch, getState, { repository }) => {
    await dispatch(flushChanges());
    const unloadedIds = incidentIds.filter(id => !selectIncidentData(getState(), id));
    const records = unloadedIds.length > 0 ? await repository.readValues(unloadedIds) : [];
    const recordsByPeriodId = groupItems(records, record => record.periodId);
    return incidentIds.flatMap(incidentId => {
      const periods = selectPeriods(getState(), incidentId);
      const data =
        selectIncidentData(getState(), incidentId) ??
        createIncidentData(
          periods,
          periods.flatMap(({ id }) => recordsByPeriodId.get(id) ?? []),
        );
      return periods.map(period => ({ period, content: getPeriodContent(data, period.id) }));
    });
  };
}
