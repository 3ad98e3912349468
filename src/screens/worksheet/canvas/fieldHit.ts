import { findDirectHit, findNearestHit, type PageTap } from '../../../components/formPage/hitTest';
import { getEditableFields } from '../../../domain/fields/fieldLookup';
import type { TemplateField, WorksheetTemplate } from '../../../domain/template';

export type FieldAction = 'edit' | 'toggle' | 'openSketch' | 'editPeriod' | 'explainFormula';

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
