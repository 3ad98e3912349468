import { getLogLines, type LogLine } from '../activityLog/logLines';
import { getTaskText } from '../activityLog/taskText';
import type { ChecklistRun } from '../checklist';
import type { PeriodRecord } from '../periodContent';
import type { ChecklistRole, ChecklistTemplate } from '../template';
import { createDocument, type ChecklistTarget, type SearchDocument } from './searchDocument';

/** A note that its task still shows opens at the task; any other line opens in the log. */
function getLineTarget(role: ChecklistRole, run: ChecklistRun, line: LogLine): ChecklistTarget {
  const check = line.taskId === null ? undefined : run.checks[line.taskId];
  const isShownOnTask = check?.checked && check.note === line.text && !line.isSuperseded;
  return isShownOnTask ? { role, targetTaskId: check.taskId } : { role, targetLogEntryId: line.id };
}

function getLineLocation(template: ChecklistTemplate, line: LogLine): string {
  if (line.taskId === null) {
    return `${template.shortTitle} log`;
  }
  const noteLabel = line.isSuperseded ? 'note, later corrected' : 'note';
  return `${template.role} ${noteLabel} · ${getTaskText(template, line.taskId)}`;
}

export function getRunDocuments(
  template: ChecklistTemplate,
  { period, content }: PeriodRecord,
): SearchDocument[] {
  const { role, shortTitle } = template;
  const run = content.checklists[role];
  if (!run) {
    return [];
  }

  const documents = getLogLines(run.log)
    .filter(line => line.text)
    .map(line =>
      createDocument(
        line.text,
        getLineLocation(template, line),
        getLineTarget(role, run, line),
        period,
      ),
    );
  const officerText = [run.officerName, run.homeAgency].filter(Boolean).join(', ');
  if (officerText) {
    const location = `${shortTitle} · Name and home agency`;
    documents.push(createDocument(officerText, location, { role, targetsOfficer: true }, period));
  }
  return documents;
}
