import type { TemplateField, WorksheetTemplate } from '../template';
import type { FieldValues } from '../worksheet';
import { hasValue } from './fieldValue';

const MAYDAY_SECTION_ID = 'mayday';

export function getMaydayFields(template: WorksheetTemplate): TemplateField[] {
  return template.fields.filter(field => field.section === MAYDAY_SECTION_ID);
}

/** Returns the first blank field, or else the last multiline one, where typed text is appended. */
export function findNextMaydayField(
  template: WorksheetTemplate,
  values: FieldValues,
): TemplateField | undefined {
  const fields = getMaydayFields(template);
  return (
    fields.find(field => !hasValue(values[field.id])) ??
    fields.filter(field => field.type === 'multiline').at(-1)
  );
}
