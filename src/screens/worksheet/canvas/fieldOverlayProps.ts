import type { TemplateField, WorksheetTemplate } from '../../../domain/template';

export interface FieldOverlayProps {
  periodId: string;
  template: WorksheetTemplate;
  field: TemplateField;
}
