import type { ActivityLogEntry, Officer, TaskCheck } from './checklist';
import type { ChecklistRole, WorksheetCode } from './template';
import type { Timestamp } from './timestamp';
import type { Drawing, FieldValues } from './worksheet';

/** One edit to a period's content. Each is stored whole or not at all. */
export type Edit =
  | { kind: 'entryOpened'; templateCode: WorksheetCode }
  | { kind: 'fieldValues'; templateCode: WorksheetCode; values: FieldValues }
  | { kind: 'drawing'; templateCode: WorksheetCode; fieldId: string; drawing: Drawing }
  | { kind: 'logEntry'; role: ChecklistRole; logEntry: ActivityLogEntry; check?: TaskCheck }
  | { kind: 'officer'; role: ChecklistRole; officer: Officer };

/** An edit that names its own period, so a late flush cannot write it to another one. */
export type Change = Edit & { incidentId: string; periodId: string; changedAt: Timestamp };
