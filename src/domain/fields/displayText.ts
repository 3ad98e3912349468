import { evaluateFormula } from '../formulas/evaluateFormula';
import type { Field, FormTemplate } from '../template';
import type { FieldValues } from '../worksheet';
import { getInputText } from './input';

/** Returns what a text field shows and prints; empty for a check box, drawing or prefill field. */
export function getDisplayText(template: FormTemplate, field: Field, values: FieldValues): string {
  return field.formula
    ? evaluateFormula(field.formula, { template, row: field.row, values }).text
    : getInputText(field, values[field.id]);
}

/** Returns why a derived value needs attention. A warning never blocks entry. */
export function getFormulaWarning(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
): string | null {
  const result =
    field.formula && evaluateFormula(field.formula, { template, row: field.row, values });
  return result?.warning ?? null;
}
