import { getAttachedTables } from '../../../domain/board/attachedTables';
import { getContinuationTables, getOverflowNote } from '../../../domain/fields/continuationTables';
import { getDisplayText, getFieldWarning } from '../../../domain/fields/displayText';
import { PAPER_COLORS } from '../../../domain/paper';
import { getWorksheetTemplate } from '../../../templates/catalog';
import type { WorksheetForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import { createAddedRowTables } from './addedRowTable';
import { layoutAttachment } from './attachmentPages';
import { FormOverlay } from './formOverlay';
import { createCorrectionTables } from './timelinePages';

export function layoutWorksheet(form: WorksheetForm): PageLayout[] {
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
