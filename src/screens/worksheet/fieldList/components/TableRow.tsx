import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmDialog } from '../../../../components/ui';
import { createTableRow, getUsedRowNumbers } from '../../../../domain/fields/tableRows';
import { findField, getTableRowFields } from '../../../../domain/fields/templateFields';
import type { Field, TemplateTable } from '../../../../domain/formModel/template';
import { ROUNDS_TABLE_ID } from '../../../../domain/rollCall/parFields';
import { useAppStore } from '../../../../redux/hooks';
import { selectFieldValues } from '../../../../redux/worksheets/selectors';
import { setFieldValues } from '../../../../redux/worksheets/thunks';
import { spacing } from '../../../../theme/metrics';
import { useFieldListContext, useFieldSelector } from '../FieldListContext';
import type { TableColumn } from '../tableColumns';
import type { Cursor } from '../useListState';
import FieldGroup from './FieldGroup';
import { RowLine } from './RowLine';

interface RowProps {
  table: TemplateTable;
  rowNumber: number;
}

interface Props extends RowProps {
  columns: TableColumn[] | null;
  hasDivider: boolean;
  isExpanded: boolean;
  /** Null unless the cursor is in this row. */
  cursor: Cursor | null;
}

function TableRow({ cursor, ...lineProps }: Props): ReactElement {
  const { table, rowNumber, isExpanded } = lineProps;
  return (
    <>
      <RowLine {...lineProps} />
      {isExpanded && <RowEditor table={table} rowNumber={rowNumber} cursor={cursor} />}
    </>
  );
}

export default memo(TableRow);

/** A PAR round creates its count fields on each call, so identity is not enough. */
function areFieldsEqual(previous: Field[], next: Field[]): boolean {
  return (
    previous.length === next.length &&
    previous.every(({ id, label }, index) => id === next[index]?.id && label === next[index].label)
  );
}

function RowEditor({ table, rowNumber, cursor }: RowProps & Pick<Props, 'cursor'>): ReactElement {
  const { template } = useFieldListContext();
  const fields = useFieldSelector(
    ({ values }) => getTableRowFields(template, table.id, rowNumber, values),
    areFieldsEqual,
  );
  return (
    <View style={styles.editor}>
      <FieldGroup fields={fields} cursor={cursor} />
      {/* A round is canceled in Roll call, which names its missing members first. */}
      {table.id !== ROUNDS_TABLE_ID && <ClearRowButton table={table} rowNumber={rowNumber} />}
    </View>
  );
}

const ClearRowButton = memo(function ClearRow({ table, rowNumber }: RowProps): ReactElement {
  const store = useAppStore();
  const { periodId, template, toggleRow, stopEditing } = useFieldListContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const row = createTableRow(table, rowNumber);
  const isUsed = useFieldSelector(({ values }) =>
    getUsedRowNumbers(table.id, values).includes(rowNumber),
  );

  function requestConfirmation(): void {
    stopEditing();
    setIsConfirming(true);
  }

  function clearRow(): void {
    const blankEntries = Object.keys(selectFieldValues(store.getState(), periodId, template.code))
      .filter(fieldId => fieldId.startsWith(`${row.id}.`) && findField(template, fieldId))
      .map(fieldId => [fieldId, '']);
    store.dispatch(setFieldValues(periodId, template.code, Object.fromEntries(blankEntries)));
    toggleRow(row);
  }

  return (
    <>
      <Button
        label={`Clear ${row.label}`}
        icon="trash"
        variant="secondary"
        isCompact
        isDisabled={!isUsed}
        onPress={requestConfirmation}
        style={styles.clearButton}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Clear ${row.label}?`}
          message="Everything in this row will be deleted. Other rows keep their numbers."
          confirmLabel="Clear"
          onConfirm={clearRow}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  editor: { gap: spacing.md, paddingBottom: spacing.md },
  clearButton: { alignSelf: 'flex-end', maxWidth: '100%' },
});
