import { formatCheckTime } from '../../../domain/activityLog/tasks';
import { getAttachedTables } from '../../../domain/board/attachedTables';
import { getContinuationTables, getOverflowNote } from '../../../domain/fields/continuationTables';
import { getDisplayText, getFieldWarning } from '../../../domain/fields/displayText';
import { PAPER_COLORS } from '../../../domain/formModel/paper';
import type { Timestamp } from '../../../domain/time/timestamp';
import { getChecklistTemplate, getWorksheetTemplate } from '../../../templates/catalog';
import {
  type ChecklistForm,
  type ExportForm,
  getFormLogLines,
  getFormTitle,
  type WorksheetForm,
} from '../../exportForm';
import type { DocumentLayout, PageLayout } from '../pageLayout';
import { layoutActivityLog } from './activityLogPages';
import { createAddedRowTables } from './addedRowTable';
import { layoutAttachment } from './attachmentPages';
import { FormOverlay } from './formOverlay';
import { layoutIcs214 } from './ics214Pages';
import { createCorrectionTables } from './timelinePages';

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

function layoutWorksheet(form: WorksheetForm): PageLayout[] {
  const { values, drawings, periodContext } = form;
  const template = getWorksheetTemplate(form.code);
  const overlay = new FormOverlay(template, form);

  for (const field of template.fields) {
    const text = getDisplayText(template, field, values, periodContext);
    const drawing = drawings[field.id];
    if (text) {
      const hasWarning = getFieldWarning(template, field, values, periodContext) !== null;
      overlay.addFieldText(field, text, hasWarning ? PAPER_COLORS.warning : PAPER_COLORS.entry);
    } else if (values[field.id] === true) {
      overlay.addElement(field.page, { type: 'checkMark', rect: field });
    } else if (drawing && drawing.strokes.length > 0) {
      overlay.addElement(field.page, { type: 'sketch', rect: field, drawing });
    }
  }

  for (const table of template.tables) {
    overlay.addText(table.overflowNote, getOverflowNote(table, values) ?? '');
  }

  const addedRowTables = [
    ...getContinuationTables(template, values, periodContext),
    ...getAttachedTables(form.code, values, periodContext, getWorksheetTemplate),
  ].flatMap(createAddedRowTables);
  const tables = [
    ...overlay.getOverflowTables(),
    ...addedRowTables,
    ...createCorrectionTables(form.correctedEvents ?? []),
  ];
  return [...overlay.pages, ...layoutAttachment(form, 'Continuation', tables)];
}

function layoutChecklist(form: ChecklistForm): PageLayout[] {
  const template = getChecklistTemplate(form.code);
  const overlay = new FormOverlay(template, form);

  for (const task of template.tasks) {
    if (form.run?.checks[task.id]?.checked) {
      overlay.addElement(task.page, { type: 'checkMark', rect: task });
    }
    overlay.addText({ ...task.timeBox, page: task.page }, formatCheckTime(form.run, task.id));
  }

  const hasUnprintedLogLines = getFormLogLines(form).some(
    line => line.kind !== 'check' || line.originalAt || line.struckOutAt || line.officerId,
  );
  return [
    ...overlay.pages,
    ...layoutAttachment(form, 'Continuation', overlay.getOverflowTables()),
    ...(hasUnprintedLogLines ? layoutActivityLog(form) : []),
  ];
}
