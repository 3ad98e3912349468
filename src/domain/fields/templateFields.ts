import type {
  Field,
  FieldRow,
  FormTemplate,
  TemplateField,
  TemplateTable,
  WorksheetTemplate,
} from '../formModel/template';
import type { FieldValues } from '../formModel/worksheet';
import {
  COUNT_COLUMN_IDS,
  createCountField,
  getUnitNumbers,
  parseCountFieldId,
  ROUNDS_TABLE_ID,
} from '../rollCall/parFields';
import { groupItems } from '../utils/arrays';
import { memoizeByIdentity } from '../utils/memoize';
import { createTableRow, MAX_TABLE_ROW_COUNT, parseRowReference } from './tableRows';

interface TemplateIndex {
  printedFields: Map<string, TemplateField>;
  printedFieldsByRowId: Map<string | undefined, TemplateField[]>;
  tables: Map<string, TemplateTable>;
  /** Keyed by row id and filled on demand, so that the fields of a row keep their identity. */
  rowFields: Map<string, Field[]>;
}

function createIndex(template: FormTemplate | WorksheetTemplate): TemplateIndex {
  const tables = 'tables' in template ? template.tables : [];
  return {
    printedFields: new Map(template.fields.map(field => [field.id, field])),
    printedFieldsByRowId: groupItems(template.fields, field => field.row?.id),
    tables: new Map(tables.map(table => [table.id, table])),
    rowFields: new Map(),
  };
}

const getTemplateIndex = memoizeByIdentity(createIndex);

/** Copies a field of row 1 to `row`, without its position on the page. */
function copyToRow(field: Field, firstRow: FieldRow, row: FieldRow): Field {
  const { choiceGroup } = field;
  const toRowId = (id: string): string => row.id + id.slice(firstRow.id.length);
  return {
    id: toRowId(field.id),
    section: field.section,
    printedSection: field.printedSection,
    label: field.label,
    type: field.type,
    format: field.format,
    isPlanned: field.isPlanned,
    spanStart: field.spanStart,
    suggests: field.suggests,
    formula: field.formula,
    defaultFormula: field.defaultFormula,
    choiceGroup: choiceGroup && { ...choiceGroup, id: toRowId(choiceGroup.id) },
    row,
    carriesOver: field.carriesOver,
    carriesUntil: field.carriesUntil,
  };
}

function createColumnFields(
  template: FormTemplate,
  table: TemplateTable,
  rowNumber: number,
): Field[] {
  const row = createTableRow(table, rowNumber);
  if (rowNumber <= table.printedRowCount) {
    const printedFields = getTemplateIndex(template).printedFieldsByRowId.get(row.id) ?? [];
    return printedFields.filter(field => !parseCountFieldId(field.id));
  }
  const firstRow = createTableRow(table, 1);
  return getColumnFields(template, table.id, 1).map(field => copyToRow(field, firstRow, row));
}

function getColumnFields(template: FormTemplate, tableId: string, rowNumber: number): Field[] {
  const { tables, rowFields } = getTemplateIndex(template);
  const table = tables.get(tableId);
  if (!table) {
    throw new Error(`Unknown tableId "${tableId}" in template "${template.title}"`);
  }
  const rowId = createTableRow(table, rowNumber).id;
  const fields = rowFields.get(rowId) ?? createColumnFields(template, table, rowNumber);
  rowFields.set(rowId, fields);
  return fields;
}

/**
 * Returns the fields of a printed or added row. With `values`, a PAR round also holds the counts of
 * each listed unit, between the round's inputs and its totals.
 */
export function getTableRowFields(
  template: FormTemplate,
  tableId: string,
  rowNumber: number,
  values: FieldValues = {},
): Field[] {
  const columnFields = getColumnFields(template, tableId, rowNumber);
  if (tableId !== ROUNDS_TABLE_ID) {
    return columnFields;
  }
  const countFields = getUnitNumbers(values).flatMap(unitNumber =>
    COUNT_COLUMN_IDS.map(columnId =>
      createCountField({ roundNumber: rowNumber, unitNumber, columnId }, values),
    ),
  );
  return [
    ...columnFields.filter(field => !field.formula),
    ...countFields,
    ...columnFields.filter(field => field.formula),
  ];
}

export function isEditableField(field: Field): boolean {
  return field.type !== 'prefill' && !field.formula;
}

/** Returns the printed fields that Prev and Next visit, in order. */
export const getEditableFields = memoizeByIdentity((template: FormTemplate): TemplateField[] =>
  template.fields.filter(isEditableField),
);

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

/** The accessible name: "Address", "Assignment 3, Unit", "Basement, Yes". */
export function getFieldName(field: Field): string {
  return [field.row?.label, field.choiceGroup?.label, field.label].filter(Boolean).join(', ');
}
