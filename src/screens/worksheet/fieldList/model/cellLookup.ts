import { isEditableField } from '../../../../domain/fields/fieldLookup';
import type { Field } from '../../../../domain/template';
import { getItemFields, type ListItem } from './listItem';
import type { ListCell } from './listLayout';

export function hasField(item: ListItem, fieldId: string | undefined): boolean {
  return item.kind === 'choices'
    ? item.fields.some(({ id }) => id === fieldId)
    : item.key === fieldId;
}

export function findFieldCell(
  cells: ListCell[],
  fieldId: string | undefined,
): ListCell | undefined {
  return fieldId === undefined ? undefined : cells.find(cell => hasField(cell.item, fieldId));
}

export function findSectionCell(
  cells: ListCell[],
  sectionId: string | undefined,
): ListCell | undefined {
  return cells.find(cell => cell.sectionId === sectionId);
}

/** Uses a binary search, because it runs on every scroll event. */
export function findCellAtOffset(cells: ListCell[], offset: number): ListCell | undefined {
  let low = 0;
  let high = cells.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((cells[middle]?.offset ?? Infinity) <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return cells[low];
}

/** Returns the first field in or after the cell at `startIndex`. */
export function findFieldFrom(cells: ListCell[], startIndex: number): Field | undefined {
  const cell = cells.slice(startIndex).find(({ item }) => getItemFields(item).length > 0);
  return cell && getItemFields(cell.item)[0];
}

/** Returns the fields that Prev and Next visit, in list order. */
export function getFieldOrder(cells: ListCell[]): Field[] {
  return cells.flatMap(cell => getItemFields(cell.item)).filter(isEditableField);
}
