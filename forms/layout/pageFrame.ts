import { FOOTER_TEXT } from '../../src/domain/formModel/disclaimer';
import type { Rect } from '../../src/domain/formModel/geometry';
import { FOOTER_BASELINE, PAGE_BODY, PAPER_COLORS } from '../../src/domain/formModel/paper';
import type { FormCode, PrefillKey } from '../../src/domain/formModel/template';
import { defineText, type FormDefinition, type TextCell } from '../schema';
import { fillRoundedRect, type PageElement } from './elements';
import { layoutLabeledRow } from './labeledRow';
import { drawLabel, measureLabel } from './labels';
import { getColumnRect, getRowRect, insetRect } from './rects';
import { stackBoxes } from './stack';
import { TEXT_STYLES } from './textStyles';

export const HEADER_SECTION = { id: 'header', title: 'Incident', page: 1 };

const TITLE_RECT: Rect = { ...PAGE_BODY, y: 30, h: 22 };
const PREFILL_RECT: Rect = { ...PAGE_BODY, y: 58, h: 52 };
const TITLE_PADDING = 9;

function drawTitle(form: FormDefinition, formCode: FormCode, pageNumber: number): PageElement[] {
  const pageText = `Page ${pageNumber} of ${form.pages.length}`;
  const { notice = '' } = form;
  const badgeWidth = measureLabel(formCode, TEXT_STYLES.formCode) + 2 * TITLE_PADDING;
  const cornerWidth =
    Math.max(measureLabel(pageText, TEXT_STYLES.prompt), measureLabel(notice, TEXT_STYLES.notice)) +
    1;
  const widths = [badgeWidth, TITLE_RECT.w - badgeWidth - cornerWidth, cornerWidth];
  const badgeRect = getColumnRect(TITLE_RECT, widths, 0);
  const titleRect = insetRect(getColumnRect(TITLE_RECT, widths, 1), TITLE_PADDING);
  const cornerRect = getColumnRect(TITLE_RECT, widths, 2);
  const cornerHeights = [1, notice ? 1 : 0];
  return [
    fillRoundedRect(badgeRect, 3, PAPER_COLORS.heading),
    ...drawLabel(formCode, badgeRect, TEXT_STYLES.formCode, 'center'),
    ...drawLabel(form.title, titleRect, TEXT_STYLES.formTitle),
    ...drawLabel(pageText, getRowRect(cornerRect, cornerHeights, 0), TEXT_STYLES.prompt, 'right'),
    ...drawLabel(notice, getRowRect(cornerRect, cornerHeights, 1), TEXT_STYLES.notice, 'right'),
  ];
}

function drawPrefillHeader(pageNumber: number, isChecklist: boolean): PageElement[] {
  const definePrefill = (prefillKey: PrefillKey, label: string, span: number): TextCell => ({
    ...defineText(`${pageNumber}.${prefillKey}`, label, { span }),
    prefillKey,
  });
  const periodSpan = isChecklist ? 2 : 4;
  const officerCells = [
    definePrefill('officerName', 'Officer', 4),
    definePrefill('homeAgency', 'Home agency', 4),
  ];
  const nameCell = definePrefill('incidentName', 'Incident name', isChecklist ? 5 : 8);
  const numberCell = definePrefill('incidentNumber', 'Incident number', isChecklist ? 3 : 4);
  const startCell = definePrefill('opStart', 'Operational period start', periodSpan);
  const endCell = definePrefill('opEnd', 'Operational period end', periodSpan);
  const completedByCell = definePrefill('completedBy', 'Completed by', 4);
  const rows = isChecklist
    ? [
        [nameCell, numberCell, completedByCell],
        [startCell, endCell, ...officerCells],
      ]
    : [
        [nameCell, numberCell],
        [startCell, endCell, completedByCell],
      ];
  return stackBoxes(rows.map(row => layoutLabeledRow(row, HEADER_SECTION))).draw(PREFILL_RECT);
}

/** Draws what every page has: the title, the prefill header and the footer. */
export function drawPageFrame(
  form: FormDefinition,
  formCode: FormCode,
  pageNumber: number,
): PageElement[] {
  return [
    ...drawTitle(form, formCode, pageNumber),
    ...drawPrefillHeader(pageNumber, 'role' in form),
    {
      kind: 'text',
      text: FOOTER_TEXT,
      x: PAGE_BODY.x,
      baseline: FOOTER_BASELINE,
      style: TEXT_STYLES.footer,
    },
  ];
}
