import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { getFieldName } from '../../../domain/fields/fieldName';
import { hasValue } from '../../../domain/fields/fieldValue';
import { getInputText } from '../../../domain/fields/input';
import type { Field, WorksheetCode } from '../../../domain/template';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectFieldValue } from '../../../redux/periodContent/selectors';
import { flushChanges } from '../../../redux/records/editThunks';
import { typeFieldText } from '../../../redux/worksheets/thunks';
import { getKeyboardProps } from './keyboardProps';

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
  // The store drops a value of only whitespace, which the input must still show.
  const [whitespace, setWhitespace] = useState('');
  const hasTypedRef = useRef(false);

  const finishTyping = useCallback((): void => {
    if (hasTypedRef.current) {
      hasTypedRef.current = false;
      setWhitespace('');
      dispatch(flushChanges());
    }
  }, [dispatch]);

  useEffect(() => finishTyping, [finishTyping, field.id]);

  function changeText(text: string): void {
    if (!warnIfTooLong('A field', text)) {
      hasTypedRef.current = true;
      setWhitespace(hasValue(text) ? '' : text);
      dispatch(typeFieldText(periodId, templateCode, field.id, text));
    }
  }

  return {
    ...getKeyboardProps(field),
    'aria-label': getFieldName(field),
    value: getInputText(field, value) || whitespace,
    onChangeText: changeText,
    onBlur: finishTyping,
  };
}
