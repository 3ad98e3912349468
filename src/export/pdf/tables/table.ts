import { createRow, type Cell, type TableRow } from './tableRow';

export interface Column extends Pick<Cell, 'weight' | 'style'> {
  heading: string;
}

/** A titled section, which flows over as many pages as its rows need. */
export interface Table {
  title: string;
  columns: Column[];
  rows: TableRow[];
}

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
  return [GAP_ROW, createBandRow(title), createRow('headings', headingCells)];
}
