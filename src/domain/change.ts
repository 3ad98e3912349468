import type { ActivityLogEntry, Officer, TaskCheck } from './checklist';
import type { Stroke } from './sketch/stroke';
import type { ChecklistRole, WorksheetCode } from './template';
import type { Timestamp } from './timestamp';
import type { FieldValues } from './worksheet';

type WorksheetEdit = { templateCode: WorksheetCode } & (
  | { kind: 'entryOpened' }
  | { kind: 'fieldValues'; values: FieldValues }
  | { kind: 'strokes'; fieldId: string; strokes: Stroke[] }
  | { kind: 'sketchPng'; fieldId: string; pngCache: string }
);

type ChecklistEdit = { role: ChecklistRole } & (
  | { kind: 'logEntry'; logEntry: ActivityLogEntry; check?: TaskCheck }
  | { kind: 'officer'; officer: Officer }
);

/** One edit to a period's content. Each is stored whole or not at all. */
export type Edit = WorksheetEdit | ChecklistEdit;

interface ChangeContext {
  periodId: string;
  changedAt: Timestamp;
}

export type WorksheetChange = WorksheetEdit & ChangeContext;
export type ChecklistChange = ChecklistEdit & ChangeContext;

/** An edit that names its own period, so a late flush cannot write it to another one. */
export type Change = WorksheetChange | ChecklistChange;

/** Only user edits advance `updatedAt`; opening a worksheet and caching a PNG do not. */
export function isUserEdit(edit: Edit): boolean {
  return edit.kind !== 'entryOpened' && edit.kind !== 'sketchPng';
}
