import { FOOTER_TEXT } from '../../../domain/formModel/disclaimer';
import { FOOTER_BASELINE, PAGE_BODY } from '../../../domain/formModel/paper';
import { measureText } from '../../../domain/text/fontMetrics';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import { createText, type PageElement, type PageLayout } from '../pageLayout';
import { paginateTables } from '../tables/paginateTables';
import { TEXT_STYLES } from '../tables/styles';
import type { Table } from '../tables/table';
import { getRowHeight, getTotalHeight, layoutRows, type TableRow } from '../tables/tableRow';

const BADGE = { top: 30, height: 22, padding: 9 };
const TITLE_BASELINE = 45.5;
const NOTICE_OFFSET = 5;
const ROWS_TOP = 58;
const ROWS_BOTTOM = PAGE_BODY.y + PAGE_BODY.h;

/** Pagination must advance even when names that print as code points fill the page. */
const MIN_TABLE_HEIGHT = 150;

/** Pages that have no bundled template, because their length depends on what was entered. */
export interface Report {
  badge: string;
  title: string;
  /** A handling notice, printed under the page number. */
  notice?: string;
  getHeaderRows: (pageIndex: number) => TableRow[];
  tables: Table[];
  /** Repeated down to the footer, so that a printed page can be continued by hand. */
  blankRow?: TableRow;
  /** At the foot of every page. */
  footerRows?: TableRow[];
}

function getPageHeight({ getHeaderRows, footerRows = [] }: Report, pageIndex: number): number {
  const frameHeight = getTotalHeight([...getHeaderRows(pageIndex), ...footerRows]);
  return Math.max(ROWS_BOTTOM - ROWS_TOP - frameHeight, pageIndex > 0 ? MIN_TABLE_HEIGHT : 0);
}

/** Returns the table rows of each page. */
export function paginateReport(report: Report): TableRow[][] {
  return paginateTables(report.tables, pageIndex => getPageHeight(report, pageIndex));
}

export function layoutReport(report: Report): PageLayout[] {
  const { getHeaderRows, blankRow, footerRows = [] } = report;
  return paginateReport(report).map((tableRows, pageIndex, pages) => {
    const freeHeight = getPageHeight(report, pageIndex) - getTotalHeight(tableRows);
    const blankRows = blankRow ? repeatRow(blankRow, freeHeight) : [];
    const rows = [...getHeaderRows(pageIndex), ...tableRows, ...blankRows, ...footerRows];
    const frame = layoutFrame(report, `Page ${pageIndex + 1} of ${pages.length}`);
    return { elements: [...frame, ...layoutRows(rows, ROWS_TOP)] };
  });
}

export function layoutPageNumber(text: string, baseline: number): PageElement {
  return createText(text, PAGE_BODY.x + PAGE_BODY.w, baseline, TEXT_STYLES.pageNumber);
}

function repeatRow(row: TableRow, maxHeight: number): TableRow[] {
  return Array.from({ length: Math.floor(maxHeight / getRowHeight(row)) }, () => row);
}

function layoutFrame({ badge, title, notice }: Report, pageNumberText: string): PageElement[] {
  const { x, w } = PAGE_BODY;
  const badgeWidth =
    measureText(badge, TEXT_STYLES.badge.fontSize, FONT_METRICS) + 2 * BADGE.padding;
  return [
    { type: 'badge', rect: { x, y: BADGE.top, w: badgeWidth, h: BADGE.height } },
    createText(badge, x + badgeWidth / 2, TITLE_BASELINE, TEXT_STYLES.badge),
    createText(title, x + badgeWidth + BADGE.padding, TITLE_BASELINE, TEXT_STYLES.title),
    layoutPageNumber(pageNumberText, TITLE_BASELINE - (notice ? NOTICE_OFFSET : 0)),
    ...(notice
      ? [createText(notice, x + w, TITLE_BASELINE + NOTICE_OFFSET, TEXT_STYLES.notice)]
      : []),
    createText(FOOTER_TEXT, x, FOOTER_BASELINE, TEXT_STYLES.footer),
  ];
}
