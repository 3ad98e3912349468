import type { Timestamp } from '../../../domain/timestamp';
import type { ExportForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import { layoutActivityLog } from './activityLogPages';
import { layoutChecklist } from './checklistPages';
import { layoutIcs214 } from './ics214Pages';
import { layoutWorksheet } from './worksheetPages';

export function layoutForm(form: ExportForm, generatedAt: Timestamp): PageLayout[] {
  switch (form.kind) {
    case 'worksheet':
      return layoutWorksheet(form);
    case 'checklist':
      return layoutChecklist(form);
    case 'activityLog':
      return layoutActivityLog(form);
    case 'ics214':
      return layoutIcs214(form, generatedAt);
  }
}
