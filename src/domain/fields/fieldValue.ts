import type { FieldValue, FieldValues } from '../worksheet';

export const MAX_VALUE_LENGTH = 20000;

/** An unchecked box and whitespace alone are empty. */
export function hasValue(value: FieldValue | undefined): boolean {
  return typeof value === 'string' ? value.trim() !== '' : value === true;
}

export function getText(values: FieldValues, fieldId: string): string {
  const value = values[fieldId];
  return typeof value === 'string' ? value : '';
}
