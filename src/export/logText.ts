import { getLineMark, isCorrection, type LogLine } from '../domain/activityLog/logLines';
import { getOfficerName } from '../domain/activityLog/officer';
import { getTaskText } from '../domain/activityLog/tasks';
import { LINE_BREAK_PATTERN } from '../domain/text/printableText';
import { formatDateTime } from '../domain/timestamp';
import { getChecklistTemplate } from '../templates/catalog';
import { getFormLogLines, type ChecklistForm } from './exportForm';

/** Returns a header, then `YYYY-MM-DD HH:mm | ROLE | action | task text | note` for each entry. */
export function buildLogText(form: ChecklistForm): string {
  const { incident, period, code, run } = form;
  const template = getChecklistTemplate(code);

  const periodRange = `${formatDateTime(period.start)} to ${formatDateTime(period.end)}`;
  const headerLines = [
    'ICS 214 activity log',
    `Incident: ${incident.name}`,
    `Incident number: ${incident.number ?? ''}`,
    `Operational period: OP ${period.index}, ${periodRange}`,
    `Position: ${template.shortTitle}`,
    `Completed by: ${getOfficerName(run, period)}`,
    `Home agency: ${run?.homeAgency ?? ''}`,
  ].map(line => removeSeparators(line).trimEnd());

  const entryLines = getFormLogLines(form).map(line =>
    [
      formatDateTime(line.at) + line.offsetSuffix,
      code,
      line.action,
      getTaskText(template, line.taskId),
      formatNoteColumn(line),
    ]
      .map(removeSeparators)
      .join(' | '),
  );

  return [...headerLines, '', ...entryLines, ''].join('\n');
}

/** The action column already names a line that is not a repeat, a correction or corrected. */
function formatNoteColumn(line: LogLine): string {
  const hasMark = line.kind === 'repeat' || isCorrection(line) || line.isSuperseded;
  return hasMark ? `[${getLineMark(line)}] ${line.text}`.trimEnd() : line.text;
}

function removeSeparators(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ').replace(/\|/g, '/');
}
