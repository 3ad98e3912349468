import type { Rect } from '../../src/domain/formModel/geometry';
import { CELL_PADDING } from '../../src/domain/formModel/paper';
import { sumNumbers } from '../../src/domain/utils/arrays';
import type { CaptionCell, GridBlock, GridCell, GridFooter } from '../schema';
import { drawCheckbox, drawChoice } from './checkboxes';
import { drawShadedCell, strokeRect, type PageElement } from './elements';
import type { SectionScope } from './fieldIdentity';
import { getColumnWidths, getHeading, isCentered } from './gridColumns';
import { layoutGridHeading } from './gridHeading';
import { drawLabel, measureLabelHeight } from './labels';
import { getColumnRect, insetRect } from './rects';
import { stackBoxes, type LayoutBox } from './stack';
import { drawTextField } from './textField';
import { TEXT_STYLES } from './textStyles';

const ROW_HEIGHT = 18;

/** A row can grow by this fraction of its height. */
const ROW_STRETCH_RATIO = 0.7;

/** Pads a row that has fewer cells than the grid has columns. */
const UNUSED_CELL: CaptionCell = { kind: 'caption', style: 'rowHeading', label: '' };

export function drawCaption(cell: CaptionCell, rect: Rect): PageElement[] {
  const style = TEXT_STYLES[cell.style];
  return [
    ...(cell.style === 'body' ? [strokeRect(rect)] : drawShadedCell(rect)),
    ...(isCentered(cell)
      ? drawLabel(cell.label, rect, style, 'center')
      : drawLabel(cell.label, insetRect(rect, CELL_PADDING), style)),
  ];
}

function drawGridCell(cell: GridCell, section: SectionScope, rect: Rect): PageElement[] {
  switch (cell.kind) {
    case 'caption':
      return drawCaption(cell, rect);
    case 'checkbox':
      return [strokeRect(rect), ...drawCheckbox(cell, section, rect)];
    case 'choice':
      return [strokeRect(rect), ...drawChoice(cell, section, rect)];
    case 'text': {
      const align = isCentered(cell) ? 'center' : undefined;
      return drawTextField(cell, section, { cellRect: rect, valueRect: rect, align });
    }
  }
}

function measureCellHeight(cell: GridCell, width: number): number {
  switch (cell.kind) {
    case 'caption':
      return measureLabelHeight(cell.label, width - 2 * CELL_PADDING, TEXT_STYLES[cell.style]) + 2;
    case 'checkbox':
      return cell.caption ? 2 * ROW_HEIGHT : ROW_HEIGHT;
    case 'choice':
      return ROW_HEIGHT;
    case 'text':
      return (cell.lineCount ?? 1) * ROW_HEIGHT;
  }
}

function layoutGridRow(cells: GridCell[], widths: number[], section: SectionScope): LayoutBox {
  const cellHeights = cells.map((cell, index) => measureCellHeight(cell, widths[index] ?? 0));
  const minHeight = Math.max(ROW_HEIGHT, ...cellHeights);
  return {
    minHeight,
    maxStretch: minHeight * ROW_STRETCH_RATIO,
    draw: rect =>
      widths.flatMap((_, index) =>
        drawGridCell(cells[index] ?? UNUSED_CELL, section, getColumnRect(rect, widths, index)),
      ),
  };
}

function layoutFooter(footer: GridFooter, widths: number[], section: SectionScope): LayoutBox {
  const { caption, cells, columnsPerCell = 1 } = footer;
  const captionColumnCount = widths.length - cells.length * columnsPerCell;
  const cellWidths = cells.map((_, index) => {
    const columnIndex = captionColumnCount + index * columnsPerCell;
    return sumNumbers(widths.slice(columnIndex, columnIndex + columnsPerCell));
  });
  return layoutGridRow(
    [{ kind: 'caption', style: 'rowHeading', label: caption }, ...cells],
    [sumNumbers(widths.slice(0, captionColumnCount)), ...cellWidths],
    section,
  );
}

export function layoutGrid({ rows, footers = [] }: GridBlock, section: SectionScope): LayoutBox {
  const [firstRow = []] = rows;
  const widths = getColumnWidths(rows);
  return stackBoxes([
    ...(firstRow.some(getHeading) ? [layoutGridHeading(firstRow, widths)] : []),
    ...rows.map(cells => layoutGridRow(cells, widths, section)),
    ...footers.map(footer => layoutFooter(footer, widths, section)),
  ]);
}
