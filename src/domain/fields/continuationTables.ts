import { clamp } from '../formModel/geometry';
import type { Field, TemplateTable, WorksheetTemplate } from '../formModel/template';
import { type FieldValues, getText, hasValue } from '../formModel/worksheet';
import type { PeriodContext } from '../formulas/periodContext';
import {
  COUNT_COLUMN_IDS,
  getCountFieldId,
  getUnitName,
  getUnitNumbers,
  PRINTED_ROUND_COUNT,
  PRINTED_UNIT_COUNT,
  ROUNDS_TABLE_ID,
} from '../rollCall/parFields';
import { formatCount } from '../text/counts';
import { splitIntoChunks } from '../utils/arrays';
import { getDisplayText, getFieldWarning } from './displayText';
import { createTableRow, getUsedRowCount, getUsedRowNumbers } from './tableRows';
import { findPrintedField, getTableRowFields } from './templateFields';

export interface ContinuationTable {
  title: string;
  headings: string[];
  /** Relative column widths. */
  columnWeights: number[];
  rows: string[][];
  /** Indexed like `rows`: whether the cell's field has a warning. */
  warningFlags?: boolean[][];
}

/** Weights are about the printed widths in points. */
const ROW_NUMBER_WEIGHT = 28;
const MIN_COLUMN_WEIGHT = 52;
const MAX_COLUMN_WEIGHT = 240;

const GRID_COLUMN_COUNT = 4;

/** The first column of a grid or a roll call table, relative to each of the others. */
const LABEL_COLUMN_WEIGHT = 2;

/** An input of a table row that prints in the grid of another section, one column per row. */
function isGridInput(field: Field): boolean {
  return field.printedSection !== undefined && !field.formula;
}

/** The fields that print as one column: a single field, or the boxes of a choice group. */
type Column = [Field, ...Field[]];

function getColumns(template: WorksheetTemplate, tableId: string, rowNumber: number): Column[] {
  const columns = new Map<string, Column>();
  const rowFields = getTableRowFields(template, tableId, rowNumber);
  for (const field of rowFields.filter(rowField => !isGridInput(rowField))) {
    const columnId = field.choiceGroup?.id ?? field.id;
    const column = columns.get(columnId);
    columns.set(columnId, column ? [...column, field] : [field]);
  }
  return [...columns.values()];
}

function getColumnWeight(template: WorksheetTemplate, [field]: Column): number {
  const printedWidth = findPrintedField(template, field.id)?.cell.w ?? 0;
  return clamp(printedWidth, MIN_COLUMN_WEIGHT, MAX_COLUMN_WEIGHT);
}

