import type { DeletedItem, Incident, OperationalPeriod } from '../../domain/incident/incident';
import { checkRetention } from '../../domain/incident/retention';
import { createEdit } from '../../domain/records/edit';
import type { IncidentData } from '../../domain/records/incidentData';
import { getIncidentAlerts, reinsertPeriod } from '../../domain/records/incidentHeader';
import { restorePeriodRecords } from '../../domain/records/periodRestoration';
import { getCurrentTimestamp, getEpochMs } from '../../domain/time/timestamp';
import { incidentSaved, type IncidentChanges } from '../incidents/reducer';
import { requireIncident } from '../incidents/selectors';
import { commitDerivedChanges } from '../records/commitThunks';
import { flushChanges } from '../records/editThunks';
import { loadIncidentData } from '../records/loadThunks';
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

/** `data` holds the records of `period`, which it does not list. */
function getRestorationChanges(
  incident: Incident,
  data: IncidentData,
  period: OperationalPeriod,
): IncidentChanges {
  const now = getCurrentTimestamp();
  const restoredIncident = reinsertPeriod(incident, period, now);
  const edit = createEdit({ ...data, periods: restoredIncident.periods }, now);
  const deletedKeys = restorePeriodRecords(edit, period.id);
  return {
    incident: { ...restoredIncident, alerts: getIncidentAlerts(edit.data) },
    records: [...edit.changedRecords.values()],
    deletedKeys,
  };
}

function restorePeriod(period: OperationalPeriod): AppThunk<Promise<void>> {
  const { incidentId } = period;
  return async (dispatch, getState, { repository, writeQueue }) => {
    await dispatch(flushChanges());
    if (writeQueue.getSaveStatus() === 'notSaved') {
      throw new Error(`The stored records of periodId "${period.id}" can lack pending changes`);
    }
    await dispatch(loadIncidentData(incidentId));
    const periodRecords = await repository.readRecords([period.id]);
    // No view reads them until the incident lists their period.
    dispatch(
      incidentSaved({ incident: requireIncident(getState(), incidentId), records: periodRecords }),
    );
    await dispatch(
      commitDerivedChanges(
        incidentId,
        data => getRestorationChanges(requireIncident(getState(), incidentId), data, period),
        ({ incident, records, deletedKeys }) =>
          repository.saveIncident(incident, records, deletedKeys),
      ),
    );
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
