import type { Retention } from '../incident/retention';
import type { Timestamp } from '../time/timestamp';
import { DEFAULT_DEPARTMENT, type Department } from './department';

export type WorksheetMode = 'form' | 'fieldList';

export interface SalvageResult {
  incidentCount: number;
  /** What could not be read, such as "Dock Street Fire · OP 2 · Fire/Structural". */
  gaps: string[];
}

export interface RecoveryReport extends SalvageResult {
  /** The archived database that was salvaged. */
  archiveName: string;
  isDismissed: boolean;
}

export interface Settings {
  /** The mode last used. */
  worksheetMode: WorksheetMode;
  /** Whether Roll call was the mode last used on the PAR worksheet. */
  isRollCallPreferred: boolean;
  /** Unsubmitted form input by key. The keys of an incident's drafts start with its id. */
  drafts: Record<string, unknown>;
  department: Department;
  lastBackupAt: Timestamp | null;
  retention: Retention;
  recoveryReport: RecoveryReport | null;
  /** The `getTombstoneIds` of every period that was deleted here. They remain after its purge. */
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
  retention: { checkedAtMs: 0, postponements: {} },
  recoveryReport: null,
  tombstoneIds: [],
  acknowledgedAlarmIds: [],
};
