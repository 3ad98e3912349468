import type { ActivityLogEntry, ChecklistRun, TaskCheck } from '../../domain/checklist';
import type { ChecklistRole } from '../../domain/template';
import { selectPeriodContent } from '../periodContent/selectors';
import type { RootState } from '../store';

/** Identifies one position's checklist in one operational period. */
export interface RunKey {
  periodId: string;
  role: ChecklistRole;
}

const EMPTY_LOG: readonly ActivityLogEntry[] = [];

export function selectRun(state: RootState, runKey: RunKey): ChecklistRun | undefined {
  return selectPeriodContent(state, runKey.periodId)?.checklists[runKey.role];
}

export function selectTaskCheck(
  state: RootState,
  runKey: RunKey,
  taskId: string,
): TaskCheck | undefined {
  return selectRun(state, runKey)?.checks[taskId];
}

export function selectLog(state: RootState, runKey: RunKey): readonly ActivityLogEntry[] {
  return selectRun(state, runKey)?.log ?? EMPTY_LOG;
}

export function selectLogEntry(
  state: RootState,
  runKey: RunKey,
  entryId: string,
): ActivityLogEntry | undefined {
  return selectLog(state, runKey).find(entry => entry.id === entryId);
}
