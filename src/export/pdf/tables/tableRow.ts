import type { Rect } from '../../../domain/formModel/geometry';
import { CELL_PADDING, PAGE_BODY } from '../../../domain/formModel/paper';
import { MIN_FONT_SIZE } from '../../../domain/text/fitText';
import { toPrintableText } from '../../../domain/text/printableText';
import { BREAK_LEVELS, readLines } from '../../../domain/text/wrapText';
import { sumNumbers } from '../../../domain/utils/arrays';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import { createText, type PageElement, type TextStyle } from '../pageLayout';
import { ROW_STYLES, TEXT_STYLES, type RowStyle } from './styles';

/** Text is wrapped with the widths of Lato Regular. Heavier weights are up to this much wider. */
const BOLD_WIDTH_RATIO = 1.08;

export interface Cell {
  /** As entered; it is made printable and wrapped here. */
  text: string;
  /** The width relative to the other cells of the row. */
  weight: number;
  /** Printed above the text, in a row style that has room for it. */
  label?: string;
  style?: Partial<TextStyle>;
}

interface WrappedCell extends Pick<Cell, 'label'> {
  lines: string[];
  width: number;
  style: TextStyle;
  hasSplitWord: boolean;
}

/** Ruled cells across the width of the page. It is as high as its longest text needs. */
export interface TableRow {
  cells: WrappedCell[];
  style: RowStyle;
  /** The page that a tap on the row opens. */
  linkedPageNumber?: number;
  /** Returns what is drawn over the row, such as a sketch. */
  layoutContent?: (rowRect: Rect) => PageElement[];
}

export function getWrapFontSize({ fontSize, fontWeight }: TextStyle): number {
  return fontWeight === 'regular' ? fontSize : fontSize * BOLD_WIDTH_RATIO;
}

export function createRow(styleName: keyof typeof ROW_STYLES, cells: Cell[]): TableRow {
  const rowStyle: RowStyle = ROW_STYLES[styleName];
  const totalWeight = sumNumbers(cells.map(cell => cell.weight));

  const wrappedCells = cells.map(cell => {
    const style = { ...rowStyle.textStyle, ...cell.style };
    const width = (PAGE_BODY.w * cell.weight) / totalWeight;
    const text = toPrintableText(cell.text, FONT_METRICS).trim();
    return { label: cell.label, ...fitCell(text, width, style) };
  });
  return { cells: wrappedCells, style: rowStyle };
}

/** Shrinks the text, down to MIN_FONT_SIZE, where that keeps its longest word on one line. */
function fitCell(text: string, width: number, style: TextStyle): WrappedCell {
  for (let fontSize = style.fontSize; fontSize >= MIN_FONT_SIZE; fontSize -= 0.5) {
    const cell = wrapCell(text, width, { ...style, fontSize });
    if (!cell.hasSplitWord) {
      return cell;
    }
  }
  return wrapCell(text, width, style);
}

function wrapCell(text: string, width: number, style: TextStyle): WrappedCell {
  const lines = readLines(text, (width - 2 * CELL_PADDING) / getWrapFontSize(style), FONT_METRICS);
  const hasSplitWord = lines.some(line => line.breakLevel === BREAK_LEVELS.insideWord);
  return { lines: lines.map(line => line.text), width, style, hasSplitWord };
}

export function getRowHeight({ cells, style }: TableRow): number {
  const lineCount = Math.max(1, ...cells.map(cell => cell.lines.length));
  return style.height + (lineCount - 1) * style.lineHeight;
}

export function getTotalHeight(rows: TableRow[]): number {
  return sumNumbers(rows.map(getRowHeight));
}

/** Stacks the rows downward from `top`. */
export function layoutRows(rows: TableRow[], top: number): PageElement[] {
  let rowTop = top;
  return rows.flatMap(row => {
    const elements = layoutRow(row, rowTop);
    rowTop += getRowHeight(row);
    return elements;
  });
}

function layoutRow(row: TableRow, top: number): PageElement[] {
  const { fillColor, baseline, lineHeight } = row.style;
  const height = getRowHeight(row);
  const elements: PageElement[] = [];
  let left = PAGE_BODY.x;

  for (const { label, lines, width, style } of row.cells) {
    elements.push({ type: 'rect', rect: { x: left, y: top, w: width, h: height }, fillColor });
    if (label) {
      const labelBaseline = top + ROW_STYLES.headings.baseline;
      elements.push(createText(label, left + CELL_PADDING, labelBaseline, TEXT_STYLES.label));
    }
    const anchors = { left: CELL_PADDING, center: width / 2, right: width - CELL_PADDING };
    const x = left + anchors[style.align ?? 'left'];
    lines.forEach((text, lineIndex) => {
      elements.push(createText(text, x, top + baseline + lineIndex * lineHeight, style));
    });
    left += width;
  }
  const rect = { ...PAGE_BODY, y: top, h: height };
  if (row.linkedPageNumber) {
    elements.push({ type: 'link', rect, pageNumber: row.linkedPageNumber });
  }
  return elements.concat(row.layoutContent?.(rect) ?? []);
}
