import { PAGE_BODY } from '../../../domain/paper';
import { sumNumbers } from '../sumNumbers';
import { TEXT_STYLES } from './styles';
import { createRow, getMinCellWidth, type Cell, type TableRow } from './tableRow';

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

/** Gives each column room for the longest word of its heading, and shares the rest by weight. */
export function createColumns(headings: string[], weights: number[]): Column[] {
  const minWidths = headings.map(heading => getMinCellWidth(heading, TEXT_STYLES.label));
  const widthPerWeight = (PAGE_BODY.w - sumNumbers(minWidths)) / sumNumbers(weights);
  return headings.map((heading, index) => ({
    heading,
    weight: minWidths[index]! + weights[index]! * widthPerWeight,
  }));
}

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
