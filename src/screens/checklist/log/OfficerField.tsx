import { useState, type ReactElement } from 'react';
import TextField from '../../../components/ui/TextField';
import type { Officer } from '../../../domain/checklist';
import { getLengthError, MAX_COMPLETED_BY_LENGTH } from '../../../domain/incidentValidation';
import type { RunKey } from '../../../redux/checklists/selectors';
import { saveOfficer } from '../../../redux/checklists/thunks';
import { useAppDispatch } from '../../../redux/hooks';
import { flushChanges } from '../../../redux/periodContent/thunks';

interface Props {
  runKey: RunKey;
  property: keyof Officer;
  label: string;
  initialText: string;
  placeholder: string;
}

export default function OfficerField(props: Props): ReactElement {
  const { runKey, property, label, initialText, placeholder } = props;
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialText);
  const [lengthError, setLengthError] = useState<string>();

  function changeText(typedText: string): void {
    const error = getLengthError(label, typedText.trim(), MAX_COMPLETED_BY_LENGTH);
    setText(typedText);
    setLengthError(error);
    if (!error) {
      dispatch(saveOfficer(runKey, { [property]: typedText.trim() || null }));
    }
  }

  return (
    <TextField
      label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      onBlur={() => dispatch(flushChanges())}
      error={lengthError && `${lengthError}. Shorten it to save it.`}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
