import { getLineMark, isCorrection, type LogLine } from '../../../domain/activityLog/logLines';
import { getTaskText } from '../../../domain/activityLog/tasks';
import type { OfficerTerm } from '../../../domain/formModel/checklist';
import { PAPER_COLORS } from '../../../domain/formModel/paper';
import type { ChecklistTemplate } from '../../../domain/formModel/template';
import { formatTimeMarks } from '../../../domain/records/timeHistory';
import { formatDateTime } from '../../../domain/time/timestamp';
import { getChecklistTemplate } from '../../../templates/catalog';
import { getOfficerLogs, type ChecklistForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column, type Table } from '../tables/table';
import { createRow } from '../tables/tableRow';
import { layoutAttachment } from './attachmentPages';

const LOG_COLUMNS: Column[] = [
  { heading: 'Date/Time', weight: 1 },
  { heading: 'Notable Activities', weight: 5 },
];

/** After a relief, each officer has a table. */
export function layoutActivityLog(form: ChecklistForm): PageLayout[] {
  const officerLogs = getOfficerLogs(form);
  const hasRelief = officerLogs.some(({ officer }) => officer.startedAt);
  const tables = officerLogs.map(({ officer, lines }) => {
    const table = createLogTable(form, lines, 'Entries in the order logged');
    const officerRow = createRow('group', [
      { text: describeOfficer(officer), weight: 1, style: TEXT_STYLES.entry },
    ]);
    return hasRelief ? { ...table, rows: [officerRow, ...table.rows] } : table;
  });
  return layoutAttachment(form, 'Activity log', tables);
}

function describeOfficer({ officerName, startedAt }: OfficerTerm): string {
  const startText = startedAt ? formatDateTime(startedAt) : 'the start of the period';
  return `Kept by ${officerName ?? 'an unnamed officer'} from ${startText}`;
}

export function createLogTable(form: ChecklistForm, lines: LogLine[], title: string): Table {
  const template = getChecklistTemplate(form.code);
  const rows = lines.map(line => {
    const timeLines = [formatDateTime(line.at) + line.offsetSuffix, ...formatTimeMarks(line)];
    const activity = (line.struckOutAt ? 'Struck out: ' : '') + formatActivity(template, line);
    return createBodyRow(LOG_COLUMNS, [timeLines.join('\n'), activity], {
      color: getLineColor(line),
    });
  });
  return { title, columns: LOG_COLUMNS, rows };
}

function getLineColor(line: LogLine): string {
  if (line.struckOutAt) {
    return PAPER_COLORS.label;
  }
  return isCorrection(line) ? PAPER_COLORS.warning : PAPER_COLORS.entry;
}

/** Words mark a correction and the line that it corrects, so both show in black and white. */
function formatActivity(template: ChecklistTemplate, line: LogLine): string {
  if (line.kind === 'freeText') {
    return line.text;
  }
  return `${getLineMark(line)}: ${getTaskText(template, line.taskId)}\n${line.text}`;
}
