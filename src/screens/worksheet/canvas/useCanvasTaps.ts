import { findDirectHit, findNearestHit, type PageTap } from '../../../components/formPage/hitTest';
import type { TapTarget } from '../../../components/formPage/tapRecognizer';
import { showToast } from '../../../components/ui';
import { getUsedRowCount } from '../../../domain/fields/tableRows';
import {
  getEditableFields,
  getFieldName,
  getTableRowFields,
} from '../../../domain/fields/templateFields';
import type {
  TemplateField,
  TemplateTable,
  WorksheetTemplate,
} from '../../../domain/formModel/template';
import type { FieldValues } from '../../../domain/formModel/worksheet';
import { useAppStore } from '../../../redux/hooks';
import { selectFieldValues, selectFieldWarning } from '../../../redux/worksheets/selectors';
import { toggleField } from '../editing/fieldThunks';
import { getTableNote } from './components/CanvasOverlay';

type FieldAction = 'edit' | 'toggle' | 'openSketch' | 'editPeriod' | 'explainFormula';

function getDirectAction(field: TemplateField): FieldAction {
  switch (field.type) {
    case 'checkbox':
      return 'toggle';
    case 'drawing':
      return 'openSketch';
    case 'prefill':
      return 'editPeriod';
    default:
      return field.formula ? 'explainFormula' : 'edit';
  }
}

/** A near miss only opens the editor on the closest field, so it never changes a value. */
export function findFieldHit(
  template: WorksheetTemplate,
  tap: PageTap,
): { field: TemplateField; action: FieldAction } | undefined {
  const directField = findDirectHit(template.fields, tap);
  if (directField) {
    return { field: directField, action: getDirectAction(directField) };
  }
  const nearestField = findNearestHit(getEditableFields(template), tap);
  return nearestField && { field: nearestField, action: 'edit' };
}

interface CanvasTapHandlers {
  onEditField: (field: TemplateField) => void;
  onOpenSketch: (fieldId: string) => void;
  onEditPeriod: () => void;
  onOpenList: (fieldId?: string) => void;
}

/** Returns the viewer's `findTapTarget`. It reads values at tap time, so typing renders nothing. */
export function useCanvasTaps(
  periodId: string,
  template: WorksheetTemplate,
  listeners: CanvasTapHandlers,
): (tap: PageTap) => TapTarget | null {
  const store = useAppStore();
  const getValues = (): FieldValues => selectFieldValues(store.getState(), periodId, template.code);

  function explainFormula(field: TemplateField): void {
    const warning = selectFieldWarning(store.getState(), periodId, template, field);
    if (warning) {
      showToast(warning, 'warning');
    } else {
      showToast(`“${getFieldName(field)}” is calculated from other boxes`);
    }
  }

  function openLastRow(table: TemplateTable): void {
    const [field] = getTableRowFields(template, table.id, getUsedRowCount(table, getValues()));
    listeners.onOpenList(field?.id);
  }

  const actionHandlers: Record<FieldAction, (field: TemplateField) => void> = {
    edit: listeners.onEditField,
    toggle: field => store.dispatch(toggleField(periodId, template.code, field)),
    openSketch: field => listeners.onOpenSketch(field.id),
    editPeriod: listeners.onEditPeriod,
    explainFormula,
  };

  return tap => {
    const notes = template.tables
      .filter(table => getTableNote(table, getValues()))
      .map(table => ({ table, page: table.overflowNote.page, cell: table.overflowNote }));
    const note = findDirectHit(template.fields, tap) ? undefined : findNearestHit(notes, tap);
    if (note) {
      return { kind: 'selection', rect: note.cell, activate: () => openLastRow(note.table) };
    }
    const hit = findFieldHit(template, tap);
    if (!hit) {
      return null;
    }
    return {
      kind: hit.action === 'toggle' ? 'checkBox' : 'selection',
      rect: hit.field.cell,
      activate: () => actionHandlers[hit.action](hit.field),
    };
  };
}
