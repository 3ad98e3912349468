import { useState, type ReactElement } from 'react';
import { Button, DiscardDialog, Sheet, TextField } from '../../../components/ui';
import type { Officer } from '../../../domain/checklist';
import { getLengthError, MAX_COMPLETED_BY_LENGTH } from '../../../domain/incidentValidation';
import { selectRun, type RunKey } from '../../../redux/checklists/selectors';
import { saveOfficer } from '../../../redux/checklists/thunks';
import { useAppStore } from '../../../redux/hooks';
import { flushChanges } from '../../../redux/records/editThunks';

export const OFFICER_TITLE = 'Name and home agency';

interface Props {
  runKey: RunKey;
  name: string;
  namePlaceholder: string;
  agency: string;
  onClose: () => void;
}

/** Autosaves both fields. While one is over its limit, closing the sheet needs a confirmation. */
export default function OfficerSheet(props: Props): ReactElement {
  const { runKey, name, namePlaceholder, agency, onClose } = props;
  const [isNameValid, setIsNameValid] = useState(true);
  const [isAgencyValid, setIsAgencyValid] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isValid = isNameValid && isAgencyValid;

  return (
    <>
      <Sheet
        title={OFFICER_TITLE}
        onClose={isValid ? onClose : () => setIsConfirmingDiscard(true)}
        footer={<Button label="Done" isCompact isDisabled={!isValid} onPress={onClose} />}
      >
        <OfficerField
          runKey={runKey}
          property="officerName"
          label="Name"
          initialText={name}
          placeholder={namePlaceholder}
          onValidityChange={setIsNameValid}
        />
        <OfficerField
          runKey={runKey}
          property="homeAgency"
          label="Home agency"
          initialText={agency}
          placeholder="Agency and unit, for the ICS 214"
          onValidityChange={setIsAgencyValid}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

interface FieldProps {
  runKey: RunKey;
  property: keyof Officer;
  label: string;
  initialText: string;
  placeholder: string;
  onValidityChange: (isValid: boolean) => void;
}

function OfficerField(props: FieldProps): ReactElement {
  const { runKey, property, label, initialText, placeholder, onValidityChange } = props;
  const { dispatch, getState } = useAppStore();
  const [initialValue] = useState(() => selectRun(getState(), runKey)?.[property] ?? null);
  const [text, setText] = useState(initialText);
  const lengthError = getLengthError(label, text, MAX_COMPLETED_BY_LENGTH);

  function changeText(typedText: string): void {
    const isValid = !getLengthError(label, typedText, MAX_COMPLETED_BY_LENGTH);
    setText(typedText);
    onValidityChange(isValid);
    // The last valid text is a truncated prefix of the typed one, so `initialValue` replaces it.
    const value = isValid ? typedText.trim() || null : initialValue;
    dispatch(saveOfficer(runKey, { [property]: value }));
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
