import { getLineMark, isCorrection, type LogLine } from '../../../domain/activityLog/logLines';
import { getTaskText } from '../../../domain/activityLog/tasks';
import { PAPER_COLORS } from '../../../domain/paper';
import type { ChecklistTemplate } from '../../../domain/template';
import { formatDateTime } from '../../../domain/timestamp';
import { getChecklistTemplate } from '../../../templates/catalog';
import { getFormLogLines, type ChecklistForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import { createBodyRow, type Column, type Table } from '../tables/table';
import { layoutAttachment } from './attachmentPages';

const LOG_COLUMNS: Column[] = [
  { heading: 'Date/Time', weight: 1 },
  { heading: 'Notable Activities', weight: 5 },
];

export function layoutActivityLog(form: ChecklistForm): PageLayout[] {
  return layoutAttachment(form, 'Activity log', [
    createLogTable(form, 'Entries in the order logged'),
  ]);
}

export function createLogTable(form: ChecklistForm, title: string): Table {
  const template = getChecklistTemplate(form.code);
  const rows = getFormLogLines(form).map(line =>
    createBodyRow(
      LOG_COLUMNS,
      [formatDateTime(line.at) + line.offsetSuffix, formatActivity(template, line)],
      {
        color: isCorrection(line) ? PAPER_COLORS.warning : PAPER_COLORS.entry,
      },
    ),
  );
  return { title, columns: LOG_COLUMNS, rows };
}

/** Words mark a correction and the line that it corrects, so both show in black and white. */
function formatActivity(template: ChecklistTemplate, line: LogLine): string {
  if (line.kind === 'freeText') {
    return line.text;
  }
  return `${getLineMark(line)}: ${getTaskText(template, line.taskId)}\n${line.text}`;
}
