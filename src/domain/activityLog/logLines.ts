import type { ActivityLogEntry, TaskCheck } from '../formModel/checklist';
import { getUtcOffset, type Timestamp } from '../time/timestamp';
import { hasMixedOffsets } from '../time/timeText';
import { groupItems } from '../utils/arrays';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';

/** In code points. */
export const MAX_NOTE_LENGTH = 280;

const LOG_KIND_LABELS = {
  check: 'Checked',
  repeat: 'Logged again',
  uncheck: 'Unchecked',
  notApplicable: 'Not applicable',
  applicable: 'Applies after all',
  note: 'Note',
  noteEdit: 'Note edited',
  noteRemoval: 'Note removed',
  freeText: 'Entry',
} as const;

export type LogLineKind = keyof typeof LOG_KIND_LABELS;

const CORRECTION_KINDS: LogLineKind[] = ['uncheck', 'applicable', 'noteEdit', 'noteRemoval'];

/** A log entry, classified by the entries of the same task that precede it. */
export interface LogLine extends ActivityLogEntry {
  kind: LogLineKind;
  /** Whether a later line corrects this one. */
  isSuperseded: boolean;
  /** The id of the entry that a correction edits: `id`, or the check's id if that is struck out. */
  correctableId: string;
  /** Follows the time wherever the line is shown; see `getOffsetSuffix`. */
  offsetSuffix: string;
}

/** One task's state while its entries are replayed. */
interface TaskHistory {
  occurrences: LogLine[];
  notesByCheckId: Map<string | undefined, LogLine>;
  lastNote?: LogLine;
}

/** Returns the part of `text` that a task holds as its note. The log entry keeps all of it. */
export function toTaskNote(text: string): string | null {
  return Array.from(text.trim()).slice(0, MAX_NOTE_LENGTH).join('').trimEnd() || null;
}

export function isCorrection({ kind }: LogLine): boolean {
  return CORRECTION_KINDS.includes(kind);
}

/** Returns, for example, "Note, later corrected". */
export function getLineLabel({ kind, isSuperseded }: LogLine): string {
  return LOG_KIND_LABELS[kind] + (isSuperseded ? ', later corrected' : '');
}

/** Returns the label for an export, with the screen's "Correction" badge as a word. */
export function getLineMark(line: LogLine): string {
  return (isCorrection(line) ? 'Correction. ' : '') + getLineLabel(line);
}

const hasSeveralOffsets = memoizeByIdentity(hasMixedOffsets);

/** Returns " UTC-05:00" for a time of `log` when `log` holds several UTC offsets, otherwise ''. */
export function getOffsetSuffix(log: readonly ActivityLogEntry[], timestamp: Timestamp): string {
  return hasSeveralOffsets(log) ? ` UTC${getUtcOffset(timestamp)}` : '';
}

/** In format version 1 a task had one note for all of its occurrences. */
function findPreviousNote(entry: ActivityLogEntry, history: TaskHistory): LogLine | undefined {
  return entry.checkId ? history.notesByCheckId.get(entry.checkId) : history.lastNote;
}

/** Returns null when `entry` leaves the note as it was. */
function getNoteKind(entry: ActivityLogEntry, history: TaskHistory): LogLineKind | null {
  const text = entry.text.trim();
  const previousNote = findPreviousNote(entry, history);
  if (!previousNote?.text) {
    return text ? 'note' : null;
  }
  if (text === toTaskNote(previousNote.text)) {
    return null;
  }
  if (!text) {
    return 'noteRemoval';
  }
  const isCheckedSinceNote = (history.occurrences.at(-1)?.sequence ?? 0) > previousNote.sequence;
  return isCheckedSinceNote && !entry.checkId ? 'note' : 'noteEdit';
}

function getLineKind(entry: ActivityLogEntry, history: TaskHistory): LogLineKind | null {
  const previousAction = history.occurrences.at(-1)?.action;
  switch (entry.action) {
    case 'checked':
      return previousAction === 'checked' ? 'repeat' : 'check';
    case 'unchecked':
      return previousAction === 'notApplicable' ? 'applicable' : 'uncheck';
    case 'notApplicable':
      return 'notApplicable';
    case 'note':
      return getNoteKind(entry, history);
  }
}

