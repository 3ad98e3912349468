import type { Rect } from '../../../domain/formModel/geometry';
import {
  CELL_PADDING,
  getSketchBackground,
  PAGE_BODY,
  PAPER_COLORS,
} from '../../../domain/formModel/paper';
import { MIN_FONT_SIZE } from '../../../domain/text/fitText';
import { measureText } from '../../../domain/text/fontMetrics';
import { toPrintableText } from '../../../domain/text/printableText';
import { BREAK_LEVELS, readLine } from '../../../domain/text/wrapText';
import { sumNumbers } from '../../../domain/utils/arrays';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import type { BriefingSketch } from '../../briefing/briefing';
import { joinDetails, type Fact } from '../../briefing/facts';
import { createText, type PageElement, type TextStyle } from '../pageLayout';
import { ROW_STYLES, TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column } from '../tables/table';
import { createRow, getWrapFontSize, type Cell, type TableRow } from '../tables/tableRow';

export const TRUNCATION_MARK = '[…]';

const GRID_COLUMN_COUNT = 6;

/** A cell shrinks its text down to this style before it splits a word. */
const SMALLEST_STYLE: TextStyle = { ...TEXT_STYLES.rowHeading, fontSize: MIN_FONT_SIZE };

const GUIDE_STYLE: TextStyle = { ...TEXT_STYLES.label, color: PAPER_COLORS.guide, align: 'center' };

/** A row, with the number of facts, units or alerts that it prints. */
export interface CountedRow extends TableRow {
  itemCount: number;
}

/**
 * Returns `text` as one paragraph that fills at most `maxLineCount` lines of a cell of `width`, at
 * the smallest font size. It ends between two words, before any word that is wider than the cell.
 */
export function truncateText(text: string, width: number, maxLineCount: number): string {
  const lines = toPrintableText(text, FONT_METRICS).split('\n');
  const paragraph = joinDetails(lines.map(line => line.trim()));
  const widthEm = (width - 2 * CELL_PADDING) / getWrapFontSize(SMALLEST_STYLE);
  let startIndex = 0;
  let endIndex = 0;
  for (let lineCount = 0; lineCount < maxLineCount && startIndex < paragraph.length; lineCount++) {
    const { nextIndex, breakLevel } = readLine(paragraph, startIndex, widthEm, FONT_METRICS);
    if (breakLevel === BREAK_LEVELS.insideWord) {
      break;
    }
    startIndex = nextIndex;
    endIndex = breakLevel === BREAK_LEVELS.betweenWords ? nextIndex : endIndex;
  }
  return endIndex < paragraph.length
    ? `${paragraph.slice(0, endIndex).trimEnd()} ${TRUNCATION_MARK}`
    : paragraph;
}

export function isTruncated(row: TableRow): boolean {
  return row.cells.some(cell => cell.lines.some(line => line.includes(TRUNCATION_MARK)));
}

export function createItemRow(
  columns: Column[],
  texts: string[],
  maxLineCount: number,
  style?: Cell['style'],
): CountedRow {
  const totalWeight = sumNumbers(columns.map(column => column.weight));
  const truncatedTexts = columns.map(({ weight }, index) =>
    truncateText(texts[index] ?? '', (PAGE_BODY.w * weight) / totalWeight, maxLineCount),
  );
  return { ...createBodyRow(columns, truncatedTexts, style), itemCount: 1 };
}

function createFactCell(fact: Fact, maxLineCount: number): Cell {
  const label = joinDetails([fact.label, fact.periodLabel]);
  const text = truncateText(fact.text, PAGE_BODY.w, maxLineCount);
  const width = Math.max(
    measureText(label, getWrapFontSize(TEXT_STYLES.label), FONT_METRICS),
    measureText(text, ROW_STYLES.fact.textStyle.fontSize, FONT_METRICS),
  );
  const columnCount = Math.ceil((GRID_COLUMN_COUNT * (width + 2 * CELL_PADDING)) / PAGE_BODY.w);
  return { label, text, weight: Math.min(columnCount, GRID_COLUMN_COUNT) };
}

/** Packs the facts into a grid in order. The last cell of a row takes the remaining columns. */
export function createFactRows(facts: Fact[], maxLineCount: number): CountedRow[] {
  const countFreeColumns = (cells: Cell[]): number =>
    GRID_COLUMN_COUNT - sumNumbers(cells.map(cell => cell.weight));
  const rows: Cell[][] = [];
  for (const cell of facts.map(fact => createFactCell(fact, maxLineCount))) {
    const lastRow = rows.at(-1);
    if (lastRow && cell.weight <= countFreeColumns(lastRow)) {
      lastRow.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows.map(cells => {
    cells.at(-1)!.weight += countFreeColumns(cells);
    return { ...createRow('fact', cells), itemCount: cells.length };
  });
}

export function createSketchRow(sketch: BriefingSketch, maxHeight: number): CountedRow {
  const row = createRow('body', [{ text: '', weight: 1 }]);
  return {
    ...row,
    style: { ...row.style, height: Math.min(sketch.field.h, maxHeight) },
    layoutContent: rect => layoutSketch(sketch, rect),
    itemCount: 1,
  };
}

/** Centers the sketch in `rowRect`, over the north arrow or building outline of its form. */
function layoutSketch({ field, drawing }: BriefingSketch, rowRect: Rect): PageElement[] {
  const scale = rowRect.h / field.h;
  const width = field.w * scale;
  const scaledRect = { ...rowRect, x: rowRect.x + (rowRect.w - width) / 2, w: width };
  const areaSize = { width: field.w, height: field.h };
  const { gridPath, guidePath, labels } = getSketchBackground(areaSize, field.sketchGuide);
  return [
    { type: 'path', path: gridPath, origin: scaledRect, scale, color: PAPER_COLORS.grid },
    { type: 'path', path: guidePath, origin: scaledRect, scale, color: PAPER_COLORS.guide },
    ...labels.map(({ text, x, baseline }) =>
      createText(text, scaledRect.x + x * scale, scaledRect.y + baseline * scale, GUIDE_STYLE),
    ),
    { type: 'sketch', rect: field, scaledRect, drawing },
    { type: 'rect', rect: scaledRect },
  ];
}
