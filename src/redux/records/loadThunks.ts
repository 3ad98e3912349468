import type { Incident } from '../../domain/incident/incident';
import { getEnteredText } from '../../domain/records/enteredText';
import {
  createIncidentData,
  getAllRecords,
  putRecords,
  type IncidentData,
} from '../../domain/records/incidentData';
import { getReplacementRecords } from '../../domain/records/lostRecords';
import {
  type EnteredText,
  getPeriodContent,
  type PeriodContent,
} from '../../domain/records/periodContent';
import { hasOpenRevision } from '../../domain/records/record';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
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

function throwIfUnreadable(state: RootState, periodId: string): void {
  if (selectIsPeriodUnreadable(state, periodId)) {
    throw new DamagedDatabaseError(`The records of periodId "${periodId}" cannot be read`);
  }
}

/** Reads period by period. A damaged one yields its readable records, and keeps its alerts. */
async function readIncidentData(
  repository: Repository,
  incident: Incident,
): Promise<{ data: IncidentData; unreadablePeriodIds: string[] }> {
  const periodIds = incident.periods.map(period => period.id);
  const lists = await Promise.all(
    periodIds.map(id => readUnlessDamaged(repository.readRecords([id]))),
  );
  const data = createIncidentData(
    incident.periods,
    lists.flatMap(list => list ?? []),
  );
  const unreadablePeriodIds = periodIds.filter((_id, index) => !lists[index]);
  if (unreadablePeriodIds.length === 0) {
    return { data, unreadablePeriodIds };
  }

  const survivingLists = await Promise.all(
    unreadablePeriodIds.map(id => repository.readSurvivingRecords(id)),
  );
  const survivingData = putRecords(data, survivingLists.flat());
  const replacements = getReplacementRecords(survivingData, incident, getCurrentTimestamp());
  return { data: putRecords(survivingData, replacements), unreadablePeriodIds };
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
      const incident = requireIncident(getState(), incidentId);
      const { data, unreadablePeriodIds } = await readIncidentData(repository, incident);
      // An import can add a period during the read, which is then repeated.
      const isOutdated = selectPeriods(getState(), incidentId) !== incident.periods;
      if (isOutdated || selectIncidentData(getState(), incidentId)) {
        continue;
      }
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
