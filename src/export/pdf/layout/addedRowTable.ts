import type { ContinuationTable } from '../../../domain/fields/continuationTables';
import { CELL_PADDING, PAGE_BODY } from '../../../domain/paper';
import { sumNumbers } from '../../../domain/sumNumbers';
import { measureText } from '../../../domain/text/fontMetrics';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import type { TextStyle } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Table } from '../tables/table';
import { getWrapFontSize } from '../tables/tableRow';

/** Wide enough for a phone number. A longer word is split instead of narrowing other columns. */
const MAX_UNSPLIT_WORD_WIDTH = 66;

/** Gives each column room for its longest word, at the cost of the columns that have room left. */
export function createAddedRowTable(table: ContinuationTable): Table {
  const { title, headings, columnWeights, rows } = table;
  const widthPerWeight = PAGE_BODY.w / sumNumbers(columnWeights);

  const measuredColumns = headings.map((heading, columnIndex) => {
    const columnText = rows.map(texts => texts[columnIndex]).join(' ');
    const minWidth = Math.max(
      getMinCellWidth(heading, TEXT_STYLES.label),
      getMinCellWidth(columnText, TEXT_STYLES.entry),
    );
    const spareWidth = Math.max(1, columnWeights[columnIndex]! * widthPerWeight - minWidth);
    return { heading, minWidth, spareWidth };
  });

  const freeWidth = PAGE_BODY.w - sumNumbers(measuredColumns.map(column => column.minWidth));
  const totalSpareWidth = sumNumbers(measuredColumns.map(column => column.spareWidth));
  const columns = measuredColumns.map(({ heading, minWidth, spareWidth }) => ({
    heading,
    weight: minWidth + (Math.max(0, freeWidth) * spareWidth) / totalSpareWidth,
  }));
  return { title, columns, rows: rows.map(texts => createBodyRow(columns, texts)) };
}

function getMinCellWidth(text: string, style: TextStyle): number {
  let wordWidth = 0;
  for (const word of text.split(/\s/)) {
    wordWidth = Math.max(wordWidth, measureText(word, getWrapFontSize(style), FONT_METRICS));
  }
  return Math.min(wordWidth, MAX_UNSPLIT_WORD_WIDTH) + 2 * CELL_PADDING;
}
