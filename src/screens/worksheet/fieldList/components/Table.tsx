import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card } from '../../../../components/ui';
import { getUsedRowCount } from '../../../../domain/fields/tableRows';
import type { TemplateTable } from '../../../../domain/formModel/template';
import { useLayout } from '../../../../hooks/useLayout';
import { spacing } from '../../../../theme/metrics';
import { useFieldListContext, useFieldSelector } from '../FieldListContext';
import { getTableColumns, type TableColumn } from '../tableColumns';
import { getPageIndex, ROWS_PER_PAGE, type ListState } from '../useListState';
import ChipRow from './ChipRow';
import { ColumnHeadings, getRowInsetWidth } from './RowLine';
import { RAIL_WIDTH, useHasSectionRail } from './SectionIndex';
import TableRow from './TableRow';

interface Props {
  table: TemplateTable;
  state: ListState;
}

/** Returns null where rows are summary lines: on a phone, and on a tablet with large text. */
function useTableColumns(table: TemplateTable): TableColumn[] | null {
  const { template } = useFieldListContext();
  const { width, fontScale, isTablet } = useLayout();
  const hasColumns = useHasSectionRail() && isTablet;
  const cellsWidth = (width - 2 * spacing.lg - getRowInsetWidth(table.id)) / fontScale - RAIL_WIDTH;
  return useMemo(
    () => (hasColumns ? getTableColumns(template, table, cellsWidth) : null),
    [hasColumns, template, table, cellsWidth],
  );
}

function getPageRowNumbers(pageIndex: number, rowCount: number): number[] {
  const precedingRowCount = pageIndex * ROWS_PER_PAGE;
  const length = Math.min(ROWS_PER_PAGE, rowCount - precedingRowCount);
  return Array.from({ length }, (_, index) => precedingRowCount + index + 1);
}

function formatPageLabel(pageIndex: number, rowCount: number): string {
  const rowNumbers = getPageRowNumbers(pageIndex, rowCount);
  return [...new Set([rowNumbers[0], rowNumbers.at(-1)])].join('–');
}

/** Lists the rows up to the last one that is used or expanded, and at least one. */
export default function Table({ table, state }: Props): ReactElement {
  const { showPage } = useFieldListContext();
  const columns = useTableColumns(table);
  const usedRowCount = useFieldSelector(({ values }) => getUsedRowCount(table, values));
  const expandedRowNumbers = state.expandedRows.flatMap(({ tableId, number }) =>
    tableId === table.id && number ? [number] : [],
  );
  const rowCount = Math.max(usedRowCount, ...expandedRowNumbers, 1);
  const pageCount = getPageIndex(rowCount) + 1;
  const pageIndex = Math.min(state.pageIndex, pageCount - 1);
  const cursorRowId = state.cursor?.field.row?.id;

  return (
    <>
      {pageCount > 1 && <PageChips pageIndex={pageIndex} rowCount={rowCount} />}
      <Card style={styles.card}>
        {columns && <ColumnHeadings tableId={table.id} columns={columns} />}
        {getPageRowNumbers(pageIndex, rowCount).map((rowNumber, index) => (
          <TableRow
            key={rowNumber}
            table={table}
            rowNumber={rowNumber}
            columns={columns}
            hasDivider={index > 0 || columns !== null}
            isExpanded={expandedRowNumbers.includes(rowNumber)}
            cursor={cursorRowId === `${table.id}.${rowNumber}` ? state.cursor : null}
          />
        ))}
      </Card>
      {pageIndex + 1 < pageCount && (
        <Button
          label={`Show ${formatPageLabel(pageIndex + 1, rowCount)}`}
          variant="secondary"
          onPress={() => showPage(pageIndex + 1)}
        />
      )}
    </>
  );
}

interface PageChipsProps {
  pageIndex: number;
  rowCount: number;
}

const PageChips = memo(function Chips({ pageIndex, rowCount }: PageChipsProps): ReactElement {
  const { showPage } = useFieldListContext();
  const chips = Array.from({ length: getPageIndex(rowCount) + 1 }, (_, index) => ({
    id: index,
    title: formatPageLabel(index, rowCount),
  }));
  return <ChipRow label="Rows" chips={chips} selectedId={pageIndex} onSelect={showPage} />;
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});
