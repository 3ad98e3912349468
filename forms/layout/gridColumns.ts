import { CELL_PADDING, PAGE_BODY } from '../../src/domain/formModel/paper';
import { sumNumbers } from '../../src/domain/utils/arrays';
import type { GridCell } from '../schema';
import { measureChoiceWidth } from './checkboxes';
import { measureLabel, measureLongestWord } from './labels';
import { TEXT_STYLES } from './textStyles';

export const ROW_NUMBER_WIDTH = 14;

/** A time column has room for a date and a UTC offset, on two lines. */
const FORMAT_WIDTHS = { time: 47, count: 27, phone: 78 };
const FORMULA_WIDTH = 32;
const CHECKBOX_WIDTH = 24;
const MAX_ROW_HEADING_WIDTH = 134;
const HEADING_PADDING = 3;

export function getHeading(cell: GridCell): string {
  return cell.heading ?? (cell.kind === 'caption' ? '' : cell.label);
}

export function isCentered(cell: GridCell): boolean {
  switch (cell.kind) {
    case 'text':
      return cell.formula
        ? cell.formula.kind !== 'roundResult'
        : cell.format !== undefined && cell.format !== 'phone';
    case 'checkbox':
      return !cell.caption;
    case 'caption':
      return cell.style === 'rowNumber';
    case 'choice':
      return false;
  }
}

/** Returns null for free text, which has no natural width. */
function getContentWidth(cell: GridCell): number | null {
  switch (cell.kind) {
    case 'text':
      if (cell.format) {
        return FORMAT_WIDTHS[cell.format];
      }
      return cell.formula ? FORMULA_WIDTH : null;
    case 'checkbox':
      return CHECKBOX_WIDTH;
    case 'choice':
      return measureChoiceWidth(cell);
    case 'caption': {
      const width = measureLabel(cell.label, TEXT_STYLES[cell.style]) + 3 * CELL_PADDING;
      return cell.style === 'rowNumber' ? ROW_NUMBER_WIDTH : Math.min(width, MAX_ROW_HEADING_WIDTH);
    }
  }
}

/** Columns of free text, and any with a `span`, share what the fitted columns leave. */
export function getColumnWidths(rows: GridCell[][]): number[] {
  const columns = (rows[0] ?? []).map((cell, index) => {
    if (cell.span || getContentWidth(cell) === null) {
      return { fittedWidth: 0, span: cell.span ?? 1 };
    }
    const headingWidth = measureLongestWord(getHeading(cell), TEXT_STYLES.label);
    const contentWidths = rows
      .flatMap(row => row[index] ?? [])
      .map(other => getContentWidth(other) ?? 0);
    return { fittedWidth: Math.max(headingWidth + 2 * HEADING_PADDING, ...contentWidths), span: 0 };
  });
  const freeWidth = PAGE_BODY.w - sumNumbers(columns.map(column => column.fittedWidth));
  const spanTotal = sumNumbers(columns.map(column => column.span));
  return columns.map(({ fittedWidth, span }) => fittedWidth || (freeWidth * span) / spanTotal);
}
