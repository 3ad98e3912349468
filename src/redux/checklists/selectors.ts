import type { ActivityLogEntry, ChecklistRun, TaskCheck } from '../../domain/checklist';
import type { ChecklistRole } from '../../domain/template';
import { getChecklistRun, type RunKey } from '../../domain/records/checklistRecords';
import { selectDataOfPeriod } from '../records/selectors';
import type { RootState } from '../store';

export type { RunKey };

const EMPTY_LOG: readonly ActivityLogEntry[] = [];

export function selectRun(state: RootState, runKey: RunKey): ChecklistRun | undefined {
  const data = selectDataOfPeriod(state, runKey.periodId);
  return data && getChecklistRun(data, runKey);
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
