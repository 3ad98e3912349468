import { getCheckedCount } from '../domain/activityLog/progress';
import type { Incident, OperationalPeriod } from '../domain/incident';
import type { PeriodContent, PeriodRecord } from '../domain/periodContent';
import { formatCount } from '../domain/plural';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../domain/template';
import { getChecklistTemplate } from '../templates/catalog';
import {
  createWorksheetForm,
  getFormLogLines,
  type ExportForm,
  type FormHeader,
} from './exportForm';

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
      ...WORKSHEET_CODES.filter(code => content.worksheets[code]?.status === 'inProgress').map(
        code => createWorksheetForm({ incident, period, content }, code, records),
      ),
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
