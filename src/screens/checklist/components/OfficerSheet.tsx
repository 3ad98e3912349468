import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, DiscardDialog, Sheet, TextField } from '../../../components/ui';
import type { Officer, OfficerTerm } from '../../../domain/formModel/checklist';
import { getLengthError, MAX_COMPLETED_BY_LENGTH } from '../../../domain/incident/validation';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { selectDefaultOfficerName, selectRun } from '../../../redux/checklists/selectors';
import { formatTime } from '../../../domain/time/timestamp';
import { saveOfficer } from '../../../redux/checklists/thunks';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { flushChanges } from '../../../redux/records/editThunks';
import { spacing } from '../../../theme/metrics';

export const OFFICER_TITLE = 'Name and home agency';

interface Props {
  runKey: RunKey;
  /** In the order of relief. Never empty. */
  officers: readonly OfficerTerm[];
  onClose: () => void;
}

/** Autosaves both fields. While one is over its limit, closing the sheet needs a confirmation. */
export default function OfficerSheet({ runKey, officers, onClose }: Props): ReactElement {
  const defaultName = useAppSelector(state => selectDefaultOfficerName(state, runKey));
  const [officerIndex, setOfficerIndex] = useState(officers.length - 1);
  const officer = officers[officerIndex]!;
  const [isNameValid, setIsNameValid] = useState(true);
  const [isAgencyValid, setIsAgencyValid] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isValid = isNameValid && isAgencyValid;

  return (
    <>
      <Sheet
        title={OFFICER_TITLE}
        subtitle="Changing the name here relieves nobody"
        onClose={isValid ? onClose : () => setIsConfirmingDiscard(true)}
        footer={<Button label="Done" isCompact isDisabled={!isValid} onPress={onClose} />}
      >
        {officers.length > 1 && (
          <View role="group" aria-label="Officer" style={styles.officers}>
            {officers.map(({ id, startedAt }, index) => (
              <Chip
                key={id}
                label={startedAt ? `From ${formatTime(startedAt)}` : 'First officer'}
                isOnCard
                isSelected={index === officerIndex}
                onPress={() => isValid && setOfficerIndex(index)}
              />
            ))}
          </View>
        )}
        <OfficerField
          key={`${officer.id}/name`}
          runKey={runKey}
          officer={officer}
          property="officerName"
          label="Name"
          placeholder={(officerIndex === 0 && defaultName) || 'Who keeps this log'}
          onValidityChange={setIsNameValid}
        />
        <OfficerField
          key={`${officer.id}/agency`}
          runKey={runKey}
          officer={officer}
          property="homeAgency"
          label="Home agency"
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
  officer: OfficerTerm;
  property: keyof Officer;
  label: string;
  placeholder: string;
  onValidityChange: (isValid: boolean) => void;
}

function OfficerField(props: FieldProps): ReactElement {
  const { runKey, officer, property, label, placeholder, onValidityChange } = props;
  const { dispatch, getState } = useAppStore();
  const [initialValue] = useState(
    () =>
      selectRun(getState(), runKey)?.officers.find(({ id }) => id === officer.id)?.[property] ??
      null,
  );
  const [text, setText] = useState(officer[property] ?? '');
  const lengthError = getLengthError(label, text, MAX_COMPLETED_BY_LENGTH);

  function changeText(typedText: string): void {
    const isValid = !getLengthError(label, typedText, MAX_COMPLETED_BY_LENGTH);
    setText(typedText);
    onValidityChange(isValid);
    // The last valid text is a truncated prefix of the typed one, so `initialValue` replaces it.
    const value = isValid ? typedText.trim() || null : initialValue;
    dispatch(saveOfficer(runKey, { [property]: value }, officer.id));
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

const styles = StyleSheet.create({
  officers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
