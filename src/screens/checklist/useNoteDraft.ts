import { useEffect, useState } from 'react';
import { warnIfTooLong } from '../../components/warnIfTooLong';
import { createId } from '../../domain/id';
import type { RunKey } from '../../redux/checklists/selectors';
import { saveNote } from '../../redux/checklists/thunks';
import { useAppDispatch } from '../../redux/hooks';
import { flushChanges } from '../../redux/records/editThunks';

export interface NoteDraft {
  /** The log entry that the next keystroke inserts or updates. */
  entryId: string;
  text: string;
  changeText(text: string): void;
  /** Makes the entry immutable. The input then shows `nextText`, and typing starts a new entry. */
  finishEntry(nextText: string): void;
}

/** Autosaves a task's note, or a free-text entry when `taskId` is null, as one log entry. */
export function useNoteDraft(runKey: RunKey, taskId: string | null, initialText = ''): NoteDraft {
  const dispatch = useAppDispatch();
  const [entryId, setEntryId] = useState(createId);
  const [text, setText] = useState(initialText);

  // Flushes when the entry is finished, and when the input unmounts without a blur event.
  useEffect(
    () => () => {
      dispatch(flushChanges());
    },
    [dispatch, entryId],
  );

  function changeText(typedText: string): void {
    if (warnIfTooLong('A log entry', typedText)) {
      return;
    }
    setText(typedText);
    dispatch(saveNote(runKey, { entryId, taskId, text: typedText }));
  }

  function finishEntry(nextText: string): void {
    setText(nextText);
    setEntryId(createId());
  }

  return { entryId, text, changeText, finishEntry };
}
