import { weakMapMemoize } from '@reduxjs/toolkit';
import { applyDefaultName, getDefaultOfficerName } from '../../domain/activityLog/officers';
import type {
  ActivityLogEntry,
  ChecklistRun,
  OfficerTerm,
  TaskCheck,
} from '../../domain/formModel/checklist';
import { getChecklistRun, type RunKey } from '../../domain/records/checklistRecords';
import { selectPeriod } from '../incidents/selectors';
import { selectDataOfPeriod } from '../records/selectors';
import type { RootState } from '../store';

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

const resolveOfficers = weakMapMemoize(applyDefaultName);

export function selectDefaultOfficerName(state: RootState, runKey: RunKey): string | null {
  const period = selectPeriod(state, runKey.periodId);
  return period ? getDefaultOfficerName(selectRun(state, runKey), period, runKey.role) : null;
}

/** In the order of relief, and never empty. The result keeps its identity as the log grows. */
export function selectOfficers(state: RootState, runKey: RunKey): readonly OfficerTerm[] {
  return resolveOfficers(
    selectRun(state, runKey)?.officers,
    selectDefaultOfficerName(state, runKey),
  );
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
