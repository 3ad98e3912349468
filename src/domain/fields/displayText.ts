import { evaluateFormula, type FormulaResult } from '../formulas/evaluateFormula';
import { memoizeByIdentity } from '../memoize';
import type { Field, FormTemplate } from '../template';
import type { FieldValues } from '../worksheet';
import { getInputText } from './input';

/** Selectors run after every action, and most actions leave the values as they are. */
const getResultCache = memoizeByIdentity<FieldValues, Map<Field, FormulaResult>>(() => new Map());

function getFormulaResult(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
): FormulaResult | null {
  const { formula, row } = field;
  if (!formula) {
    return null;
  }
  const results = getResultCache(values);
  const result = results.get(field) ?? evaluateFormula(formula, { template, row, values });
  results.set(field, result);
  return result;
}

/** Returns what a text field shows and prints; empty for a check box, drawing or prefill field. */
export function getDisplayText(template: FormTemplate, field: Field, values: FieldValues): string {
  return getFormulaResult(template, field, values)?.text ?? getInputText(field, values[field.id]);
}

/** Returns why a derived value needs attention. A warning never blocks entry. */
export function getFormulaWarning(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
): string | null {
  return getFormulaResult(template, field, values)?.warning ?? null;
}
