import { getLineMark, isCorrection, type LogLine } from '../../../domain/activityLog/logLines';
import { getOfficerName } from '../../../domain/activityLog/officer';
import { getTaskText } from '../../../domain/activityLog/taskText';
import { PAPER_COLORS } from '../../../domain/paper';
import type { ChecklistTemplate } from '../../../domain/template';
import { formatDateTime } from '../../../domain/timestamp';
import { getChecklistTemplate } from '../../../templates/catalog';
import { getFormLogLines, type ChecklistForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import { createBodyRow, type Column, type Table } from '../tables/table';
import type { TableRow } from '../tables/tableRow';
import { layoutAttachment } from './attachmentPages';

const LOG_COLUMNS: Column[] = [
  { heading: 'Date/Time', weight: 1 },
  { heading: 'Notable Activities', weight: 5 },
];

export const OFFICER_COLUMNS: Column[] = [
  { heading: 'Name', weight: 1 },
  { heading: 'ICS Position', weight: 1 },
  { heading: 'Home Agency (and Unit)', weight: 1 },
];

export function layoutActivityLog(form: ChecklistForm): PageLayout[] {
  return layoutAttachment(form, 'Activity log', [
    { title: 'Kept by', columns: OFFICER_COLUMNS, rows: [createOfficerRow(form)] },
    createLogTable(form, 'Entries in the order logged'),
  ]);
}

function createOfficerRow({ code, period, run }: ChecklistForm): TableRow {
  const position = getChecklistTemplate(code).shortTitle;
  return createBodyRow(OFFICER_COLUMNS, [
    getOfficerName(run, period),
    position,
    run?.homeAgency ?? '',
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
