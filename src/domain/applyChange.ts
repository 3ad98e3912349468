import { isUserEdit, type Change, type ChecklistChange, type WorksheetChange } from './change';
import type { ActivityLogEntry, ChecklistRun } from './checklist';
import { hasValue } from './fields/fieldValue';
import { getLaterTimestamp } from './lastEdit';
import type { PeriodContent } from './periodContent';
import type { Drawing, WorksheetEntry } from './worksheet';

/**
 * Returns `content` with `change` applied. Untouched objects keep their identity, and applying
 * the same change again has no further effect.
 */
export function applyChange(content: PeriodContent, change: Change): PeriodContent {
  if ('role' in change) {
    const run = applyChecklistChange(content.checklists[change.role] ?? createRun(change), change);
    return { ...content, checklists: { ...content.checklists, [change.role]: run } };
  }
  const { templateCode } = change;
  const entry = applyWorksheetChange(
    content.worksheets[templateCode] ?? createEntry(change),
    change,
  );
  return { ...content, worksheets: { ...content.worksheets, [templateCode]: entry } };
}

function createEntry({ changedAt }: Change): WorksheetEntry {
  return { status: 'notStarted', updatedAt: changedAt, values: {}, drawings: {} };
}

function createRun({ changedAt }: Change): ChecklistRun {
  return { officerName: null, homeAgency: null, updatedAt: changedAt, checks: {}, log: [] };
}

function applyWorksheetChange(entry: WorksheetEntry, change: WorksheetChange): WorksheetEntry {
  if (change.kind === 'entryOpened') {
    return entry;
  }
  let { values, drawings } = entry;
  if (change.kind === 'fieldValues') {
    values = applyPatch(values, change.values, hasValue);
  } else {
    const drawing: Drawing =
      change.kind === 'strokes'
        ? { strokes: change.strokes, pngCache: null }
        : { strokes: drawings[change.fieldId]?.strokes ?? [], pngCache: change.pngCache };
    drawings = applyPatch(drawings, { [change.fieldId]: drawing }, hasStrokes);
  }
  // The first term spares a keystroke from listing every key of `values`.
  const hasContent =
    (change.kind === 'fieldValues' && Object.values(change.values).some(hasValue)) ||
    Object.keys(drawings).length > 0 ||
    Object.keys(values).length > 0;
  const updatedAt = isUserEdit(change)
    ? getLaterTimestamp(entry.updatedAt, change.changedAt)
    : entry.updatedAt;
  return { status: hasContent ? 'inProgress' : 'notStarted', updatedAt, values, drawings };
}

function hasStrokes(drawing: Drawing): boolean {
  return drawing.strokes.length > 0;
}

function applyPatch<Value>(
  record: Readonly<Record<string, Value>>,
  patch: Readonly<Record<string, Value>>,
  isFilled: (value: Value) => boolean,
): Record<string, Value> {
  const patchedRecord = { ...record, ...patch };
  for (const [key, value] of Object.entries(patch)) {
    if (!isFilled(value)) {
      delete patchedRecord[key];
    }
  }
  return patchedRecord;
}

function applyChecklistChange(run: ChecklistRun, change: ChecklistChange): ChecklistRun {
  const updatedAt = getLaterTimestamp(run.updatedAt, change.changedAt);
  if (change.kind === 'officer') {
    return { ...run, ...change.officer, updatedAt };
  }
  const { check, logEntry } = change;
  const checks = check ? { ...run.checks, [check.taskId]: check } : run.checks;
  return { ...run, updatedAt, checks, log: upsertLogEntry(run.log, logEntry) };
}

/** A note is saved repeatedly while it is typed. Only its text can change. */
function upsertLogEntry(log: ActivityLogEntry[], logEntry: ActivityLogEntry): ActivityLogEntry[] {
  const { id, text } = logEntry;
  return log.some(entry => entry.id === id)
    ? log.map(entry => (entry.id === id ? { ...entry, text } : entry))
    : [...log, logEntry].sort((first, second) => first.sequence - second.sequence);
}
