import type { LogAction, Officer } from '../../domain/formModel/checklist';
import type { ChecklistRole } from '../../domain/formModel/template';
import {
  addLogEntry,
  addRelief,
  getLogEntryKey,
  type RunKey,
  writeOfficer,
} from '../../domain/records/checklistRecords';
import { strikeOutTime } from '../../domain/records/corrections';
import { writeRecord } from '../../domain/records/edit';
import type { Timestamp } from '../../domain/time/timestamp';
import { saveEdit, saveKeystroke } from '../records/editThunks';
import type { AppThunk } from '../store';
import { selectLogEntry, selectTaskCheck } from './selectors';

interface NoteInput {
  /** The first save with an id inserts the entry; later saves replace its text. */
  entryId: string;
  /** Null for a free-text entry. */
  taskId: string | null;
  text: string;
}

function logTaskAction(runKey: RunKey, taskId: string, action: LogAction): AppThunk {
  return saveEdit(runKey.periodId, edit => addLogEntry(edit, runKey, { taskId, action }));
}

/** On a checked task, this logs another occurrence, with its own time and note. */
export function checkTask(runKey: RunKey, taskId: string): AppThunk {
  return logTaskAction(runKey, taskId, 'checked');
}

/** Also withdraws a "Not applicable". */
export function uncheckTask(runKey: RunKey, taskId: string): AppThunk {
  return logTaskAction(runKey, taskId, 'unchecked');
}

export function markNotApplicable(runKey: RunKey, taskId: string): AppThunk {
  return logTaskAction(runKey, taskId, 'notApplicable');
}

export function strikeOutLogEntry(runKey: RunKey, entryId: string): AppThunk {
  const target = { recordKey: getLogEntryKey(runKey, entryId), valueKey: 'at' };
  return saveEdit(runKey.periodId, edit => strikeOutTime(edit, target));
}

/** A task's note belongs to its latest occurrence. */
export function saveNote(runKey: RunKey, { entryId, taskId, text }: NoteInput): AppThunk {
  return (dispatch, getState) => {
    const isInserted = selectLogEntry(getState(), runKey, entryId) !== undefined;
    const check = taskId === null ? undefined : selectTaskCheck(getState(), runKey, taskId);
    const checkId = check?.occurrences.at(-1)?.id;
    if (isInserted || text.trim() !== (check?.note ?? '')) {
      dispatch(
        saveKeystroke(
          runKey.periodId,
          entryId,
          edit =>
            isInserted
              ? writeRecord(edit, getLogEntryKey(runKey, entryId), { text })
              : addLogEntry(edit, runKey, { id: entryId, taskId, action: 'note', text, checkId }),
          { isBatched: true },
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
          writeRecord(edit, getLogEntryKey(runKey, entryId), { text: null });
          addLogEntry(edit, { ...runKey, role }, entry);
        }),
      );
    }
  };
}

export function saveOfficer(
  runKey: RunKey,
  changes: Partial<Officer>,
  officerId?: string,
): AppThunk {
  const inputName = `${runKey.role}/${officerId}/${Object.keys(changes).join()}`;
  return saveKeystroke(runKey.periodId, inputName, edit =>
    writeOfficer(edit, runKey, changes, officerId),
  );
}

export function relieveOfficer(runKey: RunKey, officer: Officer, at: Timestamp): AppThunk {
  return saveEdit(runKey.periodId, edit => addRelief(edit, runKey, officer, at));
}
