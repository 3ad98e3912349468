import { useState } from 'react';
import { getCellRect } from '../../../components/formPage/hitTest';
import { useIsHidden } from '../../../components/formPage/KeepMountedView';
import type { PageFocus } from '../../../components/formPage/pageView';
import {
  findField,
  findPrintedField,
  getEditableFields,
} from '../../../domain/fields/templateFields';
import type { PageRect } from '../../../domain/formModel/geometry';
import type { TemplateField, WorksheetTemplate } from '../../../domain/formModel/template';
import type { FieldTarget } from '../useWorksheetViews';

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

/** A field of an added row is not on the page; its rectangle is the table's overflow note. */
function findFieldRect(template: WorksheetTemplate, fieldId: string): PageRect | undefined {
  const printedField = findPrintedField(template, fieldId);
  if (printedField) {
    return getCellRect(printedField);
  }
  const tableId = findField(template, fieldId)?.row?.tableId;
  return template.tables.find(table => table.id === tableId)?.overflowNote;
}

interface CanvasFocus {
  focus: PageFocus | null;
  editedField: TemplateField | null;
  /** The search result that opened the page, until it is cleared or a field is edited. */
  searchTarget: FieldTarget | null;
  editField: (field: TemplateField) => void;
  closeEditor: () => void;
  clearSearchTarget: () => void;
}

/** Tracks the edited field. A new `target` moves an open editor; otherwise it moves the page. */
export function useCanvasFocus(
  template: WorksheetTemplate,
  target: FieldTarget | null,
): CanvasFocus {
  const isHidden = useIsHidden();
  const [focus, setFocus] = useState<PageFocus | null>(null);
  const [editedField, setEditedField] = useState<TemplateField | null>(null);
  const [appliedTarget, setAppliedTarget] = useState<FieldTarget | null>(null);
  const [searchTarget, setSearchTarget] = useState<FieldTarget | null>(null);
  const clearSearchTarget = (): void => setSearchTarget(null);

  function editField(field: TemplateField): void {
    clearSearchTarget();
    setEditedField(field);
    setFocus({ rect: getCellRect(field), mode: 'follow' });
  }

  function closeEditor(): void {
    setEditedField(null);
    setFocus(null);
  }

  if (isHidden) {
    if (editedField) {
      closeEditor();
    }
  } else if (target && target !== appliedTarget) {
    const { fieldId, isHighlighted } = target;
    const field = findPrintedField(template, fieldId);
    const rect = findFieldRect(template, fieldId);
    setAppliedTarget(target);
    setSearchTarget(target.searchTerms ? target : null);
    if (editedField && field) {
      editField(field);
    } else if (rect) {
      setFocus({ rect, mode: isHighlighted ? 'zoom' : 'scroll', isHighlighted });
    }
  }

  return { focus, editedField, searchTarget, editField, closeEditor, clearSearchTarget };
}
