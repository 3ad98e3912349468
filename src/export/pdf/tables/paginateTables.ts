import { ROW_STYLES } from './styles';
import { createTableHeader, type Table } from './table';
import { getRowHeight, getTotalHeight, type TableRow } from './tableRow';

/** A row up to this height moves to the next page whole. A higher one is split between lines. */
const MAX_UNSPLIT_HEIGHT = 90;

/** Returns the rows of each page. A table repeats its header on every page that it reaches. */
export function paginateTables(
  tables: Table[],
  getPageHeight: (pageIndex: number) => number,
): TableRow[][] {
  let pageRows: TableRow[] = [];
  let freeHeight = getPageHeight(0);
  const pages = [pageRows];

  for (const { title, columns, rows } of tables) {
    const continuedHeader = createTableHeader(`${title} (continued)`, columns);
    let pendingHeader = createTableHeader(title, columns);

    for (const row of rows) {
      let pendingRow: TableRow | null = row;
      while (pendingRow) {
        if (getTotalHeight(pendingHeader) + getMinHeight(pendingRow) > freeHeight) {
          pendingHeader = pendingHeader.length > 0 ? pendingHeader : continuedHeader;
          freeHeight = getPageHeight(pages.length);
          pageRows = [];
          pages.push(pageRows);
        }
        freeHeight -= getTotalHeight(pendingHeader);
        const { fittingPart, remainder } = splitRow(pendingRow, freeHeight);
        pageRows.push(...pendingHeader, fittingPart);
        freeHeight -= getRowHeight(fittingPart);
        pendingHeader = [];
        pendingRow = remainder;
      }
    }
  }
  return pages;
}

/** The free height that a row needs to start on a page. A group row includes two body rows. */
function getMinHeight(row: TableRow): number {
  return row.style === ROW_STYLES.group
    ? getRowHeight(row) + 2 * ROW_STYLES.body.height
    : Math.max(row.style.height, Math.min(getRowHeight(row), MAX_UNSPLIT_HEIGHT));
}

interface SplitRow {
  fittingPart: TableRow;
  remainder: TableRow | null;
}

/** The remainder repeats a first cell that is complete, because that cell names the row. */
function splitRow(row: TableRow, maxHeight: number): SplitRow {
  if (getRowHeight(row) <= maxHeight) {
    return { fittingPart: row, remainder: null };
  }
  const lineCount = 1 + Math.floor((maxHeight - row.style.height) / row.style.lineHeight);
  const fittingCells = row.cells.map(cell => ({ ...cell, lines: cell.lines.slice(0, lineCount) }));
  const remainingCells = row.cells.map((cell, cellIndex) =>
    cellIndex === 0 && cell.lines.length <= lineCount
      ? cell
      : { ...cell, lines: cell.lines.slice(lineCount) },
  );
  return {
    fittingPart: { ...row, cells: fittingCells },
    remainder: { ...row, cells: remainingCells },
  };
}
