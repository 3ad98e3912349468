import type { Timestamp } from '../../../domain/timestamp';
import { getFormTitle, type ExportForm } from '../../exportForm';
import type { DocumentLayout, PageLayout } from '../pageLayout';
import { layoutActivityLog } from './activityLogPages';
import { layoutChecklist } from './checklistPages';
import { layoutIcs214 } from './ics214Pages';
import { layoutWorksheet } from './worksheetPages';

export function layoutFormDocument(form: ExportForm, generatedAt: Timestamp): DocumentLayout {
  const title = `${form.incident.name}, OP ${form.period.index}: ${getFormTitle(form)}`;
  return { title, pages: layoutForm(form, generatedAt) };
}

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
