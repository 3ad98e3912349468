import type { Field, FormTemplate } from '../template';
import type { FieldValues } from '../worksheet';
import { getTableRowFields } from './tableRowFields';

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
