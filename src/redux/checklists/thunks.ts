import { toTaskNote } from '../../domain/activityLog/taskNote';
import type { ActivityLogEntry, Officer } from '../../domain/checklist';
import { createId } from '../../domain/id';
import { getCurrentTimestamp } from '../../domain/timestamp';
import { saveEdit } from '../periodContent/thunks';
import type { AppThunk } from '../store';
import { selectLog, selectLogEntry, selectRun, selectTaskCheck, type RunKey } from './selectors';

interface NoteInput {
  /** The first save with an id inserts the entry; later saves replace its text. */
  entryId: string;
  /** Null for a free-text entry. */
  taskId: string | null;
  text: string;
}

function createNextEntry(
  log: readonly ActivityLogEntry[],
  fields: Omit<ActivityLogEntry, 'sequence' | 'at'>,
): ActivityLogEntry {
  return { ...fields, sequence: (log.at(-1)?.sequence ?? 0) + 1, at: getCurrentTimestamp() };
}

function saveCheck(runKey: RunKey, taskId: string, checked: boolean): AppThunk {
  return (dispatch, getState) => {
    const logEntry = createNextEntry(selectLog(getState(), runKey), {
      id: createId(),
      taskId,
      action: checked ? 'checked' : 'unchecked',
      text: '',
    });
    const note = selectTaskCheck(getState(), runKey, taskId)?.note ?? null;
    const check = { taskId, checked, checkedAt: checked ? logEntry.at : null, note };
    dispatch(saveEdit(runKey.periodId, { kind: 'logEntry', role: runKey.role, logEntry, check }));
  };
}

/** On a task that is already checked, this logs a repeat and updates its time. */
export function checkTask(runKey: RunKey, taskId: string): AppThunk {
  return saveCheck(runKey, taskId, true);
}

/** The task keeps its note, which shows again once the task is checked. */
export function uncheckTask(runKey: RunKey, taskId: string): AppThunk {
  return saveCheck(runKey, taskId, false);
}

export function saveNote(runKey: RunKey, { entryId, taskId, text }: NoteInput): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const existingEntry = selectLogEntry(state, runKey, entryId);
    const currentCheck = taskId === null ? undefined : selectTaskCheck(state, runKey, taskId);
    if (!existingEntry && text.trim() === (currentCheck?.note ?? '')) {
      return;
    }

    const logEntry = existingEntry
      ? { ...existingEntry, text }
      : createNextEntry(selectLog(state, runKey), { id: entryId, taskId, action: 'note', text });
    const check = currentCheck && { ...currentCheck, note: toTaskNote(text) };
    dispatch(saveEdit(runKey.periodId, { kind: 'logEntry', role: runKey.role, logEntry, check }));
  };
}

export function saveOfficer(runKey: RunKey, changes: Partial<Officer>): AppThunk {
  return (dispatch, getState) => {
    const { officerName = null, homeAgency = null } = selectRun(getState(), runKey) ?? {};
    const officer = { officerName, homeAgency, ...changes };
    dispatch(saveEdit(runKey.periodId, { kind: 'officer', role: runKey.role, officer }));
  };
}
