import type { RecordedTime } from '../records/timeHistory';
import type { Timestamp } from '../time/timestamp';

export type LogAction = 'checked' | 'unchecked' | 'notApplicable' | 'note';

export interface ActivityLogEntry extends Partial<RecordedTime> {
  id: string;
  /** Insertion order. `at` can be corrected, and can go backwards with the device clock. */
  sequence: number;
  /** Null for a free-text entry. */
  taskId: string | null;
  action: LogAction;
  at: Timestamp;
  /** What the user typed; empty unless `action` is `note`. */
  text: string;
  /** For a task's note: the id of the check that it describes. Absent in format version 1. */
  checkId?: string;
  /** Absent for the position's first officer. */
  officerId?: string;
}

/** A task's state after the whole log. */
export interface TaskCheck {
  taskId: string;
  checked: boolean;
  checkedAt: Timestamp | null;
  isNotApplicable: boolean;
  /** The checks since the task was last unchecked, or its "Not applicable"; none struck out. */
  occurrences: readonly ActivityLogEntry[];
  /** The note of the latest occurrence. */
  note: string | null;
}

export interface Officer {
  officerName: string | null;
  homeAgency: string | null;
}

/** One officer's tenure of a position within a period. */
export interface OfficerTerm extends Officer {
  id: string;
  /** Null for the period's first officer. */
  startedAt: Timestamp | null;
}

/** One position's checklist in one operational period. Its `Officer` is the last of `officers`. */
export interface ChecklistRun extends Officer {
  /** As stored, in the order of relief; `getOfficers` adds the default name. Never empty. */
  officers: readonly OfficerTerm[];
  /** For the IC: who had command when the period began, if an earlier period transferred it. */
  inheritedName: string | null;
  /** Keyed by task id. */
  checks: Readonly<Record<string, TaskCheck>>;
  /** Ordered by `sequence`. */
  log: ActivityLogEntry[];
}
