import { getLogLines, type LogLine } from '../activityLog/logLines';
import { getTaskText } from '../activityLog/tasks';
import { getInputText } from '../fields/input';
import { findField, getFieldName } from '../fields/templateFields';
import type { ChecklistRun } from '../formModel/checklist';
import type {
  ChecklistRole,
  ChecklistTemplate,
  Field,
  WorksheetTemplate,
} from '../formModel/template';
import type { EnteredText } from '../records/periodContent';
import { createDocument, type ChecklistTarget, type SearchDocument } from './searchDocument';

type FieldSource = Pick<SearchDocument, 'location' | 'target'>;

/** Every period repeats the same fields, so their documents share one name and one target. */
const sourcesByField = new WeakMap<Field, FieldSource>();

function getFieldSource(template: WorksheetTemplate, field: Field): FieldSource {
  let source = sourcesByField.get(field);
  if (!source) {
    source = {
      location: `${template.code} · ${getFieldName(field)}`,
      target: { templateCode: template.code, targetFieldId: field.id },
    };
    sourcesByField.set(field, source);
  }
  return source;
}

/** Indexes each value as the worksheet shows it, so a stored timestamp is only its time. */
export function getValueDocuments(
  template: WorksheetTemplate,
  { period, content }: EnteredText,
): SearchDocument[] {
  const values = content.worksheets[template.code]?.values ?? {};
  const documents: SearchDocument[] = [];
  for (const fieldId of Object.keys(values)) {
    const field = findField(template, fieldId);
    const text = field && !field.formula && getInputText(field, values[fieldId]);
    if (text) {
      const { location, target } = getFieldSource(template, field);
      documents.push(createDocument(text, location, target, period));
    }
  }
  return documents;
}

/** A note that its task still shows opens at the task; any other line opens in the log. */
function getLineTarget(role: ChecklistRole, run: ChecklistRun, line: LogLine): ChecklistTarget {
  const check = line.taskId === null ? undefined : run.checks[line.taskId];
  const isShownOnTask =
    check?.checked && check.note === line.text && !line.isSuperseded && !line.struckOutAt;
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
  { period, content }: EnteredText,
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
        getLineLocation(template, line) + (line.struckOutAt ? ' · struck out' : ''),
        getLineTarget(role, run, line),
        period,
      ),
    );
  const officerText = run.officers
    .flatMap(officer => [officer.officerName, officer.homeAgency])
    .filter(Boolean)
    .join(', ');
  if (officerText) {
    const location = `${shortTitle} · Name and home agency`;
    documents.push(createDocument(officerText, location, { role, targetsOfficer: true }, period));
  }
  return documents;
}
