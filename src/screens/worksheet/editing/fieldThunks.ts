import { showToast } from '../../../components/ui';
import { getInputText, getToggledValues, isTimeField } from '../../../domain/fields/input';
import { getReentry } from '../../../domain/fields/reentry';
import { getFieldName } from '../../../domain/fields/templateFields';
import type { Field, WorksheetCode } from '../../../domain/formModel/template';
import { formatTime, getCurrentTimestamp } from '../../../domain/time/timestamp';
import { selectFieldValues } from '../../../redux/worksheets/selectors';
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
    const now = getCurrentTimestamp();
    const values = selectFieldValues(getState(), periodId, templateCode);
    const reentry = getReentry(getWorksheetTemplate(templateCode), field, values, now);
    if (reentry) {
      dispatch(setFieldValues(periodId, templateCode, reentry.patch));
      showToast(`New entry at ${formatTime(now)}: ${reentry.rowLabel}`);
      return;
    }

    const oldText = getInputText(field, values[field.id]);
    const time = formatTime(now);
    const separator = /\S$/.test(oldText) ? ' ' : '';
    const value = isTimeField(field) ? now : `${oldText}${separator}${time} `;
    dispatch(setFieldValues(periodId, templateCode, { [field.id]: value }));

    if (isTimeField(field) && oldText !== '' && oldText !== time) {
      const oldValues = { [field.id]: values[field.id] ?? '' };
      showToast(`${getFieldName(field)} changed from ${oldText} to ${time}`, 'accent', {
        label: 'Undo',
        onPress: () => dispatch(setFieldValues(periodId, templateCode, oldValues)),
      });
    }
  };
}
