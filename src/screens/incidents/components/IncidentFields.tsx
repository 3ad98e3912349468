import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/ui';
import type { DraftErrors, IncidentDraft } from '../../../domain/incident/validation';

interface Props {
  draft: IncidentDraft;
  errors: DraftErrors<IncidentDraft>;
  onChange: (patch: Partial<IncidentDraft>) => void;
  focusesName: boolean;
  nameRef: RefObject<TextInput | null>;
  numberRef: RefObject<TextInput | null>;
}

export default function IncidentFields(props: Props): ReactElement {
  const { draft, errors, onChange, focusesName, nameRef, numberRef } = props;
  return (
    <>
      <TextField
        ref={nameRef}
        label="Incident name"
        value={draft.name}
        error={errors.name}
        autoFocus={focusesName}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => numberRef.current?.focus()}
        onChangeText={name => onChange({ name })}
      />
      <TextField
        ref={numberRef}
        label="Incident number"
        value={draft.number}
        error={errors.number}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={number => onChange({ number })}
      />
    </>
  );
}
