import type { Officer } from '../../domain/checklist';
import {
  addLogEntry,
  getLogEntryKey,
  writeLogText,
  writeOfficer,
} from '../../domain/records/checklistRecords';
import { writeRecord } from '../../domain/records/edit';
import type { ChecklistRole } from '../../domain/template';
import type { Timestamp } from '../../domain/timestamp';
import { saveEdit, saveKeystroke } from '../records/editThunks';
import type { AppThunk } from '../store';
import { selectLogEntry, selectTaskCheck, type RunKey } from './selectors';

interface NoteInput {
  /** The first save with an id inserts the entry; later saves replace its text. */
  entryId: string;
  /** Null for a free-text entry. */
  taskId: string | null;
  text: string;
}

/** On a task that is already checked, this logs a repeat and updates its time. */
export function checkTask(runKey: RunKey, taskId: string): AppThunk {
  return saveEdit(runKey.periodId, edit =>
    addLogEntry(edit, runKey, { taskId, action: 'checked' }),
  );
}

/** The task keeps its note, which shows again once the task is checked. */
export function uncheckTask(runKey: RunKey, taskId: string): AppThunk {
  return saveEdit(runKey.periodId, edit =>
    addLogEntry(edit, runKey, { taskId, action: 'unchecked' }),
  );
}

export function saveNote(runKey: RunKey, { entryId, taskId, text }: NoteInput): AppThunk {
  return (dispatch, getState) => {
    const isInserted = selectLogEntry(getState(), runKey, entryId) !== undefined;
    const currentNote = taskId === null ? null : selectTaskCheck(getState(), runKey, taskId)?.note;
    if (isInserted || text.trim() !== (currentNote ?? '')) {
      dispatch(
        saveKeystroke(runKey.periodId, entryId, edit =>
          isInserted
            ? writeLogText(edit, runKey, entryId, text)
            : addLogEntry(edit, runKey, { id: entryId, taskId, action: 'note', text }),
        ),
      );
    }
  };
}

/** Gives the entry the time that its text started with. It keeps the time it was entered. */
export function backdateLogEntry(
  runKey: RunKey,
  entryId: string,
  values: { at: Timestamp; text: string },
): AppThunk {
  return saveEdit(runKey.periodId, edit =>
    writeRecord(edit, getLogEntryKey(runKey, entryId), values),
  );
}

/** Moves the free-text entry that is being typed to the log of `role`. */
export function moveLogEntry(runKey: RunKey, entryId: string, role: ChecklistRole): AppThunk {
  return (dispatch, getState) => {
    const entry = selectLogEntry(getState(), runKey, entryId);
    if (entry && role !== runKey.role) {
      dispatch(
        saveEdit(runKey.periodId, edit => {
          writeLogText(edit, runKey, entryId, '');
          addLogEntry(edit, { ...runKey, role }, entry);
        }),
      );
    }
  };
}

export function saveOfficer(runKey: RunKey, changes: Partial<Officer>): AppThunk {
  const inputName = `${runKey.role}/${Object.keys(changes).join()}`;
  return saveKeystroke(runKey.periodId, inputName, edit => writeOfficer(edit, runKey, changes));
}
