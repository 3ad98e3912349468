import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../domain/formModel/template';
import type { Incident, OperationalPeriod } from '../domain/incident/incident';
import type { PeriodContent, PeriodWithContent } from '../domain/records/periodContent';
import { formatCount } from '../domain/text/counts';
import type { TimelineEvent } from '../domain/timeline/event';
import {
  addCorrectedEvents,
  createWorksheetForm,
  getFormLogLines,
  type ExportForm,
  type FormHeader,
} from './exportForm';
import { isFormSelected, type FormSelection } from './formSelection';
import { filterEvents } from './timelineExport';

export interface IncidentPackage {
  incident: Incident;
  /** Every selected period, also one that has no form in the package. */
  periods: OperationalPeriod[];
  /** In print order. */
  forms: ExportForm[];
  /** The size of the whole package. Present only when the sender left periods or forms out. */
  fullCounts?: { periodCount: number; formCount: number };
  omitsEmptyPages?: boolean;
  /** What is missing because of damage, such as "the sketches of OP 2". */
  unreadableParts?: string[];
  /** The events of `periods` and `forms`, oldest first. They print only with `hasTimeline`. */
  events?: readonly TimelineEvent[];
  hasTimeline?: boolean;
}

const FORM_NOUNS = { worksheet: 'worksheet', checklist: 'checklist', activityLog: 'activity log' };

export function createIncidentPackage(
  incident: Incident,
  records: PeriodWithContent[],
  events: readonly TimelineEvent[] = [],
): IncidentPackage {
  return {
    incident,
    periods: records.map(({ period }) => period),
    forms: records
      .flatMap(({ period, content }) => [
        ...WORKSHEET_CODES.filter(code => content.worksheets[code]?.status === 'inProgress').map(
          code => createWorksheetForm({ incident, period, content }, code),
        ),
        ...getStartedChecklists({ incident, period }, content),
      ])
      .map(form => addCorrectedEvents(form, events)),
    events,
  };
}

export function filterPackage(
  fullPackage: IncidentPackage,
  selection: FormSelection,
): IncidentPackage {
  const periods = fullPackage.periods.filter(({ id }) => !selection.excludedPeriodIds.includes(id));
  const forms = fullPackage.forms
    .filter(form => isFormSelected(selection, form.period.id, form.code))
    .map(form => (selection.excludedCodes.includes('PAR') ? removeRoundTimes(form) : form));
  const fullCounts = {
    periodCount: fullPackage.periods.length,
    formCount: fullPackage.forms.length,
  };
  const isPartial = periods.length < fullCounts.periodCount || forms.length < fullCounts.formCount;
  const events = filterEvents(fullPackage.events ?? [], selection, fullPackage.forms);
  return isPartial ? { ...fullPackage, periods, forms, events, fullCounts } : fullPackage;
}

export function describeUnreadableParts({
  unreadableParts = [],
}: Pick<IncidentPackage, 'unreadableParts'>): string | null {
  return unreadableParts.length > 0
    ? `Damaged, and so not included: ${unreadableParts.join(', ')}.`
    : null;
}

/** Returns "2 worksheets, 1 checklist", or "3 of 10 forms" when forms were left out. */
export function describePackageForms({ forms, fullCounts }: IncidentPackage): string {
  if (fullCounts && forms.length < fullCounts.formCount) {
    return `${forms.length} of ${formatCount(fullCounts.formCount, 'form')}`;
  }
  return Object.entries(FORM_NOUNS)
    .flatMap(([kind, noun]) => {
      const formCount = forms.filter(form => form.kind === kind).length;
      return formCount > 0 ? [formatCount(formCount, noun)] : [];
    })
    .join(', ');
}

/** The incident clock of CW-F otherwise repeats the times of the PAR form. */
function removeRoundTimes(form: ExportForm): ExportForm {
  return form.kind === 'worksheet'
    ? { ...form, periodContext: { ...form.periodContext, roundTimes: [] } }
    : form;
}

function getStartedChecklists(header: FormHeader, content: PeriodContent): ExportForm[] {
  return CHECKLIST_ROLES.flatMap((code): ExportForm[] => {
    const run = content.checklists[code];
    const form = { ...header, kind: 'checklist', code, run } as const;
    if (Object.values(run?.checks ?? {}).some(check => check.checked)) {
      return [form];
    }
    const hasLog =
      (run?.officers.length ?? 0) > 1 ||
      getFormLogLines(form).some(
        line => line.text !== '' || (line.kind === 'notApplicable' && !line.isSuperseded),
      );
    return hasLog ? [{ ...form, kind: 'activityLog' }] : [];
  });
}
