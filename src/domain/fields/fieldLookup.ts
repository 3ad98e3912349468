import { createCountField, parseCountFieldId } from '../rollCall/parFields';
import type { Field, FormTemplate, TemplateField } from '../template';
import { getTableRowFields } from './tableRowFields';
import { MAX_TABLE_ROW_COUNT, parseRowReference } from './tableRows';
import { getTemplateIndex } from './templateIndex';

export function isEditableField(field: Field): boolean {
  return field.type !== 'prefill' && !field.formula;
}

/** Returns the printed fields that Prev and Next visit, in order. */
export function getEditableFields(template: FormTemplate): TemplateField[] {
  return template.fields.filter(isEditableField);
}

export function findPrintedField(
  template: FormTemplate,
  fieldId: string,
): TemplateField | undefined {
  return getTemplateIndex(template).printedFields.get(fieldId);
}

function findAddedField(template: FormTemplate, fieldId: string): Field | undefined {
  const row = parseRowReference(fieldId);
  const table = row && getTemplateIndex(template).tables.get(row.tableId);
  if (!table || row.rowNumber > MAX_TABLE_ROW_COUNT) {
    return undefined;
  }
  const countReference = parseCountFieldId(fieldId);
  return countReference
    ? createCountField(countReference)
    : getTableRowFields(template, table.id, row.rowNumber).find(field => field.id === fieldId);
}

/** Finds a printed field, or a field of a row added past the printed ones. */
export function findField(template: FormTemplate, fieldId: string): Field | undefined {
  return findPrintedField(template, fieldId) ?? findAddedField(template, fieldId);
}
