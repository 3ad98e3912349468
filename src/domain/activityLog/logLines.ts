import type { ActivityLogEntry } from '../checklist';
import { getUtcOffset } from '../fields/timeText';
import { memoizeByIdentity } from '../memoize';
import type { Timestamp } from '../timestamp';
import { toTaskNote } from './taskNote';

const LOG_KIND_LABELS = {
  check: 'Checked',
  repeat: 'Logged again',
  uncheck: 'Unchecked',
  note: 'Note',
  noteEdit: 'Note edited',
  noteRemoval: 'Note removed',
  freeText: 'Entry',
} as const;

export type LogLineKind = keyof typeof LOG_KIND_LABELS;

/** A log entry, classified by the entries of the same task that precede it. */
export interface LogLine extends ActivityLogEntry {
  kind: LogLineKind;
  /** Whether a later line corrects this one. */
  isSuperseded: boolean;
  /** Follows the time wherever the line is shown; see `getOffsetSuffix`. */
  offsetSuffix: string;
}

/** One task's state while the log is replayed. */
interface TaskHistory {
  /** The latest check; absent while the task is unchecked. */
  checkLine?: LogLine;
  noteLine?: LogLine;
}

export function isCorrection({ kind }: LogLine): boolean {
  return kind === 'uncheck' || kind === 'noteEdit' || kind === 'noteRemoval';
}

/** Returns, for example, "Note, later corrected". */
export function getLineLabel({ kind, isSuperseded }: LogLine): string {
  return LOG_KIND_LABELS[kind] + (isSuperseded ? ', later corrected' : '');
}

/** Returns the label for an export, with the screen's "Correction" badge as a word. */
export function getLineMark(line: LogLine): string {
  return (isCorrection(line) ? 'Correction. ' : '') + getLineLabel(line);
}

const hasSeveralOffsets = memoizeByIdentity(
  (log: readonly ActivityLogEntry[]) => new Set(log.map(({ at }) => getUtcOffset(at))).size > 1,
);

/** Returns " UTC-05:00" for a time of `log` when `log` holds several UTC offsets, otherwise ''. */
export function getOffsetSuffix(log: readonly ActivityLogEntry[], timestamp: Timestamp): string {
  return hasSeveralOffsets(log) ? ` UTC${getUtcOffset(timestamp)}` : '';
}

/** Returns null when `text` leaves the task's note as it was. */
function getNoteKind(text: string, { checkLine, noteLine }: TaskHistory): LogLineKind | null {
  if (!noteLine?.text) {
    return text ? 'note' : null;
  }
  if (text === toTaskNote(noteLine.text)) {
    return null;
  }
  if (!text) {
    return 'noteRemoval';
  }
  // A note written after a further check describes that check; it corrects nothing.
  const isCheckedSinceNote = checkLine !== undefined && checkLine.sequence > noteLine.sequence;
  return isCheckedSinceNote ? 'note' : 'noteEdit';
}

function getLineKind(entry: ActivityLogEntry, history: TaskHistory): LogLineKind | null {
  switch (entry.action) {
    case 'checked':
      return history.checkLine ? 'repeat' : 'check';
    case 'unchecked':
      return 'uncheck';
    case 'note':
      return getNoteKind(entry.text, history);
  }
}

function recordLine(line: LogLine, history: TaskHistory): void {
  const previousLine = line.action === 'note' ? history.noteLine : history.checkLine;
  if (previousLine && isCorrection(line)) {
    previousLine.isSuperseded = true;
  }
  if (line.action === 'note') {
    history.noteLine = line;
  } else {
    history.checkLine = line.action === 'checked' ? line : undefined;
  }
}

/**
 * Returns the log as it is shown, searched and exported. A note entry is stored from its first
 * keystroke, so one that was erased again, or that ended up changing nothing, is omitted here.
 */
export function getLogLines(log: readonly ActivityLogEntry[]): LogLine[] {
  const historiesByTaskId: Record<string, TaskHistory> = {};
  const lines: LogLine[] = [];

  for (const storedEntry of log) {
    const entry = {
      ...storedEntry,
      text: storedEntry.text.trim(),
      isSuperseded: false,
      offsetSuffix: getOffsetSuffix(log, storedEntry.at),
    };
    if (entry.taskId === null) {
      if (entry.text) {
        lines.push({ ...entry, kind: 'freeText' });
      }
      continue;
    }

    const history = (historiesByTaskId[entry.taskId] ??= {});
    const kind = getLineKind(entry, history);
    if (kind) {
      const line = { ...entry, kind };
      recordLine(line, history);
      lines.push(line);
    }
  }
  return lines;
}
