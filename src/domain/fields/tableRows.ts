import type { FieldRow, TemplateTable } from '../formModel/template';
import { type FieldValues, hasValue } from '../formModel/worksheet';
import { memoize, memoizeByIdentity } from '../utils/memoize';

export const MAX_TABLE_ROW_COUNT = 500;

interface RowReference {
  tableId: string;
  rowNumber: number;
}

const ROW_ID_PATTERN = /^(\w+)\.([1-9]\d*)\./;

/**
 * Returns null unless `fieldId` has the form `<table id>.<row number>.<column id>`. Memoized,
 * because every keystroke scans all ids of a worksheet.
 */
export const parseRowReference = memoize((fieldId: string): RowReference | null => {
  const [, tableId, rowNumber] = ROW_ID_PATTERN.exec(fieldId) ?? [];
  return tableId ? { tableId, rowNumber: Number(rowNumber) } : null;
});

export function createTableRow(
  table: Pick<TemplateTable, 'id' | 'rowLabel'>,
  rowNumber: number,
): FieldRow {
  return {
    id: `${table.id}.${rowNumber}`,
    label: `${table.rowLabel} ${rowNumber}`,
    tableId: table.id,
    number: rowNumber,
  };
}

function collectUsedRows(values: FieldValues): Map<string, number[]> {
  const rowSets = new Map<string, Set<number>>();
  for (const fieldId of Object.keys(values)) {
    const reference = parseRowReference(fieldId);
    if (reference) {
      const rowSet = rowSets.get(reference.tableId) ?? new Set();
      if (!rowSet.has(reference.rowNumber) && hasValue(values[fieldId])) {
        rowSets.set(reference.tableId, rowSet.add(reference.rowNumber));
      }
    }
  }
  return new Map(
    Array.from(rowSets, ([tableId, rowSet]) => [tableId, [...rowSet].sort((a, b) => a - b)]),
  );
}

/** All tables and totals of a worksheet share one scan of its values. */
const getUsedRows = memoizeByIdentity(collectUsedRows);

/** Returns the numbers of the rows that have a value, ascending. */
export function getUsedRowNumbers(tableId: string, values: FieldValues): readonly number[] {
  return getUsedRows(values).get(tableId) ?? [];
}

/** Returns the highest row number that has a value; a cleared row keeps its number. */
export function getUsedRowCount(table: Pick<TemplateTable, 'id'>, values: FieldValues): number {
  return getUsedRowNumbers(table.id, values).at(-1) ?? 0;
}
