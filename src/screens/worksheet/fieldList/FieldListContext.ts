import { createContext, useContext } from 'react';
import { shallowEqual } from 'react-redux';
import { getDisplayText, getFieldWarning } from '../../../domain/fields/displayText';
import type { Field, WorksheetTemplate } from '../../../domain/formModel/template';
import type { FieldValues } from '../../../domain/formModel/worksheet';
import type { PeriodContext } from '../../../domain/formulas/periodContext';
import { memoizeByIdentity } from '../../../domain/utils/memoize';
import { selectFieldValues, selectPeriodContext } from '../../../redux/worksheets/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/store';
import type { ListActions } from './useListState';

/** What every item needs. It does not change while the user types or moves between fields. */
interface FieldListContextValue extends ListActions {
  periodId: string;
  template: WorksheetTemplate;
  selectReader: (state: RootState) => FieldReader;
  onEditPeriod: () => void;
  onOpenSketch: (fieldId: string) => void;
}

/** Reads the worksheet as it was at one store state. */
export interface FieldReader {
  values: FieldValues;
  period: PeriodContext;
  getText: (field: Field) => string;
  getWarning: (field: Field) => string | null;
}

export const FieldListContext = createContext<FieldListContextValue | null>(null);

export function useFieldListContext(): FieldListContextValue {
  const context = useContext(FieldListContext);
  if (!context) {
    throw new Error('useFieldListContext requires a FieldListContext provider');
  }
  return context;
}

/** All of the list's selectors share one reader for each store state. */
export function createReaderSelector(
  periodId: string,
  template: WorksheetTemplate,
): FieldListContextValue['selectReader'] {
  return memoizeByIdentity((state: RootState): FieldReader => {
    const values = selectFieldValues(state, periodId, template.code);
    const period = selectPeriodContext(state, periodId);
    return {
      values,
      period,
      getText: field => getDisplayText(template, field, values, period),
      getWarning: field => getFieldWarning(template, field, values, period),
    };
  });
}

/** Selects from the list's worksheet, and re-renders only when the result is not `isEqual`. */
export function useFieldSelector<Result>(
  selectResult: (reader: FieldReader) => Result,
  isEqual: (previous: Result, next: Result) => boolean = shallowEqual,
): Result {
  const { selectReader } = useFieldListContext();
  return useAppSelector(state => selectResult(selectReader(state)), isEqual);
}
