import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import TextField from '../../../../components/ui/TextField';
import type { DraftErrors } from '../../../../domain/incidentValidation';
import type { UnitDraft } from '../../../../domain/rollCall/unitDraft';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';

interface Props {
  initialDraft: UnitDraft;
  errors: DraftErrors<UnitDraft>;
  onChange: (draft: UnitDraft) => void;
  onSubmit: () => void;
}

type InputProps = Omit<TextInputProps, 'style'> & { value: string; error: string | undefined };

/** Holds the typed text itself, because props reach a sheet's content one commit late. */
export default function UnitFields({
  initialDraft,
  errors,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const crewRef = useRef<TextInput>(null);
  const assignmentRef = useRef<TextInput>(null);
  const leaderRef = useRef<TextInput>(null);

  function getInputProps(key: keyof UnitDraft): InputProps {
    return {
      value: draft[key],
      error: errors[key],
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onChangeText: text => {
        const nextDraft = { ...draft, [key]: text };
        setDraft(nextDraft);
        onChange(nextDraft);
      },
    };
  }

  return (
    <>
      <View style={styles.row}>
        <TextField
          {...getInputProps('name')}
          label="Unit"
          autoFocus={initialDraft.name === ''}
          autoCapitalize="words"
          onSubmitEditing={() => crewRef.current?.focus()}
          style={styles.name}
        />
        <TextField
          {...getInputProps('crew')}
          ref={crewRef}
          label="Crew"
          keyboardType="number-pad"
          onSubmitEditing={() => assignmentRef.current?.focus()}
          style={commonStyles.fill}
        />
      </View>
      <TextField
        {...getInputProps('assignment')}
        ref={assignmentRef}
        label="Assignment"
        onSubmitEditing={() => leaderRef.current?.focus()}
      />
      <TextField
        {...getInputProps('leader')}
        ref={leaderRef}
        label="Leader"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 2 },
});
