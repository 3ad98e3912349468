import type { Rect } from '../../src/domain/formModel/geometry';
import { CELL_PADDING } from '../../src/domain/formModel/paper';
import type { FieldType } from '../../src/domain/formModel/template';
import type { TextCell } from '../schema';
import { drawShadedCell, strokeRect, type PageElement } from './elements';
import { getFieldIdentity, type SectionScope } from './fieldIdentity';
import { insetRect } from './rects';

/** Below CELL_PADDING, because centered text needs no inset and narrow columns need the width. */
const CENTERED_PADDING = 1.5;

interface TextPlacement {
  cellRect: Rect;
  /** The part of the cell that its label leaves free. */
  valueRect: Rect;
  align?: 'center';
}

function getFieldType({ prefillKey, lineCount = 1 }: TextCell): FieldType {
  if (prefillKey) {
    return 'prefill';
  }
  return lineCount > 1 ? 'multiline' : 'text';
}

/** A cell that the user cannot type in is shaded. */
export function drawTextField(
  cell: TextCell,
  section: SectionScope,
  placement: TextPlacement,
): PageElement[] {
  const { format, formula, defaultFormula, prefillKey, isPlanned, spanStart, suggests } = cell;
  const { cellRect, valueRect, align } = placement;
  const type = getFieldType(cell);
  const field = {
    ...getFieldIdentity(cell, section),
    type,
    prefillKey,
    format,
    isPlanned,
    spanStart,
    suggests,
    formula,
    defaultFormula,
    ...insetRect(
      valueRect,
      align ? CENTERED_PADDING : CELL_PADDING,
      type === 'multiline' ? 2.5 : 0.5,
    ),
    cell: cellRect,
    align,
  };
  const border = formula || prefillKey ? drawShadedCell(cellRect) : [strokeRect(cellRect)];
  return [...border, { kind: 'field', field }];
}
