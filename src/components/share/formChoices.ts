import { CHECKLIST_ROLES, WORKSHEET_CODES, type FormCode } from '../../domain/formModel/template';
import { describeSensitiveContent, type SelectableForm } from '../../export/formSelection';
import { getFormSummary } from '../../templates/catalog';

/** More consecutive period numbers than this are shown as a range. */
const MAX_LISTED_PERIOD_COUNT = 3;

/** One row of the form chooser: a form in all the periods that have it. */
interface FormChoice {
  code: FormCode;
  title: string;
  /** "OP 1, 2, 3". */
  subtitle: string;
  /** "holds patient details". */
  warning?: string;
  periodIds: string[];
}

/** Returns the choices in package order. `forms` is ordered by period. */
export function getFormChoices(forms: SelectableForm[]): FormChoice[] {
  return [...WORKSHEET_CODES, ...CHECKLIST_ROLES].flatMap(code => {
    const matchingForms = forms.filter(form => form.code === code);
    if (matchingForms.length === 0) {
      return [];
    }
    const sensitiveContent = matchingForms.map(describeSensitiveContent).find(Boolean);
    return {
      code,
      title: getChoiceTitle(code),
      subtitle: `OP ${formatPeriodNumbers(matchingForms.map(form => form.period.index))}`,
      warning: sensitiveContent ? `holds ${sensitiveContent}` : undefined,
      periodIds: matchingForms.map(form => form.period.id),
    };
  });
}

/** A Command Staff worksheet (CS) has the same short title as its position's checklist. */
export function getChoiceTitle(code: FormCode): string {
  const { shortTitle, taskCount } = getFormSummary(code);
  if (taskCount > 0) {
    return `${shortTitle} checklist`;
  }
  return code.startsWith('CS-') ? `${shortTitle} worksheet` : shortTitle;
}

export function formatPeriodNumbers(numbers: number[]): string {
  const isConsecutive = numbers.every((number, index) => number === numbers[0]! + index);
  return isConsecutive && numbers.length > MAX_LISTED_PERIOD_COUNT
    ? `${numbers[0]}–${numbers.at(-1)}`
    : numbers.join(', ');
}
