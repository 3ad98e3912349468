import { DEFAULT_DEPARTMENT, type Department } from './department';
import type { Timestamp } from './timestamp';

export type WorksheetMode = 'form' | 'fieldList';

export interface Settings {
  /** The mode last used. */
  worksheetMode: WorksheetMode;
  /** Whether Roll call was the mode last used on the PAR worksheet. */
  isRollCallPreferred: boolean;
  /** Unsubmitted form input by key. The keys of an incident's drafts start with its id. */
  drafts: Record<string, unknown>;
  department: Department;
  lastBackupAt: Timestamp | null;
  /** The `getTombstoneIds` of every period that was deleted here. They outlast its purge. */
  tombstoneIds: readonly string[];
  /** The overdue PARs and turn-backs that no longer vibrate, oldest first. */
  acknowledgedAlarmIds: readonly string[];
}

export const DEFAULT_SETTINGS: Settings = {
  worksheetMode: 'form',
  isRollCallPreferred: false,
  drafts: {},
  department: DEFAULT_DEPARTMENT,
  lastBackupAt: null,
  tombstoneIds: [],
  acknowledgedAlarmIds: [],
};
