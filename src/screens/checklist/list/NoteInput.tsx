import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import FieldMessage from '../../../components/ui/FieldMessage';
import TextField from '../../../components/ui/TextField';
import { MAX_NOTE_LENGTH } from '../../../domain/activityLog/taskNote';
import type { TaskCheck } from '../../../domain/checklist';
import { countCharacters } from '../../../domain/incidentValidation';
import type { RunKey } from '../../../redux/checklists/selectors';
import { useNoteDraft } from '../useNoteDraft';

interface Props {
  runKey: RunKey;
  check: TaskCheck;
}

const LIMIT_MESSAGE = `A note holds ${MAX_NOTE_LENGTH} characters. The rest is kept only in the log.`;

export default function NoteInput({ runKey, check }: Props): ReactElement {
  const { text, changeText, finishEntry } = useNoteDraft(runKey, check.taskId, check.note ?? '');

  return (
    <>
      <TextField
        label="Note"
        value={text}
        onChangeText={changeText}
        onBlur={() => finishEntry(text)}
        counterLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
        inputStyle={styles.input}
      />
      {countCharacters(text.trim()) > MAX_NOTE_LENGTH && (
        <FieldMessage tone="warning" message={LIMIT_MESSAGE} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132 },
});
