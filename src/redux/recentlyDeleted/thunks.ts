import type { DeletedItem, OperationalPeriod } from '../../domain/incident/incident';
import { checkRetention } from '../../domain/incident/retention';
import { createEdit } from '../../domain/records/edit';
import { createIncidentData } from '../../domain/records/incidentData';
import { getIncidentAlerts, reinsertPeriod } from '../../domain/records/incidentHeader';
import { restorePeriodRecords } from '../../domain/records/periodRestoration';
import { getCurrentTimestamp, getEpochMs } from '../../domain/time/timestamp';
import { incidentDeleted, incidentSaved } from '../incidents/reducer';
import { selectIncidentWithStatus } from '../incidents/selectors';
import { flushChanges } from '../records/editThunks';
import { selectSettings } from '../settings/slice';
import { updateSettings } from '../settings/thunks';
import type { AppThunk } from '../store';
import { deletedItemsChanged, selectDeletedItems } from './slice';

export function loadDeletedItems(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    const items = await repository.listDeletedItems();
    items.sort((first, second) => getEpochMs(second.deletedAt) - getEpochMs(first.deletedAt));
    dispatch(deletedItemsChanged(items));
  };
}

function removeItems(isRemoved: (item: DeletedItem) => boolean): AppThunk {
  return (dispatch, getState) => {
    dispatch(deletedItemsChanged(selectDeletedItems(getState()).filter(item => !isRemoved(item))));
  };
}

function restorePeriod(period: OperationalPeriod): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, writeQueue }) => {
    await dispatch(flushChanges());
    if (writeQueue.getSaveStatus() === 'notSaved') {
      throw new Error('Reloading the incident would hide its pending changes');
    }
    const now = getCurrentTimestamp();
    const incident = reinsertPeriod(
      selectIncidentWithStatus(getState(), period.incidentId)!,
      period,
      now,
    );
    const records = await repository.readRecords(incident.periods.map(({ id }) => id));
    const edit = createEdit(createIncidentData(incident.periods, records), now);
    const deletedKeys = restorePeriodRecords(edit, period.id);
    const restoredIncident = { ...incident, alerts: getIncidentAlerts(edit.data) };
    await repository.saveIncident(restoredIncident, [...edit.changedRecords.values()], deletedKeys);
    // This drops the loaded records, which are read again when the incident opens.
    dispatch(incidentDeleted(incident.id));
    dispatch(incidentSaved({ incident: restoredIncident }));
  };
}

/** Restoring a period also restores its incident, if that is deleted. */
export function restoreDeletedItem(itemId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, runExclusively }) =>
    runExclusively(async () => {
      const items = selectDeletedItems(getState());
      const item = items.find(({ id }) => id === itemId);
      const incidentItem = items.find(({ id }) => id === item?.incident.id);
      if (incidentItem) {
        await dispatch(flushChanges());
        await repository.saveIncident(incidentItem.incident);
        dispatch(incidentSaved({ incident: incidentItem.incident }));
        dispatch(removeItems(({ id }) => id === incidentItem.id));
      }
      if (item?.period) {
        await dispatch(restorePeriod(item.period));
        dispatch(removeItems(({ id }) => id === itemId));
      }
    });
}

/** Erases `items` from the device. Purging an incident also purges its deleted periods. */
export function purgeDeletedItems(items: readonly DeletedItem[]): AppThunk<Promise<void>> {
  return (dispatch, _getState, { repository, writeQueue, runExclusively }) =>
    runExclusively(async () => {
      const itemIds = items.map(item => item.id);
      await repository.purgeDeletedItems(itemIds);
      const periods = items.flatMap(({ incident, period }) => period ?? incident.periods);
      writeQueue.discardChanges(periods.map(period => period.id));
      dispatch(
        removeItems(({ id, incident }) => itemIds.includes(id) || itemIds.includes(incident.id)),
      );
    });
}

export function purgeExpiredItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const items = selectDeletedItems(getState());
    if (items.length === 0) {
      return;
    }
    const { retention, expiredItems } = checkRetention(
      items,
      selectSettings(getState()).retention,
      Date.now(),
    );
    dispatch(updateSettings({ retention }));
    if (expiredItems.length > 0) {
      await dispatch(purgeDeletedItems(expiredItems));
    }
  };
}
