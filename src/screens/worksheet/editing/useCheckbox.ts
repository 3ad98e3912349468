import type { Field, WorksheetCode } from '../../../domain/template';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectFieldValue } from '../../../redux/periodContent/selectors';
import { toggleField } from './fieldThunks';

interface Checkbox {
  isChecked: boolean;
  toggleCheckbox: () => void;
}

export function useCheckbox(periodId: string, templateCode: WorksheetCode, field: Field): Checkbox {
  const dispatch = useAppDispatch();
  const isChecked = useAppSelector(
    state => selectFieldValue(state, periodId, templateCode, field.id) === true,
  );
  return { isChecked, toggleCheckbox: () => dispatch(toggleField(periodId, templateCode, field)) };
}
