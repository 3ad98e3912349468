import { ROUNDS_TABLE_ID } from '../rollCall/parFields';
import { formatCount } from '../plural';
import type { Field, TemplateTable, WorksheetTemplate } from '../template';
import type { FieldValues } from '../worksheet';
import { getDisplayText } from './displayText';
import { findPrintedField } from './fieldLookup';
import { getRollCallTables } from './rollCallTables';
import { getTableRowFields } from './tableRowFields';
import { getUsedRowNumbers } from './tableRows';

export interface ContinuationTable {
  title: string;
  headings: string[];
  /** Relative column widths. */
  columnWeights: number[];
  rows: string[][];
}

/** Weights are about the printed widths in points. */
const ROW_NUMBER_WEIGHT = 28;
const MIN_COLUMN_WEIGHT = 52;
const MAX_COLUMN_WEIGHT = 240;

/** The fields that print as one column: a single field, or the boxes of a choice group. */
type Column = [Field, ...Field[]];

function getColumns(template: WorksheetTemplate, tableId: string, rowNumber: number): Column[] {
  const columns = new Map<string, Column>();
  for (const field of getTableRowFields(template, tableId, rowNumber)) {
    const columnId = field.choiceGroup?.id ?? field.id;
    const column = columns.get(columnId);
    columns.set(columnId, column ? [...column, field] : [field]);
  }
  return [...columns.values()];
}

function getColumnWeight(template: WorksheetTemplate, [field]: Column): number {
  const printedWidth = findPrintedField(template, field.id)?.cell.w ?? 0;
  return Math.min(Math.max(printedWidth, MIN_COLUMN_WEIGHT), MAX_COLUMN_WEIGHT);
}

function getCellText(template: WorksheetTemplate, column: Column, values: FieldValues): string {
  if (column[0].type !== 'checkbox') {
    return getDisplayText(template, column[0], values);
  }
  return column
    .filter(field => values[field.id] === true)
    .map(field => (field.choiceGroup ? field.label : 'Yes'))
    .join(', ');
}

function getAddedRowNumbers(table: TemplateTable, values: FieldValues): number[] {
  return getUsedRowNumbers(table.id, values).filter(row => row > table.printedRowCount);
}

function getAddedRowsTable(
  template: WorksheetTemplate,
  table: TemplateTable,
  values: FieldValues,
): ContinuationTable {
  const columns = getColumns(template, table.id, 1);
  return {
    title: template.sections.find(({ id }) => id === table.section)?.title ?? table.rowLabel,
    headings: ['No.', ...columns.map(([field]) => field.choiceGroup?.label ?? field.label)],
    columnWeights: [ROW_NUMBER_WEIGHT, ...columns.map(column => getColumnWeight(template, column))],
    rows: getAddedRowNumbers(table, values).map(rowNumber => [
      String(rowNumber),
      ...getColumns(template, table.id, rowNumber).map(column =>
        getCellText(template, column, values),
      ),
    ]),
  };
}

/** Returns every table value that the printed form has no box for. */
export function getContinuationTables(
  template: WorksheetTemplate,
  values: FieldValues,
): ContinuationTable[] {
  return template.tables
    .flatMap(table => [
      ...(table.id === ROUNDS_TABLE_ID ? getRollCallTables(values) : []),
      getAddedRowsTable(template, table, values),
    ])
    .filter(({ rows }) => rows.length > 0);
}

/** Returns the note for the form page, or null when every used row is printed on it. */
export function getOverflowNote(table: TemplateTable, values: FieldValues): string | null {
  const rowCount = getAddedRowNumbers(table, values).length;
  return rowCount > 0 ? `+${formatCount(rowCount, 'row')} on Continuation page` : null;
}
