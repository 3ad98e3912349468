import type { ChecklistRun } from '../checklist';
import { formatDateTime } from '../timestamp';
import { getOffsetSuffix } from './logLines';

/** Counts the task's checks since it was last unchecked. */
export function getOccurrenceCount(run: ChecklistRun | undefined, taskId: string): number {
  let occurrenceCount = 0;
  for (const entry of run?.log ?? []) {
    if (entry.taskId === taskId && entry.action !== 'note') {
      occurrenceCount = entry.action === 'checked' ? occurrenceCount + 1 : 0;
    }
  }
  return occurrenceCount;
}

/** Returns the time of the task's latest check, or '' when it is unchecked. */
export function formatCheckedAt(run: ChecklistRun | undefined, taskId: string): string {
  const checkedAt = run?.checks[taskId]?.checkedAt;
  return checkedAt ? formatDateTime(checkedAt) + getOffsetSuffix(run.log, checkedAt) : '';
}

/** Returns the text of the form's time column: "2027-01-09 08:06 (×3)", or '' when unchecked. */
export function formatCheckTime(run: ChecklistRun | undefined, taskId: string): string {
  const timeText = formatCheckedAt(run, taskId);
  if (!timeText) {
    return '';
  }
  const occurrenceCount = getOccurrenceCount(run, taskId);
  return timeText + (occurrenceCount > 1 ? ` (×${occurrenceCount})` : '');
}
