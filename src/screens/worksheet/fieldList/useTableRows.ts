import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { getUsedRowCount, parseRowReference } from '../../../domain/fields/tableRows';
import {
  getUnitFieldId,
  getUnitName,
  getUnitNumbers,
  parseCountFieldId,
} from '../../../domain/rollCall/parFields';
import type { WorksheetTemplate } from '../../../domain/template';
import type { FieldValues } from '../../../domain/worksheet';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import { setFieldValues } from '../../../redux/worksheets/thunks';
import type { ListStructure, RowCounts } from './model/listCards';

export interface TableRows {
  structure: ListStructure;
  /** Lists the field's row, and keeps it listed while it is blank. */
  revealField: (fieldId: string) => void;
  clearRow: (tableId: string, rowNumber: number) => void;
}

/** A table lists its used rows, the blank rows that the user has moved to, and at least one. */
export function useTableRows(periodId: string, template: WorksheetTemplate): TableRows {
  const store = useAppStore();
  const [revealedRowCounts, setRevealedRowCounts] = useState<RowCounts>({});
  const [revealedUnitNumber, setRevealedUnitNumber] = useState<number>();

  const rowCounts = useAppSelector(state => {
    const values = selectFieldValues(state, periodId, template.code);
    return getRowCounts(template, values, revealedRowCounts);
  }, shallowEqual);

  const unitNames = useAppSelector(state => {
    const values = selectFieldValues(state, periodId, template.code);
    return template.code === 'PAR' ? getUnitNames(values, revealedUnitNumber) : {};
  }, shallowEqual);

  const revealField = useCallback((fieldId: string): void => {
    const row = parseRowReference(fieldId);
    if (row) {
      const { tableId, rowNumber } = row;
      setRevealedRowCounts(counts => ({
        ...counts,
        [tableId]: Math.max(counts[tableId] ?? 0, rowNumber),
      }));
    }
    setRevealedUnitNumber(parseCountFieldId(fieldId)?.unitNumber);
  }, []);

  const clearRow = useCallback(
    (tableId: string, rowNumber: number): void => {
      const blankEntries = Object.keys(selectFieldValues(store.getState(), periodId, template.code))
        .filter(fieldId => fieldId.startsWith(`${tableId}.${rowNumber}.`))
        .map(fieldId => [fieldId, '']);
      store.dispatch(setFieldValues(periodId, template.code, Object.fromEntries(blankEntries)));
      setRevealedRowCounts(counts => ({ ...counts, [tableId]: rowNumber - 1 }));
    },
    [store, periodId, template],
  );

  const structure = useMemo(
    () => ({ template, rowCounts, unitNames }),
    [template, rowCounts, unitNames],
  );
  return { structure, revealField, clearRow };
}

function getRowCounts(
  template: WorksheetTemplate,
  values: FieldValues,
  revealedRowCounts: RowCounts,
): RowCounts {
  return Object.fromEntries(
    template.tables.map(table => [
      table.id,
      Math.max(getUsedRowCount(table, values), revealedRowCounts[table.id] ?? 0, 1),
    ]),
  );
}

function getUnitNames(values: FieldValues, revealedUnitNumber: number | undefined): FieldValues {
  return Object.fromEntries(
    getUnitNumbers(values)
      .concat(revealedUnitNumber ?? [])
      .map(unitNumber => [getUnitFieldId(unitNumber, 'unit'), getUnitName(values, unitNumber)]),
  );
}
