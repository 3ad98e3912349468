import { createTableRow } from '../../src/domain/fields/tableRows';
import type { FieldRow } from '../../src/domain/formModel/template';
import { splitIntoChunks } from '../../src/domain/utils/arrays';
import type {
  CellOptions,
  FieldCell,
  GridBlock,
  GridCell,
  RecordsBlock,
  RowBlock,
  TableDefinition,
} from './definition';

interface TableOptions
  extends TableDefinition, Pick<GridBlock, 'footers'>, Pick<CellOptions, 'carriesUntil'> {
  columns: FieldCell[];
  /** 2 prints a narrow table two rows across. */
  rowsPerLine?: number;
}

interface MatrixRow extends FieldRow {
  cells: FieldCell[];
}

function createPrintedRows(table: TableDefinition): FieldRow[] {
  return Array.from({ length: table.printedRowCount }, (_, index) =>
    createTableRow(table, index + 1),
  );
}

/** Rows of equally wide cells of one kind. `labels` is keyed by cell id. */
export function defineRows(
  defineCell: (id: string, label: string) => FieldCell,
  cellsPerRow: number,
  labels: Record<string, string>,
): RowBlock[] {
  const cells = Object.entries(labels).map(([id, label]) => defineCell(id, label));
  return splitIntoChunks(cells, cellsPerRow);
}

/** A table that the user can extend past `printedRowCount`. */
export function defineTable(options: TableOptions): GridBlock {
  const { columns, rowsPerLine = 1, footers, carriesUntil, ...table } = options;
  const rows = createPrintedRows(table).map((row): GridCell[] => [
    { kind: 'caption', style: 'rowNumber', label: String(row.number) },
    ...columns.map(column => ({ ...column, row, carriesUntil })),
  ]);
  const lines = splitIntoChunks(rows, rowsPerLine).map(line => line.flat());
  return { kind: 'grid', rows: lines, footers, table };
}

export function defineRecords(options: TableDefinition & { lines: RowBlock[] }): RecordsBlock {
  const { lines, ...table } = options;
  const records = createPrintedRows(table).map(row =>
    lines.map(line => line.map(cell => ({ ...cell, row }))),
  );
  return { kind: 'records', records, table };
}

/** A grid of fixed, named rows. */
export function defineMatrix(heading: string, rows: MatrixRow[]): GridBlock {
  return {
    kind: 'grid',
    rows: rows.map(({ cells, ...row }) => [
      { kind: 'caption', style: 'rowHeading', label: row.label, heading },
      ...cells.map(cell => ({ span: 1, ...cell, row })),
    ]),
  };
}
