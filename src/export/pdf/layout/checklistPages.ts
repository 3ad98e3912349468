import { formatCheckTime } from '../../../domain/activityLog/tasks';
import { getChecklistTemplate } from '../../../templates/catalog';
import { getFormLogLines, type ChecklistForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import { layoutActivityLog } from './activityLogPages';
import { layoutAttachment } from './attachmentPages';
import { FormOverlay } from './formOverlay';

export function layoutChecklist(form: ChecklistForm): PageLayout[] {
  const template = getChecklistTemplate(form.code);
  const overlay = new FormOverlay(template, form);

  for (const task of template.tasks) {
    if (form.run?.checks[task.id]?.checked) {
      overlay.addElement(task.page, { type: 'checkMark', rect: task });
    }
    overlay.addText({ ...task.timeBox, page: task.page }, formatCheckTime(form.run, task.id));
  }

  const hasUnprintedLogLines = getFormLogLines(form).some(
    line => line.kind !== 'check' || line.originalAt || line.struckOutAt || line.officerId,
  );
  return [
    ...overlay.pages,
    ...layoutAttachment(form, 'Continuation', overlay.getOverflowTables()),
    ...(hasUnprintedLogLines ? layoutActivityLog(form) : []),
  ];
}
