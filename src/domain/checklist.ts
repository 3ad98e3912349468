import type { Timestamp } from './timestamp';

export interface TaskCheck {
  taskId: string;
  checked: boolean;
  checkedAt: Timestamp | null;
  note: string | null;
}

export type LogAction = 'checked' | 'unchecked' | 'note';

export interface ActivityLogEntry {
  id: string;
  /** Insertion order. `at` can go backwards with the device clock. */
  sequence: number;
  /** Null for a free-text entry. */
  taskId: string | null;
  action: LogAction;
  at: Timestamp;
  /** What the user typed; empty unless `action` is `note`. */
  text: string;
}

export interface Officer {
  officerName: string | null;
  homeAgency: string | null;
}

/** One position's checklist in one operational period. */
export interface ChecklistRun extends Officer {
  /** Keyed by task id. */
  checks: Readonly<Record<string, TaskCheck>>;
  /** Ordered by `sequence`. */
  log: ActivityLogEntry[];
}
