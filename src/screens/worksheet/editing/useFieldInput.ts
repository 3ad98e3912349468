import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { getFieldName } from '../../../domain/fields/fieldName';
import { hasValue } from '../../../domain/fields/fieldValue';
import { getInputText, normalizeInput } from '../../../domain/fields/input';
import type { Field, WorksheetCode } from '../../../domain/template';
import type { FieldValue } from '../../../domain/worksheet';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectFieldValue } from '../../../redux/periodContent/selectors';
import { flushChanges } from '../../../redux/periodContent/thunks';
import { setFieldValues } from '../../../redux/worksheets/thunks';
import { getKeyboardProps } from './keyboardProps';

interface Draft {
  text: string;
  /** The stored value when typing began; it gives a retyped timestamp its date. */
  initialValue: FieldValue | undefined;
}

/**
 * Returns the props of a text input that edits `field`. Each keystroke reaches the store
 * synchronously. The text is normalized and flushed on blur, on unmount and when `field` changes.
 */
export function useFieldInput(
  periodId: string,
  templateCode: WorksheetCode,
  field: Field,
): TextInputProps & { value: string } {
  const store = useAppStore();
  const value = useAppSelector(state => selectFieldValue(state, periodId, templateCode, field.id));
  // The store drops a value of only whitespace, which the input must still show.
  const [whitespace, setWhitespace] = useState('');
  const inputText = getInputText(field, value) || whitespace;
  const draftRef = useRef<Draft | null>(null);

  const commitDraft = useCallback((): void => {
    const draft = draftRef.current;
    if (!draft) {
      return;
    }
    draftRef.current = null;
    setWhitespace('');

    // "Now", minus, plus or clearing the row may have replaced the typed text.
    const isCurrent =
      selectFieldValue(store.getState(), periodId, templateCode, field.id) === draft.text;
    const normalizedText = normalizeInput(field, draft.text, draft.initialValue);
    if (isCurrent && normalizedText !== draft.text) {
      store.dispatch(setFieldValues(periodId, templateCode, { [field.id]: normalizedText }));
    }
    store.dispatch(flushChanges());
  }, [store, periodId, templateCode, field]);

  useEffect(() => commitDraft, [commitDraft]);

  function changeText(text: string): void {
    if (warnIfTooLong('A field', text)) {
      return;
    }
    const draft = draftRef.current;
    draftRef.current = {
      text,
      initialValue: draft?.text === inputText ? draft.initialValue : value,
    };
    setWhitespace(hasValue(text) ? '' : text);
    store.dispatch(setFieldValues(periodId, templateCode, { [field.id]: text }));
  }

  return {
    ...getKeyboardProps(field),
    'aria-label': getFieldName(field),
    value: inputText,
    onChangeText: changeText,
    onBlur: commitDraft,
  };
}
