import { getLogLines, type LogLine } from '../domain/activityLog/logLines';
import type { ChecklistRun } from '../domain/checklist';
import { getPrefillText } from '../domain/fields/prefill';
import { createPeriodContext, type PeriodContext } from '../domain/formulas/periodContext';
import type { Incident, OperationalPeriod } from '../domain/incident';
import type { PeriodContent, PeriodRecord } from '../domain/periodContent';
import type { ChecklistRole, PrefillKey, WorksheetCode } from '../domain/template';
import type { WorksheetEntry } from '../domain/worksheet';
import { getFormSummary } from '../templates/formSummaries';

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
}

export interface ChecklistForm extends FormHeader {
  /** `activityLog` is the log of a checklist without its form. */
  kind: 'checklist' | 'activityLog' | 'ics214';
  code: ChecklistRole;
  run: ChecklistRun | undefined;
}

/** One form of one operational period, with everything that it prints. */
export type ExportForm = WorksheetForm | ChecklistForm;

/** `records` holds every period of the incident, because some totals depend on other forms. */
export function createWorksheetForm(
  { incident, period, content }: ExportPeriod,
  code: WorksheetCode,
  records: PeriodRecord[],
): WorksheetForm {
  const { values = {}, drawings = {} } = content.worksheets[code] ?? {};
  const periodContext = createPeriodContext(period, records);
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
  const officer = form.kind === 'worksheet' ? undefined : form.run;
  return getPrefillText(prefillKey, form.incident, form.period, officer);
}

export function getFormTitle({ kind, code }: ExportForm): string {
  const { title, shortTitle } = getFormSummary(code);
  return kind === 'worksheet' || kind === 'checklist' ? title : `${shortTitle} Activity Log`;
}

export function getFormLogLines({ run }: Pick<ChecklistForm, 'run'>): LogLine[] {
  return getLogLines(run?.log ?? []);
}