function createLine(entry: ActivityLogEntry, kind: LogLineKind): LogLine {
  const text = entry.text.trim();
  return { kind, isSuperseded: false, correctableId: entry.id, offsetSuffix: '', ...entry, text };
}

function applyLine(line: LogLine, history: TaskHistory): void {
  const occurrence = history.occurrences.at(-1);
  const previousLine = line.action === 'note' ? findPreviousNote(line, history) : occurrence;
  if (previousLine && isCorrection(line)) {
    previousLine.isSuperseded = true;
  }
  if (line.action === 'note') {
    history.notesByCheckId.set(line.checkId ?? occurrence?.id, line);
    history.lastNote = line;
  } else if (line.kind === 'repeat') {
    history.occurrences.push(line);
  } else {
    history.occurrences = line.action === 'unchecked' ? [] : [line];
  }
}

interface TaskReplay {
  linesById: Map<string, LogLine>;
  check: TaskCheck;
}

/**
 * `entries` are those of one task. A struck-out entry produces a line but does not change the
 * check. The result keeps its identity while other tasks change.
 */
const replayTask = memoizeByArguments((...entries: ActivityLogEntry[]): TaskReplay => {
  const history: TaskHistory = { occurrences: [], notesByCheckId: new Map() };
  const linesById = new Map<string, LogLine>();
  let latestCheckId = '';
  for (const entry of entries) {
    const kind = getLineKind(entry, history);
    if (!kind) {
      continue;
    }
    const line = createLine(entry, kind);
    latestCheckId = entry.action === 'note' ? latestCheckId : entry.id;
    const checkLine = linesById.get(entry.checkId ?? latestCheckId);
    if (checkLine?.struckOutAt && !line.struckOutAt) {
      line.struckOutAt = checkLine.struckOutAt;
      line.correctableId = checkLine.id;
    }
    linesById.set(line.id, line);
    if (!line.struckOutAt) {
      applyLine(line, history);
    }
  }

  const { occurrences, notesByCheckId } = history;
  const latest = occurrences.at(-1);
  const checkedAt = latest?.action === 'checked' ? latest.at : null;
  const check = {
    taskId: entries[0]!.taskId!,
    checked: checkedAt !== null,
    checkedAt,
    isNotApplicable: latest?.action === 'notApplicable',
    occurrences,
    note: latest ? toTaskNote(notesByCheckId.get(latest.id)?.text ?? '') : null,
  };
  return { linesById, check };
});

const replayTasks = memoizeByIdentity((log: readonly ActivityLogEntry[]) => {
  const replaysByTaskId = new Map<string, TaskReplay>();
  for (const [taskId, entries] of groupItems(log, entry => entry.taskId)) {
    if (taskId !== null) {
      replaysByTaskId.set(taskId, replayTask(...entries));
    }
  }
  return replaysByTaskId;
});

/** A task's check and note are not stored: they follow from the log. Keyed by task id. */
export function getTaskChecks(log: readonly ActivityLogEntry[]): Record<string, TaskCheck> {
  return Object.fromEntries(Array.from(replayTasks(log), ([taskId, { check }]) => [taskId, check]));
}

const getFreeTextLine = memoizeByIdentity((entry: ActivityLogEntry) =>
  entry.text.trim() ? createLine(entry, 'freeText') : null,
);

/** Like `getLogLines` without the offset suffixes. A line keeps its identity as the log grows. */
export function classifyEntries(log: readonly ActivityLogEntry[]): LogLine[] {
  const replaysByTaskId = replayTasks(log);
  return log
    .map(entry =>
      entry.taskId === null
        ? getFreeTextLine(entry)
        : (replaysByTaskId.get(entry.taskId)!.linesById.get(entry.id) ?? null),
    )
    .filter(line => line !== null);
}

/**
 * Returns the log as it is shown, searched and exported. A note entry is stored from its first
 * keystroke, so one that was erased again, or that equals the previous note, is omitted here.
 */
export function getLogLines(log: readonly ActivityLogEntry[]): LogLine[] {
  const lines = classifyEntries(log);
  return hasSeveralOffsets(log)
    ? lines.map(line => ({ ...line, offsetSuffix: getOffsetSuffix(log, line.at) }))
    : lines;
}
