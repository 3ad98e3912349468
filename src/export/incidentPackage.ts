import { getCheckedCount } from '../domain/activityLog/progress';
import type { Incident, OperationalPeriod } from '../domain/incident';
import type { PeriodContent, PeriodRecord } from '../domain/periodContent';
import { formatCount } from '../domain/plural';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../domain/template';
import { getChecklistTemplate } from '../templates/catalog';
import { getFormLogLines, type ExportForm, type FormHeader } from './exportForm';

export interface IncidentPackage {
  incident: Incident;
  /** Every period, also one that has no form in the package. */
  periods: OperationalPeriod[];
  /** In print order. */
  forms: ExportForm[];
}

const FORM_NOUNS = { worksheet: 'worksheet', checklist: 'checklist', activityLog: 'activity log' };

export function createIncidentPackage(
  incident: Incident,
  records: PeriodRecord[],
): IncidentPackage {
  return {
    incident,
    periods: records.map(({ period }) => period),
    forms: records.flatMap(({ period, content }) => [
      ...getFilledWorksheets({ incident, period }, content),
      ...getStartedChecklists({ incident, period }, content),
    ]),
  };
}

/** Returns, for example, `['2 worksheets', '1 checklist']`. */
export function formatFormCounts(forms: ExportForm[]): string[] {
  return Object.entries(FORM_NOUNS).flatMap(([kind, noun]) => {
    const formCount = forms.filter(form => form.kind === kind).length;
    return formCount > 0 ? [formatCount(formCount, noun)] : [];
  });
}

export function getPeriodForms(forms: ExportForm[], period: OperationalPeriod): ExportForm[] {
  return forms.filter(form => form.period.id === period.id);
}

function getFilledWorksheets(header: FormHeader, content: PeriodContent): ExportForm[] {
  return WORKSHEET_CODES.flatMap(code => {
    const entry = content.worksheets[code];
    return entry?.status === 'inProgress'
      ? [{ ...header, kind: 'worksheet', code, values: entry.values, drawings: entry.drawings }]
      : [];
  });
}

function getStartedChecklists(header: FormHeader, content: PeriodContent): ExportForm[] {
  return CHECKLIST_ROLES.flatMap((code): ExportForm[] => {
    const run = content.checklists[code];
    if (run && getCheckedCount(getChecklistTemplate(code).tasks, run) > 0) {
      return [{ ...header, kind: 'checklist', code, run }];
    }
    const hasTypedText = getFormLogLines({ run }).some(line => line.text !== '');
    return hasTypedText ? [{ ...header, kind: 'activityLog', code, run }] : [];
  });
}
