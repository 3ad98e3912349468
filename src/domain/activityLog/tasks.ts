import type { ActivityLogEntry, ChecklistRun } from '../formModel/checklist';
import type { ChecklistTask, ChecklistTemplate } from '../formModel/template';
import { formatTimeMarks } from '../records/timeHistory';
import { formatDateTime } from '../time/timestamp';
import { memoizeByIdentity } from '../utils/memoize';
import { getOffsetSuffix } from './logLines';

interface TaskCounts {
  checkedCount: number;
  /** Without the tasks that are not applicable. */
  totalCount: number;
}

/** Falls back to `taskId`, so that a stored entry stays readable if its task is removed. */
export function getTaskText(template: ChecklistTemplate, taskId: string | null): string {
  if (taskId === null) {
    return '';
  }
  return template.tasks.find(task => task.id === taskId)?.text ?? taskId;
}

/** A recurring task counts once, however often it was logged. */
export function countTasks(
  tasks: readonly ChecklistTask[],
  run: ChecklistRun | undefined,
): TaskCounts {
  const checks = tasks.map(task => run?.checks[task.id]);
  return {
    checkedCount: checks.filter(check => check?.checked).length,
    totalCount: checks.filter(check => !check?.isNotApplicable).length,
  };
}

/** Every checked task on screen formats its time after each edit, and parsing one is slow. */
const formatEntryTime = memoizeByIdentity((entry: ActivityLogEntry) => formatDateTime(entry.at));

/** Returns "2027-01-09 14:19 (entered 14:27)" for the task's latest occurrence, or ''. */
export function formatOccurrenceTime(run: ChecklistRun | undefined, taskId: string): string {
  const entry = run?.checks[taskId]?.occurrences.at(-1);
  if (!run || !entry) {
    return '';
  }
  const timeText = formatEntryTime(entry) + getOffsetSuffix(run.log, entry.at);
  return [timeText, ...formatTimeMarks(entry)].join(' ');
}

/** Returns the text of the form's time column: "2027-01-09 08:06 (×3)", or '' for an open task. */
export function formatCheckTime(run: ChecklistRun | undefined, taskId: string): string {
  const { occurrences = [], isNotApplicable } = run?.checks[taskId] ?? {};
  const timeText = formatOccurrenceTime(run, taskId);
  if (isNotApplicable) {
    return `Not applicable\n${timeText}`;
  }
  return occurrences.length > 1 ? `${timeText} (×${occurrences.length})` : timeText;
}
