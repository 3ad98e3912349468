import { getOverflowNote } from '../../../domain/fields/continuationTables';
import { getUsedRowCount } from '../../../domain/fields/tableRows';
import type { TemplateTable } from '../../../domain/template';
import type { FieldValues } from '../../../domain/worksheet';

/** The printed overflow note or, once the last printed row is used, where to add another. */
export function getTableNote(table: TemplateTable, values: FieldValues): string | null {
  return getUsedRowCount(table, values) === table.printedRowCount
    ? 'Add rows in the Field list'
    : getOverflowNote(table, values);
}
