import type { TemplateField, WorksheetTemplate } from '../../../domain/template';

/** Each overlay subscribes to its own value, so a keystroke renders no other field. */
export interface FieldOverlayProps {
  periodId: string;
  template: WorksheetTemplate;
  field: TemplateField;
}
