import { useState } from 'react';
import { useIsHidden } from '../../../components/formPage/KeepMountedView';
import { getCellRect } from '../../../components/formPage/hitTest';
import type { PageFocus } from '../../../components/formPage/pageView';
import { findPrintedField } from '../../../domain/fields/fieldLookup';
import type { TemplateField, WorksheetTemplate } from '../../../domain/template';
import type { FieldTarget } from '../worksheetView';
import { findFieldRect } from './canvasPosition';

interface CanvasFocus {
  focus: PageFocus | null;
  editedField: TemplateField | null;
  editField: (field: TemplateField) => void;
  closeEditor: () => void;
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

  function editField(field: TemplateField): void {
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
    if (editedField && field) {
      editField(field);
    } else if (rect) {
      setFocus({ rect, mode: isHighlighted ? 'zoom' : 'scroll', isHighlighted });
    }
  }

  return { focus, editedField, editField, closeEditor };
}
