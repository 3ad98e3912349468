import type { Rect } from '../../src/domain/formModel/geometry';
import { CELL_PADDING } from '../../src/domain/formModel/paper';
import type { GridCell } from '../schema';
import { drawShadedCell, fillRect, type PageElement } from './elements';
import { getHeading, isCentered } from './gridColumns';
import { drawLabel, measureLabelHeight } from './labels';
import { getColumnRect, insetRect } from './rects';
import type { LayoutBox } from './stack';
import { TEXT_STYLES } from './textStyles';

export const HEADING_HEIGHT = 13;

const VERTICAL_PADDING = 2.5;
const CENTERED_PADDING = 2;
const STRIPE_HEIGHT = 3;

export function drawHeading(text: string, rect: Rect, isTextCentered: boolean): PageElement[] {
  const textRect = insetRect(rect, isTextCentered ? CENTERED_PADDING : CELL_PADDING);
  const label = drawLabel(text, textRect, TEXT_STYLES.label, isTextCentered ? 'center' : 'left');
  return [...drawShadedCell(rect), ...label];
}

function measureHeading(cell: GridCell, width: number): number {
  const textWidth = width - 2 * (isCentered(cell) ? CENTERED_PADDING : CELL_PADDING);
  return (
    measureLabelHeight(getHeading(cell), textWidth, TEXT_STYLES.label) +
    2 * VERTICAL_PADDING +
    (cell.headingGroup ? HEADING_HEIGHT : 0) +
    (cell.stripeColor ? 2 * STRIPE_HEIGHT : 0)
  );
}

function drawColumnHeading(cell: GridCell, rect: Rect): PageElement[] {
  const groupHeight = cell.headingGroup ? HEADING_HEIGHT : 0;
  const headingRect = { ...rect, y: rect.y + groupHeight, h: rect.h - groupHeight };
  const stripeRect = { ...rect, y: rect.y + rect.h - STRIPE_HEIGHT, h: STRIPE_HEIGHT };
  return [
    ...drawHeading(getHeading(cell), headingRect, isCentered(cell)),
    ...(cell.stripeColor ? [fillRect(stripeRect, cell.stripeColor)] : []),
  ];
}

function drawGroupHeadings(cells: GridCell[], widths: number[], rect: Rect): PageElement[] {
  const groups = cells.map(cell => cell.headingGroup);
  return [...new Set(groups.flatMap(group => group ?? []))].flatMap(group => {
    const first = getColumnRect(rect, widths, groups.indexOf(group));
    const last = getColumnRect(rect, widths, groups.lastIndexOf(group));
    return drawHeading(group, { ...first, w: last.x + last.w - first.x, h: HEADING_HEIGHT }, true);
  });
}

export function layoutGridHeading(cells: GridCell[], widths: number[]): LayoutBox {
  return {
    minHeight: Math.max(...cells.map((cell, index) => measureHeading(cell, widths[index] ?? 0))),
    maxStretch: 0,
    draw: rect => [
      ...drawGroupHeadings(cells, widths, rect),
      ...cells.flatMap((cell, index) =>
        drawColumnHeading(cell, getColumnRect(rect, widths, index)),
      ),
    ],
  };
}
