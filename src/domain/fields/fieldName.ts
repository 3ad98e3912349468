import type { Field } from '../template';

/** The accessible name: "Address", "Assignment 3, Unit", "Basement, Yes". */
export function getFieldName(field: Field): string {
  return [field.row?.label, field.choiceGroup?.label, field.label].filter(Boolean).join(', ');
}
