import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { getInputText } from '../../../domain/fields/input';
import { getFieldName } from '../../../domain/fields/templateFields';
import type { Field, WorksheetCode } from '../../../domain/formModel/template';
import { hasValue } from '../../../domain/formModel/worksheet';
import {
  selectDisplayText,
  selectFieldValue,
  selectSuggestedText,
} from '../../../redux/worksheets/selectors';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { flushChanges } from '../../../redux/records/editThunks';
import type { RootState } from '../../../redux/store';
import { typeFieldText } from '../../../redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../../templates/catalog';
import { useTheme } from '../../../theme/useTheme';
import { getKeyboardProps } from './keyboardProps';

/** Returns the value that applies while the field is blank: a derived one, or the PAR interval. */
function selectDefaultText(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
  field: Field,
): string | null {
  if (field.defaultFormula) {
    return selectDisplayText(state, periodId, getWorksheetTemplate(templateCode), field);
  }
  return field.row ? null : selectSuggestedText(state, periodId, templateCode, field.id);
}

/**
 * Returns the props of a text input that edits `field`. Each keystroke reaches the store
 * synchronously. The text is resolved and flushed on blur, on unmount and when `field` changes.
 */
export function useFieldInput(
  periodId: string,
  templateCode: WorksheetCode,
  field: Field,
): TextInputProps & { value: string } {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectFieldValue(state, periodId, templateCode, field.id));
  const defaultText = useAppSelector(state =>
    selectDefaultText(state, periodId, templateCode, field),
  );
  const { colors } = useTheme();
  // The store drops a value of only whitespace, which the input must still show. Each keystroke
  // sets a new object, which re-renders the input before the store notifies its subscribers.
  const [{ whitespace }, setKeystroke] = useState({ whitespace: '' });
  const hasTypedRef = useRef(false);

  const finishTyping = useCallback((): void => {
    if (hasTypedRef.current) {
      hasTypedRef.current = false;
      setKeystroke({ whitespace: '' });
      dispatch(flushChanges());
    }
  }, [dispatch]);

  useEffect(() => finishTyping, [finishTyping, field.id]);

  function changeText(text: string): void {
    if (!warnIfTooLong('A field', text)) {
      hasTypedRef.current = true;
      setKeystroke({ whitespace: hasValue(text) ? '' : text });
      dispatch(typeFieldText(periodId, templateCode, field.id, text));
    }
  }

  return {
    ...getKeyboardProps(field),
    'aria-label': getFieldName(field),
    value: getInputText(field, value) || whitespace,
    placeholder: defaultText ?? undefined,
    placeholderTextColor: colors.accent,
    onChangeText: changeText,
    onBlur: finishTyping,
  };
}
