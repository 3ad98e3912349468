import { showToast } from '../../../components/ui/toast';
import { getFieldName } from '../../../domain/fields/fieldName';
import { getInputText, getNowValue, isTimeField } from '../../../domain/fields/input';
import { getToggledValues } from '../../../domain/fields/toggle';
import type { Field, WorksheetCode } from '../../../domain/template';
import { formatTime, getCurrentTimestamp } from '../../../domain/timestamp';
import { selectFieldValue, selectFieldValues } from '../../../redux/periodContent/selectors';
import { flushChanges } from '../../../redux/periodContent/thunks';
import type { AppThunk } from '../../../redux/store';
import { setFieldValues } from '../../../redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../../templates/catalog';

export function toggleField(periodId: string, templateCode: WorksheetCode, field: Field): AppThunk {
  return (dispatch, getState) => {
    const values = selectFieldValues(getState(), periodId, templateCode);
    const patch = getToggledValues(getWorksheetTemplate(templateCode), field, values);
    dispatch(setFieldValues(periodId, templateCode, patch));
  };
}

/** Sets a time field to the current time, or appends the current time to free text. */
export function enterCurrentTime(
  periodId: string,
  templateCode: WorksheetCode,
  field: Field,
): AppThunk {
  return (dispatch, getState) => {
    const oldText = getInputText(
      field,
      selectFieldValue(getState(), periodId, templateCode, field.id),
    );
    const time = formatTime(getCurrentTimestamp());
    const separator = /\S$/.test(oldText) ? ' ' : '';
    const value = isTimeField(field) ? getNowValue(field) : `${oldText}${separator}${time} `;
    dispatch(setFieldValues(periodId, templateCode, { [field.id]: value }));
    dispatch(flushChanges());

    // Names the replaced time, so that an accidental tap can be corrected.
    if (isTimeField(field) && oldText !== '' && oldText !== time) {
      showToast(`${getFieldName(field)} changed from ${oldText} to ${time}`);
    }
  };
}
