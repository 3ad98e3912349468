import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../../components/ui/toast';
import { isEditableField } from '../../../domain/fields/fieldLookup';
import { isTextField } from '../../../domain/fields/input';
import { getTableRowFields } from '../../../domain/fields/tableRowFields';
import { getUsedRowCount, MAX_TABLE_ROW_COUNT } from '../../../domain/fields/tableRows';
import type { Field } from '../../../domain/template';
import { useAppSelector } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import { getFieldOrder } from './model/cellLookup';
import type { ListCell } from './model/listLayout';
import type { TableRows } from './useTableRows';

/** The field that the editing bar acts on. */
export interface ActiveField {
  field: Field;
  /** The field's position among the listed fields, from 1. */
  fieldNumber: number;
  fieldCount: number;
  /** True until the field's input has mounted and taken focus. */
  needsFocus: boolean;
  goToPrevious: (() => void) | undefined;
  goToNext: (() => void) | undefined;
}

interface FieldNavigation {
  activeField: ActiveField | null;
  handleFieldFocus: (field: Field) => void;
  addRow: (tableId: string, rowNumber: number) => void;
  stopEditing: () => void;
}

export function useActiveField(
  periodId: string,
  cells: ListCell[],
  tableRows: TableRows,
): FieldNavigation {
  const {
    structure: { template },
    revealField,
  } = tableRows;
  const [selection, setSelection] = useState<{ fieldId: string; needsFocus: boolean } | null>(null);
  const fieldOrder = useMemo(() => getFieldOrder(cells), [cells]);

  const activateField = useCallback(
    (field: Field, needsFocus = true): void => {
      revealField(field.id);
      setSelection({ fieldId: field.id, needsFocus });
      if (!isTextField(field)) {
        Keyboard.dismiss();
      }
    },
    [revealField],
  );

  const addRow = useCallback(
    (tableId: string, rowNumber: number): void => {
      const firstField = getTableRowFields(template, tableId, rowNumber).find(isEditableField);
      if (rowNumber > MAX_TABLE_ROW_COUNT) {
        showToast(`A table can have at most ${MAX_TABLE_ROW_COUNT} rows`, 'warning');
      } else if (firstField) {
        activateField(firstField);
      }
    },
    [template, activateField],
  );

  const index = selection ? fieldOrder.findIndex(({ id }) => id === selection.fieldId) : -1;
  const [previousField, field, nextField] = [
    fieldOrder[index - 1],
    fieldOrder[index],
    fieldOrder[index + 1],
  ];

  // At the end of a used last row, Next starts another row; a blank one leads out of the table.
  const { tableId, number: rowNumber = 0 } = field?.row ?? {};
  const extendableTableId = useAppSelector(state => {
    const isTableEnd = tableId !== undefined && nextField?.row?.tableId !== tableId;
    const values = selectFieldValues(state, periodId, template.code);
    const canAppendRow =
      isTableEnd &&
      rowNumber < MAX_TABLE_ROW_COUNT &&
      getUsedRowCount({ id: tableId }, values) === rowNumber;
    return canAppendRow ? tableId : null;
  });

  const activeField = useMemo((): ActiveField | null => {
    if (!selection || !field) {
      return null;
    }
    return {
      field,
      fieldNumber: index + 1,
      fieldCount: fieldOrder.length,
      needsFocus: selection.needsFocus,
      goToPrevious: previousField && (() => activateField(previousField)),
      goToNext: extendableTableId
        ? () => addRow(extendableTableId, rowNumber + 1)
        : nextField && (() => activateField(nextField)),
    };
  }, [
    selection,
    index,
    fieldOrder,
    previousField,
    field,
    nextField,
    extendableTableId,
    rowNumber,
    activateField,
    addRow,
  ]);

  return {
    activeField,
    handleFieldFocus: useCallback(
      focusedField => activateField(focusedField, false),
      [activateField],
    ),
    addRow,
    stopEditing: useCallback(() => setSelection(null), []),
  };
}
