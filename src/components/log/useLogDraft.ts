import { useCallback, useEffect, useRef, useState } from 'react';
import type { RunKey } from '../../domain/records/checklistRecords';
import { MS_PER_MINUTE } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import { splitLeadingTime } from '../../domain/time/typedTime';
import { selectLogEntry } from '../../redux/checklists/selectors';
import { createId } from '../../domain/utils/id';
import { backdateLogEntry, saveNote } from '../../redux/checklists/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { flushChanges } from '../../redux/records/editThunks';
import { warnIfTooLong } from '../warnIfTooLong';

export const LOG_INPUT_LABEL = 'Log an event or decision';

/** Allows a radio exchange between two keystrokes. Typing after it starts a new entry. */
export const IDLE_TIMEOUT_MS = 2 * MS_PER_MINUTE;

export interface LogDraft {
  /** The log entry that the next keystroke inserts or updates. */
  entryId: string;
  text: string;
  /** The entry's time. Undefined before the first keystroke. */
  startedAt: Timestamp | undefined;
  /** The time that `text` starts with. */
  leadingTime: Timestamp | undefined;
  /** The time of the entry that last finished by the idle timeout. */
  idleEntryAt: Timestamp | undefined;
  changeText: (text: string) => void;
  /** Makes the entry immutable and empties the input. */
  finishEntry: () => void;
  /** Like `finishEntry`, but moves `leadingTime` from the entry's text to its time. */
  finishAtLeadingTime: () => void;
}

/** Autosaves the text of a log input as one free-text entry, dated by its first keystroke. */
export function useLogDraft(runKey: RunKey): LogDraft {
  const dispatch = useAppDispatch();
  const [{ entryId, text }, setEntry] = useState(() => ({ entryId: createId(), text: '' }));
  const [idleEntryAt, setIdleEntryAt] = useState<Timestamp>();
  const lastKeystrokeMsRef = useRef(0);
  const period = useAppSelector(state => selectPeriod(state, runKey.periodId));
  const startedAt = useAppSelector(state =>
    text ? selectLogEntry(state, runKey, entryId)?.at : undefined,
  );
  const timedEntry = startedAt && period && splitLeadingTime(text, { typedAt: startedAt, period });

  const finishEntry = useCallback(() => {
    setEntry({ entryId: createId(), text: '' });
    dispatch(flushChanges());
  }, [dispatch]);

  useEffect(() => {
    function finishIdleEntry(): void {
      setIdleEntryAt(startedAt);
      finishEntry();
    }
    const timeout = text ? setTimeout(finishIdleEntry, IDLE_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [text, startedAt, finishEntry]);

  // An input that unmounts sends no blur event.
  useEffect(
    () => () => {
      dispatch(flushChanges());
    },
    [dispatch],
  );

  function changeText(typedText: string): void {
    if (warnIfTooLong('A log entry', typedText)) {
      return;
    }
    // Timers stop while the device sleeps, so the timeout can be overdue.
    const isIdle = text !== '' && Date.now() - lastKeystrokeMsRef.current >= IDLE_TIMEOUT_MS;
    const addedText = typedText.startsWith(text) ? typedText.slice(text.length) : typedText;
    const entry = isIdle ? { entryId: createId(), text: addedText } : { entryId, text: typedText };
    lastKeystrokeMsRef.current = Date.now();
    dispatch(saveNote(runKey, { ...entry, taskId: null }));
    // Whatever is typed after erasing everything is a new event, with its own time.
    setEntry(entry.text.trim() === '' ? { entryId: createId(), text: '' } : entry);
  }

  function finishAtLeadingTime(): void {
    if (timedEntry) {
      dispatch(backdateLogEntry(runKey, entryId, timedEntry));
    }
    finishEntry();
  }

  const leadingTime = timedEntry ? timedEntry.at : undefined;
  return {
    entryId,
    text,
    startedAt,
    leadingTime,
    idleEntryAt,
    changeText,
    finishEntry,
    finishAtLeadingTime,
  };
}
