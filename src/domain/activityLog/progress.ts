import type { ChecklistRun } from '../checklist';
import type { ChecklistTask } from '../template';

/** A recurring task counts once, however often it was logged. */
export function getCheckedCount(
  tasks: readonly ChecklistTask[],
  run: ChecklistRun | undefined,
): number {
  return tasks.filter(task => run?.checks[task.id]?.checked).length;
}
