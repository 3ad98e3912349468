import type { Field, WorksheetTemplate } from '../formModel/template';
import type { FieldValues } from '../formModel/worksheet';
import { resolveOperand } from '../formulas/formula';
import type { Timestamp } from '../time/timestamp';
import { getUsedRowCount, MAX_TABLE_ROW_COUNT } from './tableRows';
import { getTableRowFields } from './templateFields';

/** The times at which a crew enters a hazard. */
const ENTRY_COLUMN_IDS = ['in', 'onAir'];

/** Like the time columns, these describe one entry and are not copied to the new row. */
const SINGLE_ENTRY_COLUMN_IDS = ['rehab', 'startPressure'];

interface Reentry {
  rowLabel: string;
  patch: FieldValues;
}

/**
 * A crew that came out and goes in again gets a new row, so that it counts as inside and its first
 * entry stays on record. Returns null unless `field` is the start of such a finished entry.
 */
export function getReentry(
  template: WorksheetTemplate,
  field: Field,
  values: FieldValues,
  now: Timestamp,
): Reentry | null {
  const { row } = field;
  const getColumnId = ({ id }: Field): string => id.slice(`${row?.id}.`.length);
  if (
    !row?.tableId ||
    !row.number ||
    !values[field.id] ||
    !ENTRY_COLUMN_IDS.includes(getColumnId(field))
  ) {
    return null;
  }
  const rowFields = getTableRowFields(template, row.tableId, row.number);
  const hasEnded = rowFields.some(
    ({ id, spanStart }) => spanStart && resolveOperand(spanStart, row) === field.id && values[id],
  );
  const newRowNumber = getUsedRowCount({ id: row.tableId }, values) + 1;
  if (!hasEnded || newRowNumber > MAX_TABLE_ROW_COUNT) {
    return null;
  }

  const newRow = getTableRowFields(template, row.tableId, newRowNumber)[0]!.row!;
  const crewEntries = rowFields
    .filter(item => item.format !== 'time' && !SINGLE_ENTRY_COLUMN_IDS.includes(getColumnId(item)))
    .map(item => [`${newRow.id}.${getColumnId(item)}`, values[item.id] ?? '']);
  const patch = { ...Object.fromEntries(crewEntries), [`${newRow.id}.${getColumnId(field)}`]: now };
  return { rowLabel: newRow.label, patch };
}
