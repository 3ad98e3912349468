import { CONTINUATION_MARK } from '../../../domain/text/fitText';
import { TEXT_STYLES } from './styles';
import { createRow, type Cell, type TableRow } from './tableRow';

export interface Column extends Pick<Cell, 'weight' | 'style'> {
  heading: string;
}

/** A titled section, which flows over as many pages as its rows need. */
export interface Table {
  title: string;
  /** Empty for a section without column headings. */
  columns: Column[];
  rows: TableRow[];
}

const FULL_TEXT_COLUMNS: Column[] = [
  { heading: 'Field', weight: 1, style: TEXT_STYLES.rowHeading },
  { heading: `Full text of the box marked “${CONTINUATION_MARK}”`, weight: 3.5 },
];

/** The space between two sections. */
export const GAP_ROW = createRow('gap', []);

export function createBandRow(title: string): TableRow {
  return createRow('band', [{ text: title.toUpperCase(), weight: 1 }]);
}

/** `style` applies to every cell, over the style of its column. */
export function createBodyRow(columns: Column[], texts: string[], style?: Cell['style']): TableRow {
  const cells = columns.map((column, columnIndex) => ({
    text: texts[columnIndex] ?? '',
    weight: column.weight,
    style: { ...column.style, ...style },
  }));
  return createRow('body', cells);
}

/** Returns the gap, the title band and the column headings that start a table on a page. */
export function createTableHeader(title: string, columns: Column[]): TableRow[] {
  const headingCells = columns.map(({ heading, weight, style }) => ({
    text: heading,
    weight,
    style: { align: style?.align },
  }));
  const headingRows = columns.length > 0 ? [createRow('headings', headingCells)] : [];
  return [GAP_ROW, createBandRow(title), ...headingRows];
}

/** Repeats, whole, the entries that did not fit their boxes. */
export function createFullTextTable(
  title: string,
  entries: [label: string, text: string][],
): Table {
  const rows = entries.map(texts => createBodyRow(FULL_TEXT_COLUMNS, texts));
  return { title, columns: FULL_TEXT_COLUMNS, rows };
}
