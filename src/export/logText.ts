import { getLineMark, isCorrection, type LogLine } from '../domain/activityLog/logLines';
import { getTaskText } from '../domain/activityLog/tasks';
import { formatTimeMarks } from '../domain/records/timeHistory';
import { LINE_BREAK_PATTERN } from '../domain/text/printableText';
import { formatDateTime } from '../domain/time/timestamp';
import { getChecklistTemplate } from '../templates/catalog';
import { getOfficerLogs, type ChecklistForm, type OfficerLog } from './exportForm';

/**
 * Returns each officer's header, and then `YYYY-MM-DD HH:mm | ROLE | action | task text | note`
 * for each entry.
 */
export function buildLogText(form: ChecklistForm): string {
  return getOfficerLogs(form)
    .map(officerLog => buildOfficerText(form, officerLog))
    .join('\n');
}

function buildOfficerText(
  { incident, period, code }: ChecklistForm,
  { officer, lines }: OfficerLog,
): string {
  const template = getChecklistTemplate(code);

  const periodRange = `${formatDateTime(period.start)} to ${formatDateTime(period.end)}`;
  const headerLines = [
    'ICS 214 activity log',
    `Incident: ${incident.name}`,
    `Incident number: ${incident.number ?? ''}`,
    `Operational period: OP ${period.index}, ${periodRange}`,
    `Position: ${template.shortTitle}`,
    `Completed by: ${officer.officerName ?? ''}`,
    `Home agency: ${officer.homeAgency ?? ''}`,
    ...(officer.startedAt ? [`Took over: ${formatDateTime(officer.startedAt)}`] : []),
  ].map(line => removeSeparators(line).trimEnd());

  const entryLines = lines.map(line =>
    [
      formatDateTime(line.at) + line.offsetSuffix,
      code,
      line.action === 'notApplicable' ? 'not applicable' : line.action,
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
  return [...formatTimeMarks(line), hasMark && `[${getLineMark(line)}]`, line.text]
    .filter(Boolean)
    .join(' ');
}

function removeSeparators(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ').replace(/\|/g, '/');
}
