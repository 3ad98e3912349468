import type { FormCode } from '../domain/formModel/template';
import { type FieldValues, hasValue } from '../domain/formModel/worksheet';
import type { OperationalPeriod } from '../domain/incident/incident';

/** What the sender left out of an export. Exclusions are stored, so the default is everything. */
export interface FormSelection {
  excludedPeriodIds: readonly string[];
  excludedCodes: readonly FormCode[];
}

/** One form of one period. Every ExportForm is one. */
export interface SelectableForm {
  period: OperationalPeriod;
  code: FormCode;
  /** Absent for a checklist. */
  values?: FieldValues;
}

interface SensitiveContent {
  description: string;
  /** Limits the mark to a form with a value under this prefix. Otherwise any entry counts. */
  fieldIdPrefix?: string;
}

export const FULL_SELECTION: FormSelection = { excludedPeriodIds: [], excludedCodes: [] };

/** Any command worksheet can hold a Mayday. */
const MAYDAY_CONTENT: SensitiveContent = {
  description: 'Mayday details',
  fieldIdPrefix: 'mayday.',
};

const SENSITIVE_CONTENTS: Partial<Record<FormCode, SensitiveContent>> = {
  'CW-H': { description: 'medical details', fieldIdPrefix: 'medicalMonitoring.' },
  'CW-L': { description: 'suspect details' },
  'CW-M': { description: 'patient details' },
  'CS-P': { description: 'unreleased information' },
  'CS-S': { description: 'injury details' },
};

export function isFormSelected(
  selection: FormSelection,
  periodId: string,
  code: FormCode,
): boolean {
  return !selection.excludedPeriodIds.includes(periodId) && !selection.excludedCodes.includes(code);
}

export function togglePeriod(selection: FormSelection, periodId: string): FormSelection {
  return { ...selection, excludedPeriodIds: toggleItem(selection.excludedPeriodIds, periodId) };
}

export function toggleForm(selection: FormSelection, code: FormCode): FormSelection {
  return { ...selection, excludedCodes: toggleItem(selection.excludedCodes, code) };
}

/** Returns text such as "patient details", or null if the form has no sensitive content. */
export function describeSensitiveContent({ code, values = {} }: SelectableForm): string | null {
  const isPresent = ({ fieldIdPrefix }: SensitiveContent): boolean =>
    !fieldIdPrefix ||
    Object.keys(values).some(
      fieldId => fieldId.startsWith(fieldIdPrefix) && hasValue(values[fieldId]),
    );
  const contents = [SENSITIVE_CONTENTS[code] ?? [], MAYDAY_CONTENT].flat().filter(isPresent);
  return contents.map(({ description }) => description).join(' and ') || null;
}

function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
