import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText, Touchable } from '../../../../components/ui';
import { createTableRow } from '../../../../domain/fields/tableRows';
import { getTableRowFields } from '../../../../domain/fields/templateFields';
import type { Field, TemplateTable } from '../../../../domain/formModel/template';
import { MS_PER_MINUTE } from '../../../../domain/time/duration';
import type { Timestamp } from '../../../../domain/time/timestamp';
import { useLayout } from '../../../../hooks/useLayout';
import { useNow } from '../../../../hooks/useNow';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { createThemedStyles } from '../../../../theme/useTheme';
import { useFieldListContext, useFieldSelector, type FieldReader } from '../FieldListContext';
import {
  getCellText,
  getColumnFields,
  getRowSummary,
  getTurnBackStatus,
  type RowSummary,
  type TurnBackStatus,
} from '../rowSummary';
import type { TableColumn } from '../tableColumns';
import { RowIndicator, RowTile, StatusBadge, TILE_SIZE } from './RowMarks';

/** In dp. In a table with columns, every row's tile and status have the same widths. */
function getEdgeWidths(tableId: string): { tileWidth: number; statusWidth: number } {
  return {
    tileWidth: tableId === 'transportLog' ? 64 : TILE_SIZE,
    statusWidth: tableId === 'entryLog' ? 92 : 20,
  };
}

/** Returns the width of a table's card that its columns cannot use. */
export function getRowInsetWidth(tableId: string): number {
  const { tileWidth, statusWidth } = getEdgeWidths(tableId);
  return tileWidth + statusWidth + 2 * (spacing.lg + spacing.md);
}

function getCellStyle({ minWidth, weight }: TableColumn, fontScale: number): ViewStyle {
  const flexBasis = minWidth * fontScale;
  return { flexBasis, flexGrow: weight, flexShrink: 1, minWidth: 0, paddingRight: spacing.sm };
}

interface Props {
  table: TemplateTable;
  rowNumber: number;
  /** Null for a summary line. */
  columns: TableColumn[] | null;
  hasDivider: boolean;
  isExpanded: boolean;
}

/** Skips formatting the stored values, because this runs for every row on every keystroke. */
function isRowUnchanged(fields: Field[], previous: FieldReader, next: FieldReader): boolean {
  return (
    previous.period.start === next.period.start &&
    previous.period.end === next.period.end &&
    fields.every(field =>
      field.formula
        ? previous.getText(field) === next.getText(field)
        : previous.values[field.id] === next.values[field.id],
    )
  );
}

/** A table row as one line, which expands and collapses the row. */
export const RowLine = memo(function Line(props: Props): ReactElement {
  const { table, rowNumber, columns } = props;
  const { template } = useFieldListContext();
  const fields = getTableRowFields(template, table.id, rowNumber);
  const reader = useFieldSelector(
    currentReader => currentReader,
    (previous, next) => isRowUnchanged(fields, previous, next),
  );
  const summary = getRowSummary(template.code, createTableRow(table, rowNumber), fields, reader);
  const cellTexts = columns?.map(({ id }) => getCellText(getColumnFields(fields, id), reader));
  const buttonProps = { ...props, summary, cellTexts };
  return summary.turnBackAt ? (
    <EntrantRowButton {...buttonProps} turnBackAt={summary.turnBackAt} />
  ) : (
    <RowButton {...buttonProps} />
  );
});

interface ButtonProps extends Props {
  summary: RowSummary;
  cellTexts: string[] | undefined;
  status?: TurnBackStatus;
}

function EntrantRowButton(props: ButtonProps & { turnBackAt: Timestamp }): ReactElement {
  const nowMs = useNow(MS_PER_MINUTE);
  return <RowButton {...props} status={getTurnBackStatus(props.turnBackAt, nowMs)} />;
}

function RowButton(props: ButtonProps): ReactElement {
  const { table, columns, hasDivider, isExpanded, summary, cellTexts, status } = props;
  const { title, detail, warning } = summary;
  const styles = useStyles();
  const { toggleRow } = useFieldListContext();
  const { fontScale } = useLayout();
  const row = createTableRow(table, props.rowNumber);
  const hasLargeText = fontScale > MAX_BAR_FONT_SCALE;
  // The line of an expanded row keeps its height, so that typing does not move the inputs.
  const lineCount = hasLargeText && !isExpanded ? 3 : 1;
  const { tileWidth, statusWidth } = getEdgeWidths(table.id);
  const nameParts = new Set([title, row.label, summary.tagText, detail, status?.label, warning]);
  const badge = status && <StatusBadge {...status} />;
  const isBadgeBelow = hasLargeText && !columns;

  return (
    <Touchable
      aria-label={[...nameParts].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={() => toggleRow(row)}
      style={[styles.line, hasDivider && styles.divider]}
    >
      <RowTile summary={summary} tone={status?.tone} width={columns ? tileWidth : undefined} />
      {columns ? (
        <View style={styles.cells}>
          {columns.map((column, index) => (
            <AppText
              key={column.id}
              numberOfLines={2}
              variant="caption"
              style={getCellStyle(column, fontScale)}
            >
              {cellTexts?.[index]}
            </AppText>
          ))}
        </View>
      ) : (
        <View style={commonStyles.fill}>
          <AppText numberOfLines={lineCount}>{title}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {detail}
          </AppText>
          {isBadgeBelow && badge}
        </View>
      )}
      <View style={[styles.status, columns && { width: statusWidth }]}>
        {badge && !isBadgeBelow ? (
          badge
        ) : (
          <RowIndicator warning={warning} isExpanded={isExpanded} />
        )}
      </View>
    </Touchable>
  );
}

interface HeadingsProps {
  tableId: string;
  columns: TableColumn[];
}

/** Hidden from screen readers, which read each row's summary. */
export function ColumnHeadings({ tableId, columns }: HeadingsProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { tileWidth, statusWidth } = getEdgeWidths(tableId);
  return (
    <View
      aria-hidden
      style={[styles.headings, { marginLeft: tileWidth, marginRight: statusWidth }]}
    >
      {columns.map(column => (
        <AppText
          key={column.id}
          variant="badge"
          color="textSecondary"
          style={getCellStyle(column, fontScale)}
        >
          {column.heading}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  status: { alignItems: 'flex-end' },
  headings: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