function getCellText(
  template: WorksheetTemplate,
  column: Column,
  values: FieldValues,
  period: PeriodContext,
): string {
  if (column[0].type !== 'checkbox') {
    return getDisplayText(template, column[0], values, period);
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
  period: PeriodContext,
): ContinuationTable {
  const columns = getColumns(template, table.id, 1);
  return {
    title: template.sections.find(({ id }) => id === table.section)?.title ?? table.rowLabel,
    headings: ['No.', ...columns.map(([field]) => field.choiceGroup?.label ?? field.label)],
    columnWeights: [ROW_NUMBER_WEIGHT, ...columns.map(column => getColumnWeight(template, column))],
    rows: getAddedRowNumbers(table, values).map(rowNumber => [
      String(rowNumber),
      ...getColumns(template, table.id, rowNumber).map(column =>
        getCellText(template, column, values, period),
      ),
    ]),
    warningFlags: getAddedRowNumbers(table, values).map(rowNumber => [
      false,
      ...getColumns(template, table.id, rowNumber).map(
        ([field]) => getFieldWarning(template, field, values, period) !== null,
      ),
    ]),
  };
}

/** Continues each grid that prints the rows of `table` as columns, as the Mayday actions do. */
function getGridTables(
  template: WorksheetTemplate,
  table: TemplateTable,
  values: FieldValues,
  period: PeriodContext,
): ContinuationTable[] {
  const chunks = splitIntoChunks(getAddedRowNumbers(table, values), GRID_COLUMN_COUNT);
  return template.sections.flatMap(section =>
    chunks.flatMap(rowNumbers => {
      const columns = rowNumbers.map(rowNumber =>
        getTableRowFields(template, table.id, rowNumber).filter(
          field => isGridInput(field) && field.printedSection === section.id,
        ),
      );
      const fields = columns.flat();
      if (!fields.some(field => hasValue(values[field.id]))) {
        return [];
      }
      return {
        title: section.title,
        headings: ['', ...rowNumbers.map(rowNumber => createTableRow(table, rowNumber).label)],
        columnWeights: [LABEL_COLUMN_WEIGHT, ...rowNumbers.map(() => 1)],
        rows: (columns[0] ?? []).map(({ label }) => [
          label,
          ...fields
            .filter(field => field.label === label)
            .map(field => getDisplayText(template, field, values, period)),
        ]),
      };
    }),
  );
}

/** Returns the rows of `table` past its `printedRowCount`, with the grids that belong to them. */
export function getRowTables(
  template: WorksheetTemplate,
  table: TemplateTable,
  values: FieldValues,
  period: PeriodContext,
): ContinuationTable[] {
  return [
    getAddedRowsTable(template, table, values, period),
    ...getGridTables(template, table, values, period),
  ];
}

/** Returns every table value that the printed form has no box for. */
export function getContinuationTables(
  template: WorksheetTemplate,
  values: FieldValues,
  period: PeriodContext,
): ContinuationTable[] {
  return template.tables
    .flatMap(table => [
      ...(table.id === ROUNDS_TABLE_ID ? getRollCallTables(values) : []),
      ...getRowTables(template, table, values, period),
    ])
    .filter(({ rows }) => rows.length > 0);
}

/** Returns the note for the form page, or null when every used row is printed on it. */
export function getOverflowNote(table: TemplateTable, values: FieldValues): string | null {
  const rowCount = getAddedRowNumbers(table, values).length;
  return rowCount > 0 ? `+${formatCount(rowCount, 'row')} on Continuation page` : null;
}

function getRollCallBlockTable(blockIndex: number, values: FieldValues): ContinuationTable {
  const firstRound = blockIndex * PRINTED_ROUND_COUNT + 1;
  const rounds = Array.from({ length: PRINTED_ROUND_COUNT }, (_, index) => firstRound + index);
  const headings = rounds.flatMap(round => [`Round ${round} expected`, `Round ${round} counted`]);

  const rows = getUnitNumbers(values)
    .filter(unitNumber => blockIndex > 0 || unitNumber > PRINTED_UNIT_COUNT)
    .flatMap(unitNumber => {
      const counts = rounds.flatMap(round =>
        COUNT_COLUMN_IDS.map(id => getText(values, getCountFieldId(round, unitNumber, id))),
      );
      return counts.some(hasValue) ? [[getUnitName(values, unitNumber), ...counts]] : [];
    });

  return {
    title: `Roll call, rounds ${firstRound}–${firstRound + PRINTED_ROUND_COUNT - 1}`,
    headings: ['Unit', ...headings],
    columnWeights: [LABEL_COLUMN_WEIGHT, ...headings.map(() => 1)],
    rows,
  };
}

/** Returns the PAR counts that lie outside the printed grid, in blocks of five rounds. */
function getRollCallTables(values: FieldValues): ContinuationTable[] {
  const roundCount = getUsedRowCount({ id: ROUNDS_TABLE_ID }, values);
  const blockCount = Math.ceil(roundCount / PRINTED_ROUND_COUNT);
  return Array.from({ length: blockCount }, (_, blockIndex) =>
    getRollCallBlockTable(blockIndex, values),
  );
}
