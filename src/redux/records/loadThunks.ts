import { getEnteredText } from '../../domain/records/enteredText';
import {
  createIncidentData,
  getAllRecords,
  putRecords,
  type IncidentData,
} from '../../domain/records/incidentData';
import {
  type EnteredText,
  getPeriodContent,
  type PeriodContent,
} from '../../domain/records/periodContent';
import { hasOpenRevision, type IncidentRecord } from '../../domain/records/record';
import { groupItems } from '../../domain/utils/arrays';
import { DamagedDatabaseError } from '../../storage/errors';
import type { Repository } from '../../storage/repository';
import { selectIsPeriodUnreadable } from '../database/slice';
import {
  requireIncident,
  requirePeriod,
  selectPeriod,
  selectPeriods,
} from '../incidents/selectors';
import type { AppThunk, RootState } from '../store';
import { recordsLoaded, strokesLoaded } from './actions';
import { closeEdit, flushChanges } from './editThunks';
import { selectIncidentData, selectIsPeriodLoaded } from './selectors';

/** Resolves with null after a DamagedDatabaseError, which is permanent. Any other error rejects. */
export async function readUnlessDamaged<Result>(read: Promise<Result>): Promise<Result | null> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof DamagedDatabaseError) {
      return null;
    }
    throw error;
  }
}

export function throwIfUnreadable(state: RootState, periodId: string): void {
  if (selectIsPeriodUnreadable(state, periodId)) {
    throw new DamagedDatabaseError(`The records of periodId "${periodId}" cannot be read`);
  }
}

/** Reads period by period, so that damage to one leaves the others readable. */
async function readIntactRecords(
  repository: Repository,
  periodIds: string[],
): Promise<{ records: IncidentRecord[]; unreadablePeriodIds: string[] }> {
  const lists = await Promise.all(
    periodIds.map(id => readUnlessDamaged(repository.readRecords([id]))),
  );
  return {
    records: lists.flatMap(list => list ?? []),
    unreadablePeriodIds: periodIds.filter((_id, index) => !lists[index]),
  };
}

function selectPeriodIds(state: RootState, incidentId: string): string[] {
  return selectPeriods(state, incidentId).map(period => period.id);
}

/**
 * Loads every record of the incident except strokes, and closes any edit that a killed process left
 * open.
 */
export function loadIncidentData(incidentId: string): AppThunk<Promise<IncidentData>> {
  return async (dispatch, getState, { repository }) => {
    while (!selectIncidentData(getState(), incidentId)) {
      const { periods } = requireIncident(getState(), incidentId);
      const periodIds = periods.map(period => period.id);
      const { records, unreadablePeriodIds } = await readIntactRecords(repository, periodIds);
      // An import can add a period during the read, which is then repeated.
      const incident = requireIncident(getState(), incidentId);
      if (incident.periods !== periods || selectIncidentData(getState(), incidentId)) {
        continue;
      }
      const data = createIncidentData(periods, records);
      dispatch(recordsLoaded({ incidentId, data, unreadablePeriodIds }));
      const openRecords = getAllRecords(data).filter(hasOpenRevision);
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
      throwIfUnreadable(getState(), periodId);
      const records = await repository.readStrokes(periodId);
      dispatch(strokesLoaded({ incidentId, periodId, records }));
    }
  };
}

/** Reads a period's forms, pending changes included, without adding its strokes to the store. */
export function readPeriodContent(periodId: string): AppThunk<Promise<PeriodContent>> {
  return async (dispatch, getState, { repository }) => {
    await dispatch(flushChanges());
    const period = requirePeriod(getState(), periodId);
    const hasStrokes = selectIsPeriodLoaded(getState(), periodId);
    const data = await dispatch(loadIncidentData(period.incidentId));
    throwIfUnreadable(getState(), periodId);
    return getPeriodContent(
      hasStrokes ? data : putRecords(data, await repository.readStrokes(periodId)),
      periodId,
    );
  };
}

/** Reads the values and logs of every period of `incidentIds`, without adding them to the store. */
export function readEnteredText(incidentIds: string[]): AppThunk<Promise<EnteredText[]>> {
  return async (dispatch, getState, { repository }) => {
    await dispatch(flushChanges());
    const unloadedPeriodIds = incidentIds
      .filter(id => !selectIncidentData(getState(), id))
      .flatMap(id => selectPeriodIds(getState(), id));
    const records =
      unloadedPeriodIds.length > 0 ? await repository.readValues(unloadedPeriodIds) : [];
    const recordsByPeriodId = groupItems(records, record => record.periodId);
    return incidentIds.flatMap(incidentId => {
      const periods = selectPeriods(getState(), incidentId);
      const data =
        selectIncidentData(getState(), incidentId) ??
        createIncidentData(
          periods,
          periods.flatMap(({ id }) => recordsByPeriodId.get(id) ?? []),
        );
      return periods.map(period => getEnteredText(data, period));
    });
  };
}
