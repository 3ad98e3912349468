import type { ChecklistTemplate } from '../template';

/** Falls back to `taskId`, so that a stored entry stays readable if its task is ever retired. */
export function getTaskText(template: ChecklistTemplate, taskId: string | null): string {
  if (taskId === null) {
    return '';
  }
  return template.tasks.find(task => task.id === taskId)?.text ?? taskId;
}
