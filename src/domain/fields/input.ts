import type { Field, FormTemplate } from '../formModel/template';
import { type FieldValue, type FieldValues, hasValue } from '../formModel/worksheet';
import { parseMinuteOfDay } from '../time/timeOfDay';
import { formatTime, parseTimestamp } from '../time/timestamp';
import { getTableRowFields } from './templateFields';

export function isTextField({ type }: Field): boolean {
  return type === 'text' || type === 'multiline';
}

export function isTimeField(field: Field): boolean {
  return !field.formula && field.format === 'time';
}

/** Whether a time field holds text that cannot be resolved to a time. */
export function isInvalidTime(field: Field, value: FieldValue | undefined): boolean {
  return (
    isTimeField(field) &&
    hasValue(value) &&
    !parseTimestamp(value) &&
    parseMinuteOfDay(String(value)) === null
  );
}

/** Returns what the field's input shows. A dated time is edited as `HH:mm`. */
export function getInputText(field: Field, value: FieldValue | undefined): string {
  const timestamp = field.format === 'time' ? parseTimestamp(value) : null;
  if (timestamp) {
    return formatTime(timestamp);
  }
  return typeof value === 'string' ? value : '';
}

function getGroupFields(template: FormTemplate, { row, choiceGroup }: Field): Field[] {
  const candidates: Field[] =
    row?.tableId && row.number
      ? getTableRowFields(template, row.tableId, row.number)
      : template.fields;
  return candidates.filter(candidate => candidate.choiceGroup?.id === choiceGroup?.id);
}

/** Returns the values that a tap on the check box `field` changes. */
export function getToggledValues(
  template: FormTemplate,
  field: Field,
  values: FieldValues,
): FieldValues {
  const clearedFields = field.choiceGroup?.isExclusive
    ? getGroupFields(template, field).filter(({ id }) => values[id] === true)
    : [];
  return {
    ...Object.fromEntries(clearedFields.map(({ id }) => [id, false])),
    [field.id]: values[field.id] !== true,
  };
}
