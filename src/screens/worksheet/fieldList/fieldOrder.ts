import { getUsedRowCount, MAX_TABLE_ROW_COUNT } from '../../../domain/fields/tableRows';
import { getTableRowFields, isEditableField } from '../../../domain/fields/templateFields';
import type { Field, WorksheetTemplate } from '../../../domain/formModel/template';
import type { FieldValues } from '../../../domain/formModel/worksheet';
import { getListSection, getListSections, type FieldBlock } from './sections';

/** 1 is Next and -1 is Prev. */
export type Step = 1 | -1;

function isInBlock(field: Field, { table, fields }: FieldBlock): boolean {
  return table ? table.id === field.row?.tableId : fields.some(({ id }) => id === field.id);
}

/** Returns the editable fields of the table row, or else of the block, that holds `field`. */
export function getSiblingFields(
  template: WorksheetTemplate,
  field: Field,
  values: FieldValues,
): Field[] {
  const { tableId, number: rowNumber } = field.row ?? {};
  const { inputBlocks } = getListSection(template, field.section);
  const fields =
    tableId && rowNumber
      ? getTableRowFields(template, tableId, rowNumber, values)
      : inputBlocks.find(block => isInBlock(field, block))?.fields;
  return fields?.filter(isEditableField) ?? [];
}

/** Next continues from a used last row into a new one, and leaves the table from a blank one. */
function getAdjacentGroupFields(
  template: WorksheetTemplate,
  field: Field,
  step: Step,
  values: FieldValues,
): Field[] {
  const { tableId, number: rowNumber } = field.row ?? {};
  if (tableId && rowNumber) {
    const rowLimit = Math.min(getUsedRowCount({ id: tableId }, values) + 1, MAX_TABLE_ROW_COUNT);
    if (step > 0 ? rowNumber < rowLimit : rowNumber > 1) {
      return getTableRowFields(template, tableId, rowNumber + step, values);
    }
  }
  const blocks = getListSections(template).flatMap(section => section.inputBlocks);
  const { table, fields = [] } =
    blocks[blocks.findIndex(block => isInBlock(field, block)) + step] ?? {};
  if (!table) {
    return fields;
  }
  const entryRowNumber = step > 0 ? 1 : Math.max(getUsedRowCount(table, values), 1);
  return getTableRowFields(template, table.id, entryRowNumber, values);
}

/** Returns the field that Prev or Next moves to, or undefined at either end of the worksheet. */
export function findAdjacentField(
  template: WorksheetTemplate,
  field: Field,
  step: Step,
  values: FieldValues,
): Field | undefined {
  const siblings = getSiblingFields(template, field, values);
  return (
    siblings[siblings.findIndex(({ id }) => id === field.id) + step] ??
    getAdjacentGroupFields(template, field, step, values)
      .filter(isEditableField)
      .at(step > 0 ? 0 : -1)
  );
}
