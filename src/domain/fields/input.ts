import type { Field } from '../template';
import { formatTime, parseTimestamp } from '../timestamp';
import type { FieldValue } from '../worksheet';
import { hasValue } from './fieldValue';
import { parseMinuteOfDay } from './timeOfDay';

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
