import { findPrintedField } from '../../../../domain/fields/fieldLookup';
import { isTimeField } from '../../../../domain/fields/input';
import type { Field, WorksheetTemplate } from '../../../../domain/template';
import type { InputKind, ListItem } from './listItem';

/** In PDF points. */
const MAX_SHORT_COLUMN_WIDTH = 64;
const MIN_LONG_COLUMN_WIDTH = 300;
const MIN_LONG_FIELD_WIDTH = 500;

/** Returns an item for each field, or for each run of check boxes in one group. */
export function createFieldItems(template: WorksheetTemplate, fields: Field[]): ListItem[] {
  const items: ListItem[] = [];
  fields.forEach((field, index) => {
    const lastItem = items[items.length - 1];
    const isSameGroup = field.choiceGroup?.id === fields[index - 1]?.choiceGroup?.id;
    if (field.type === 'checkbox' && lastItem?.kind === 'choices' && isSameGroup) {
      lastItem.fields.push(field);
    } else {
      items.push(createFieldItem(template, field));
    }
  });
  return items;
}

function createFieldItem(template: WorksheetTemplate, field: Field): ListItem {
  const key = field.id;
  if (field.type === 'checkbox') {
    return { kind: 'choices', key, label: field.choiceGroup?.label ?? '', fields: [field] };
  }
  const drawingField = field.type === 'drawing' && findPrintedField(template, field.id);
  if (drawingField) {
    return { kind: 'sketch', key, field: drawingField };
  }
  return field.formula
    ? { kind: 'total', key, field }
    : { kind: 'input', key, field, inputKind: getInputKind(template, field) };
}

function getInputKind(template: WorksheetTemplate, field: Field): InputKind {
  if (isTimeField(field)) {
    return 'time';
  }
  if (field.format === 'count') {
    return 'count';
  }
  if (field.type === 'multiline') {
    return 'multiline';
  }
  const { row } = field;
  // An added row has no position, so a column's width is read from row 1.
  const printedId = row?.tableId ? field.id.replace(row.id, `${row.tableId}.1`) : field.id;
  const width = findPrintedField(template, printedId)?.w ?? 0;
  if (width >= (row ? MIN_LONG_COLUMN_WIDTH : MIN_LONG_FIELD_WIDTH)) {
    return 'longText';
  }
  return row && !field.format && width <= MAX_SHORT_COLUMN_WIDTH ? 'shortText' : 'text';
}
