import { getCellRect } from '../../../components/formPage/hitTest';
import { findField, findPrintedField, getEditableFields } from '../../../domain/fields/fieldLookup';
import type { PageRect } from '../../../domain/geometry';
import type { TemplateField, WorksheetTemplate } from '../../../domain/template';

/** Returns the first editable field whose center is in view. */
export function findFirstVisibleField(
  template: WorksheetTemplate,
  { page, x, y, w, h }: PageRect,
): TemplateField | undefined {
  return getEditableFields(template).find(field => {
    const centerX = field.cell.x + field.cell.w / 2;
    const centerY = field.cell.y + field.cell.h / 2;
    return (
      field.page === page && centerX >= x && centerX <= x + w && centerY >= y && centerY <= y + h
    );
  });
}

/** A field of an added row is not on the page; its table's overflow note stands for it. */
export function findFieldRect(template: WorksheetTemplate, fieldId: string): PageRect | undefined {
  const printedField = findPrintedField(template, fieldId);
  if (printedField) {
    return getCellRect(printedField);
  }
  const tableId = findField(template, fieldId)?.row?.tableId;
  return template.tables.find(table => table.id === tableId)?.overflowNote;
}
