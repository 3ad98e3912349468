import type { Rect } from '../../src/domain/formModel/geometry';
import { PAGE_BODY, CELL_PADDING } from '../../src/domain/formModel/paper';
import type { FieldCell, RowBlock } from '../schema';
import { countChoiceLines, drawCheckbox, drawChoice } from './checkboxes';
import { strokeRect, type PageElement } from './elements';
import type { SectionScope } from './fieldIdentity';
import { drawLabel } from './labels';
import { getColumnRect, insetRect } from './rects';
import type { LayoutBox } from './stack';
import { drawTextField } from './textField';
import { TEXT_STYLES } from './textStyles';

const ROW_HEIGHT = 26;
const EXTRA_LINE_HEIGHT = 13;
const ROW_STRETCH = 8;
const MULTILINE_STRETCH_PER_LINE = 30;
const LABEL_TOP = 2;
const LABEL_HEIGHT = 8;
const VALUE_TOP = 9;

function getSpan(cell: FieldCell): number {
  const isShort =
    cell.kind === 'checkbox' || (cell.kind === 'text' && (cell.format || cell.formula));
  return cell.span ?? (isShort ? 2 : 4);
}

function countTextLines(cell: FieldCell): number {
  return cell.kind === 'text' ? (cell.lineCount ?? 1) : 1;
}

function drawLabeledCell(cell: FieldCell, section: SectionScope, cellRect: Rect): PageElement[] {
  const printedLabel = cell.heading ?? cell.label;
  if (cell.kind === 'checkbox') {
    return [
      strokeRect(cellRect),
      ...drawCheckbox({ ...cell, caption: printedLabel }, section, cellRect),
    ];
  }
  const labelRect = { ...insetRect(cellRect, CELL_PADDING, LABEL_TOP), h: LABEL_HEIGHT };
  const valueRect = { ...cellRect, y: cellRect.y + VALUE_TOP, h: cellRect.h - VALUE_TOP };
  const label = drawLabel(printedLabel, labelRect, TEXT_STYLES.label);
  return cell.kind === 'choice'
    ? [strokeRect(cellRect), ...label, ...drawChoice(cell, section, insetRect(valueRect, 0, 1))]
    : [...label, ...drawTextField(cell, section, { cellRect, valueRect })];
}

export function layoutLabeledRow(
  cells: RowBlock,
  section: SectionScope,
  width = PAGE_BODY.w,
): LayoutBox {
  const spans = cells.map(getSpan);
  const textLineCount = Math.max(...cells.map(countTextLines));
  const choiceLineCounts = cells.map((cell, index) =>
    cell.kind === 'choice'
      ? countChoiceLines(cell, getColumnRect({ ...PAGE_BODY, w: width }, spans, index).w)
      : 1,
  );
  return {
    minHeight: ROW_HEIGHT + (Math.max(textLineCount, ...choiceLineCounts) - 1) * EXTRA_LINE_HEIGHT,
    maxStretch: textLineCount > 1 ? textLineCount * MULTILINE_STRETCH_PER_LINE : ROW_STRETCH,
    draw: rect =>
      cells.flatMap((cell, index) =>
        drawLabeledCell(cell, section, getColumnRect(rect, spans, index)),
      ),
  };
}
