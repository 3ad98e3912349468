import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { TextField } from '../ui';
import type { DraftErrors } from '../../domain/incident/validation';
import type { UnitDraft } from '../../domain/roster/unitDraft';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';

interface Props {
  draftKey: string;
  initialDraft: UnitDraft;
  errors: DraftErrors<UnitDraft>;
  onSubmit: () => void;
}

type InputProps = Omit<TextInputProps, 'style'> & { value: string; error: string | undefined };

/** Reads the draft itself, because props reach a sheet's content one commit late. */
export default function UnitFields({
  draftKey,
  initialDraft,
  errors,
  onSubmit,
}: Props): ReactElement {
  const { draft, updateDraft } = useStoredDraft(draftKey, initialDraft);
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
      onChangeText: text => updateDraft({ [key]: text }),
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
