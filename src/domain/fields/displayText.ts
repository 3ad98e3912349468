import type { Field, FormTemplate } from '../formModel/template';
import { type FieldValues, getText, hasValue } from '../formModel/worksheet';
import { evaluateFormula } from '../formulas/evaluateFormula';
import { resolveOperand, type FormulaResult } from '../formulas/formula';
import { getRecountStartValues } from '../formulas/patientFormulas';
import type { PeriodContext } from '../formulas/periodContext';
import { getMinutesBetween } from '../formulas/timeFormulas';
import { MAYDAYS } from '../records/collections';
import { STRUCK_OUT_KEY } from '../records/timeHistory';
import { parseCount } from '../text/counts';
import { getUtcOffset, parseTimestamp, type Timestamp } from '../time/timestamp';
import { formatWorksheetTime } from '../time/timeText';
import { memoizeByIdentity } from '../utils/memoize';

interface DerivedCache {
  results: Map<Field, FormulaResult>;
  utcOffsets: Map<FormTemplate, string[]>;
}

const NO_RESULT: FormulaResult = { text: '' };

/** Selectors run after every action, and most actions leave the values and period as they are. */
const getCache = memoizeByIdentity<PeriodContext, (values: FieldValues) => DerivedCache>(() =>
  memoizeByIdentity(() => ({ results: new Map(), utcOffsets: new Map() })),
);

const getDerivedTimeFields = memoizeByIdentity((template: FormTemplate) =>
  template.fields.filter(
    field => field.format === 'time' && (field.formula ?? field.defaultFormula),
  ),
);

function getFormulaResult(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
  period: PeriodContext,
): FormulaResult {
  const formula = field.formula ?? field.defaultFormula;
  if (!formula) {
    return NO_RESULT;
  }
  const { results } = getCache(period)(values);
  const result =
    results.get(field) ?? evaluateFormula(formula, { template, row: field.row, values, period });
  results.set(field, result);
  return result;
}

function collectUtcOffsets(
  template: FormTemplate,
  values: FieldValues,
  period: PeriodContext,
): string[] {
  const derivedTexts = getDerivedTimeFields(template).map(
    field => getFormulaResult(template, field, values, period).text,
  );
  const timestamps = [...Object.values(values), ...derivedTexts]
    .map(parseTimestamp)
    .filter(timestamp => timestamp !== null);
  return [...new Set(timestamps.map(getUtcOffset))];
}

function getUtcOffsets(
  template: FormTemplate,
  values: FieldValues,
  period: PeriodContext,
): string[] {
  const { utcOffsets } = getCache(period)(values);
  const offsets = utcOffsets.get(template) ?? collectUtcOffsets(template, values, period);
  utcOffsets.set(template, offsets);
  return offsets;
}

/** Returns null unless `field` is the Problem box of a Mayday that was declared by mistake. */
function getMaydayStrikeOutTime({ id, row }: Field, values: FieldValues): Timestamp | null {
  return row?.tableId === MAYDAYS && id === `${row.id}.problem`
    ? parseTimestamp(values[`${row.id}.${STRUCK_OUT_KEY}`])
    : null;
}

/** Returns what a text field shows and prints; empty for a check box, drawing or prefill field. */
export function getDisplayText(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
  period: PeriodContext,
): string {
  const isTyped = !field.formula && hasValue(values[field.id]);
  const text = isTyped
    ? getText(values, field.id)
    : getFormulaResult(template, field, values, period).text;
  const formatTime = (time: Timestamp): string =>
    formatWorksheetTime(time, period, getUtcOffsets(template, values, period));
  const struckOutAt = getMaydayStrikeOutTime(field, values);
  if (struckOutAt) {
    return `DECLARED BY MISTAKE, struck out ${formatTime(struckOutAt)}. ${text}`.trim();
  }
  const timestamp = field.format === 'time' ? parseTimestamp(text) : null;
  return timestamp ? formatTime(timestamp) : text;
}

/** Returns why a field's value needs attention. A warning never blocks entry. */
export function getFieldWarning(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
  period: PeriodContext,
): string | null {
  if (!field.spanStart && !field.formula && !field.defaultFormula) {
    return null;
  }
  const typedText = getText(values, field.id);
  if (field.spanStart) {
    const startText = getText(values, resolveOperand(field.spanStart, field.row));
    return getMinutesBetween(startText, typedText).warning ?? null;
  }
  const { text, warning, overrideWarning } = getFormulaResult(template, field, values, period);
  if (overrideWarning && hasValue(typedText) && parseCount(typedText) !== parseCount(text)) {
    return overrideWarning;
  }
  return warning ?? null;
}

/**
 * Returns the values that a tap on minus or plus writes, from the count that `field` shows.
 * Minus turns a blank into 0. The result is null below zero and for text such as "~12", which a tap
 * must not replace.
 */
export function getSteppedValues(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
  period: PeriodContext,
  step: 1 | -1,
): FieldValues | null {
  const startValues = getRecountStartValues(values, field.id);
  const text = getText(startValues, field.id) || getDisplayText(template, field, values, period);
  if (text === '') {
    return { ...startValues, [field.id]: String(Math.max(step, 0)) };
  }
  const count = parseCount(text);
  return count === null || count + step < 0
    ? null
    : { ...startValues, [field.id]: String(count + step) };
}
