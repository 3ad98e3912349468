import { getLogLines, type LogLine } from '../domain/activityLog/logLines';
import { getOfficers, joinOfficers } from '../domain/activityLog/officers';
import { getPrefillText } from '../domain/fields/prefill';
import type { ActivityLogEntry, ChecklistRun, OfficerTerm } from '../domain/formModel/checklist';
import type { ChecklistRole, PrefillKey, WorksheetCode } from '../domain/formModel/template';
import type { WorksheetEntry } from '../domain/formModel/worksheet';
import type { PeriodContext } from '../domain/formulas/periodContext';
import type { Incident, OperationalPeriod } from '../domain/incident/incident';
import type { PeriodContent } from '../domain/records/periodContent';
import { getEpochMs } from '../domain/time/timestamp';
import type { TimelineEvent } from '../domain/timeline/event';
import { groupItems } from '../domain/utils/arrays';
import { getFormSummary } from '../templates/catalog';

/** What the header of every form prints. */
export interface FormHeader {
  incident: Incident;
  period: OperationalPeriod;
}

export interface ExportPeriod extends FormHeader {
  content: PeriodContent;
}

export interface WorksheetForm extends FormHeader, Pick<WorksheetEntry, 'values' | 'drawings'> {
  kind: 'worksheet';
  code: WorksheetCode;
  periodContext: PeriodContext;
  /** The form's times that were corrected or struck out. */
  correctedEvents?: readonly TimelineEvent[];
}

export interface ChecklistForm extends FormHeader {
  /** `activityLog` is the log of a checklist without its form. */
  kind: 'checklist' | 'activityLog' | 'ics214';
  code: ChecklistRole;
  run: ChecklistRun | undefined;
  /** Printed among the log's own lines. Oldest first. */
  commandEvents?: readonly TimelineEvent[];
}

/** The part of a position's log that one officer kept. */
export interface OfficerLog {
  officer: OfficerTerm;
  lines: LogLine[];
}

/** One form of one operational period, with everything that it prints. */
export type ExportForm = WorksheetForm | ChecklistForm;

export function createWorksheetForm(
  { incident, period, content }: ExportPeriod,
  code: WorksheetCode,
): WorksheetForm {
  const { values = {}, drawings = {} } = content.worksheets[code] ?? {};
  const periodContext = content.context;
  return { incident, period, kind: 'worksheet', code, values, drawings, periodContext };
}

export function createChecklistForm(
  { incident, period, content }: ExportPeriod,
  code: ChecklistRole,
  kind: ChecklistForm['kind'],
): ChecklistForm {
  return { incident, period, kind, code, run: content.checklists[code] };
}

export function getHeaderText(form: ExportForm, prefillKey: PrefillKey): string {
  const officer = form.kind === 'worksheet' ? undefined : joinOfficers(getFormOfficers(form));
  return getPrefillText(prefillKey, form.incident, form.period, officer);
}

export function getFormTitle({ kind, code }: ExportForm): string {
  const { title, shortTitle } = getFormSummary(code);
  return kind === 'worksheet' || kind === 'checklist' ? title : `${shortTitle} Activity Log`;
}

/** `timeline` holds the events of the whole incident. */
export function addCorrectedEvents(
  form: ExportForm,
  timeline: readonly TimelineEvent[],
): ExportForm {
  if (form.kind !== 'worksheet') {
    return form;
  }
  const correctedEvents = timeline
    .filter(event => (event.originalAt || event.struckOutAt) && event.periodId === form.period.id)
    .filter(event => event.formCodes.every(code => code === form.code));
  return { ...form, correctedEvents };
}

function getFormOfficers({ run, period, code }: ChecklistForm): OfficerTerm[] {
  return getOfficers(run, period, code);
}

/** An event belongs to the officer who held the position at its time. */
function toLogEntry(event: TimelineEvent, officers: OfficerTerm[]): ActivityLogEntry {
  const officer = officers
    .filter(({ startedAt }) => !startedAt || getEpochMs(startedAt) <= event.epochMs)
    .at(-1);
  return { ...event, taskId: null, action: 'note', officerId: officer?.id };
}

/** The log keeps its insertion order. A command event precedes the first entry that is later. */
export function getFormLogLines(form: ChecklistForm): LogLine[] {
  const officers = getFormOfficers(form);
  const pendingEvents = [...(form.commandEvents ?? [])];
  const entries: ActivityLogEntry[] = [];
  for (const entry of form.run?.log ?? []) {
    while (pendingEvents[0] && pendingEvents[0].epochMs < getEpochMs(entry.at)) {
      entries.push(toLogEntry(pendingEvents.shift()!, officers));
    }
    entries.push(entry);
  }
  return getLogLines(entries.concat(pendingEvents.map(event => toLogEntry(event, officers))));
}

/** In the order of relief. A relieved officer with neither a name nor a line is omitted. */
export function getOfficerLogs(form: ChecklistForm): OfficerLog[] {
  const officers = getFormOfficers(form);
  const linesByOfficer = groupItems(
    getFormLogLines(form),
    line => officers.find(({ id }) => id === line.officerId) ?? officers[0],
  );
  return officers
    .map(officer => ({ officer, lines: linesByOfficer.get(officer) ?? [] }))
    .filter(
      ({ officer, lines }) =>
        officer === officers.at(-1) || officer.officerName || lines.length > 0,
    );
}
