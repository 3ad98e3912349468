import type { ContinuationTable } from '../../../domain/fields/continuationTables';
import { CELL_PADDING, PAGE_BODY, PAPER_COLORS } from '../../../domain/formModel/paper';
import { CONTINUATION_MARK } from '../../../domain/text/fitText';
import { measureText } from '../../../domain/text/fontMetrics';
import { sumNumbers } from '../../../domain/utils/arrays';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import type { TextStyle } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { createFullTextTable, type Column, type Table } from '../tables/table';
import { createRow, getWrapFontSize, type Cell } from '../tables/tableRow';

/** Wide enough for a phone number. A longer word does not narrow the other columns further. */
const MAX_WORD_WIDTH = 66;

/** Returns the table, and a second one with each entry that has a word too wide for its column. */
export function createAddedRowTables(table: ContinuationTable): Table[] {
  const { title, headings, warningFlags } = table;
  const columns = getColumns(table);
  const fullTexts: [label: string, text: string][] = [];

  const rows = table.rows.map((texts, rowIndex) => {
    const cells = texts.map((text, columnIndex): Cell => ({
      text,
      weight: columns[columnIndex]!.weight,
      style: warningFlags?.[rowIndex]?.[columnIndex] ? { color: PAPER_COLORS.warning } : undefined,
    }));
    const row = createRow('body', cells);
    const splitIndexes = row.cells.flatMap((cell, index) => (cell.hasSplitWord ? [index] : []));
    for (const index of splitIndexes) {
      fullTexts.push([`${headings[0]} ${texts[0]}, ${headings[index]}`, texts[index]!]);
      cells[index]!.text = CONTINUATION_MARK;
    }
    return splitIndexes.length > 0 ? createRow('body', cells) : row;
  });
  return [{ title, columns, rows }, createFullTextTable(title, fullTexts)];
}

/**
 * Each column gets room for its heading, then for its longest word as far as the page allows. The
 * remaining width goes to the columns that are wider on the form.
 */
function getColumns({ headings, columnWeights, rows }: ContinuationTable): Column[] {
  const widthPerWeight = PAGE_BODY.w / sumNumbers(columnWeights);
  const formWidths = columnWeights.map(weight => weight * widthPerWeight);
  const headingWidths = headings.map(heading =>
    getMinCellWidth(`${heading} ${CONTINUATION_MARK}`, TEXT_STYLES.label),
  );
  const wordWidths = headings.map((_, columnIndex) =>
    getMinCellWidth(rows.map(texts => texts[columnIndex]).join(' '), TEXT_STYLES.entry),
  );
  const widths = widenColumns(widenColumns(headingWidths, wordWidths), formWidths);
  return headings.map((heading, index) => ({ heading, weight: widths[index]! }));
}

/** Moves every width the same fraction of the way up to its target, within the page's width. */
function widenColumns(widths: number[], targetWidths: number[]): number[] {
  const deficits = widths.map((width, index) => Math.max(0, targetWidths[index]! - width));
  const freeWidth = Math.max(0, PAGE_BODY.w - sumNumbers(widths));
  const fraction = freeWidth / Math.max(freeWidth, sumNumbers(deficits), 1);
  return widths.map((width, index) => width + deficits[index]! * fraction);
}

function getMinCellWidth(text: string, style: TextStyle): number {
  let wordWidth = 0;
  for (const word of text.split(/\s/)) {
    wordWidth = Math.max(wordWidth, measureText(word, getWrapFontSize(style), FONT_METRICS));
  }
  return Math.ceil(Math.min(wordWidth, MAX_WORD_WIDTH)) + 2 * CELL_PADDING;
}
