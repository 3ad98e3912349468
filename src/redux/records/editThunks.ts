import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import { completeEdit } from '../../domain/records/completeEdit';
import { createEdit, type Edit } from '../../domain/records/edit';
import { findRecord } from '../../domain/records/incidentData';
import { getIncidentAlerts } from '../../domain/records/incidentHeader';
import type { RecordKey } from '../../domain/records/record';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
import { getWorksheetTemplate } from '../../templates/catalog';
import { selectPeriod } from '../incidents/selectors';
import type { AppThunk } from '../store';
import { recordsChanged, type OpenEdit } from './actions';
import { selectIncidentData } from './selectors';

interface PublishOptions {
  openEdit?: OpenEdit | null;
  isDebounced?: boolean;
  /** Delays the store's subscribers by at most BATCH_TIMEOUT_MS. */
  isBatched?: boolean;
  /** False leaves the incident's `updatedAt` and `alerts` unchanged. */
  isUserEdit?: boolean;
}

/** Shows the edit at once and queues its write. */
function publishEdit(incidentId: string, edit: Edit, options: PublishOptions = {}): AppThunk {
  const { openEdit = null, isDebounced = false, isBatched = false, isUserEdit = true } = options;
  return (dispatch, getState, { writeQueue }) => {
    const { data, now, changedRecords } = edit;
    const hasChanges = changedRecords.size > 0;
    if (hasChanges) {
      // Queued first, so that a store subscriber that throws cannot prevent the write.
      writeQueue.enqueueChange({ incidentId, records: [...changedRecords.values()], isDebounced });
    }
    if (hasChanges || openEdit !== getState().records.openEdit) {
      const status =
        hasChanges && isUserEdit ? { updatedAt: now, alerts: getIncidentAlerts(data) } : null;
      const action = recordsChanged({ incidentId, data, status, openEdit });
      dispatch({ ...action, meta: { [SHOULD_AUTOBATCH]: isBatched } });
    }
  };
}

/** Ends the edit `editId`, as of its last keystroke. */
export function closeEdit(incidentId: string, editId: string, recordKeys: RecordKey[]): AppThunk {
  return (dispatch, getState) => {
    const data = selectIncidentData(getState(), incidentId);
    if (!data) {
      return;
    }
    const records = recordKeys
      .flatMap(key => (selectPeriod(getState(), key.periodId) && findRecord(data, key)) ?? [])
      .filter(record => record.revisions.at(-1)?.id === editId);
    const typedAt = records.at(-1)?.revisions.at(-1)?.recordedAt ?? getCurrentTimestamp();
    const edit = createEdit(data, typedAt, { id: editId });
    completeEdit(edit, records, getWorksheetTemplate);
    dispatch(publishEdit(incidentId, edit));
  };
}

export function closeOpenEdit(): AppThunk {
  return (dispatch, getState) => {
    const { openEdit } = getState().records;
    if (openEdit) {
      dispatch(closeEdit(openEdit.incidentId, openEdit.id, Object.values(openEdit.recordKeys)));
    }
  };
}

/** Returns null for a deleted period, to which a late edit is ignored. */
function beginEdit(
  periodId: string,
  options?: Parameters<typeof createEdit>[2],
): AppThunk<{ incidentId: string; edit: Edit } | null> {
  return (_dispatch, getState) => {
    const incidentId = selectPeriod(getState(), periodId)?.incidentId;
    const data = incidentId && selectIncidentData(getState(), incidentId);
    if (incidentId && !data) {
      throw new Error(`Incident "${incidentId}" must be loaded before it is edited`);
    }
    return data ? { incidentId, edit: createEdit(data, getCurrentTimestamp(), options) } : null;
  };
}

/** Runs `writeEdit` on the period's incident as one revision, and returns its result. */
export function saveEdit<Result>(
  periodId: string,
  writeEdit: (edit: Edit) => Result,
  { isDebounced = false } = {},
): AppThunk<Result | undefined> {
  return dispatch => {
    dispatch(closeOpenEdit());
    const target = dispatch(beginEdit(periodId));
    if (!target) {
      return undefined;
    }
    const result = writeEdit(target.edit);
    dispatch(publishEdit(target.incidentId, target.edit, { isDebounced }));
    return result;
  };
}

/**
 * Like `saveEdit`, but the keystrokes in one input share a revision until `flushChanges`.
 * `isBatched` applies to each keystroke after the first, so the input must re-render by itself.
 */
export function saveKeystroke(
  periodId: string,
  inputName: string,
  writeEdit: (edit: Edit) => void,
  { isBatched = false } = {},
): AppThunk {
  const inputKey = `${periodId}/${inputName}`;
  return (dispatch, getState) => {
    if (getState().records.openEdit?.inputKey !== inputKey) {
      dispatch(closeOpenEdit());
    }
    const previous = getState().records.openEdit;
    const target = dispatch(beginEdit(periodId, { id: previous?.id, isOpen: true }));
    if (!target) {
      return;
    }
    const { incidentId, edit } = target;
    writeEdit(edit);
    const recordKeys = { ...previous?.recordKeys, ...Object.fromEntries(edit.changedRecords) };
    const openEdit = { id: edit.id, incidentId, inputKey, recordKeys };
    dispatch(
      publishEdit(incidentId, edit, {
        openEdit,
        isDebounced: true,
        isBatched: isBatched && previous !== null,
      }),
    );
  };
}

/** For a record that the app writes. It keeps the open edit open and `updatedAt` unchanged. */
export function saveCacheRecord(periodId: string, writeEdit: (edit: Edit) => void): AppThunk {
  return (dispatch, getState) => {
    const target = dispatch(beginEdit(periodId));
    if (target) {
      writeEdit(target.edit);
      const { openEdit } = getState().records;
      dispatch(publishEdit(target.incidentId, target.edit, { openEdit, isUserEdit: false }));
    }
  };
}

/** Closes the open edit, and writes every pending change. */
export function flushChanges(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { writeQueue }) => {
    dispatch(closeOpenEdit());
    return writeQueue.flushChanges();
  };
}
