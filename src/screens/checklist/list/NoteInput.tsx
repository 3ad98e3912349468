import { type ReactElement } from 'react';
import FieldMessage from '../../../components/ui/FieldMessage';
import TextField from '../../../components/ui/TextField';
import { MAX_NOTE_LENGTH } from '../../../domain/activityLog/logLines';
import type { TaskCheck } from '../../../domain/checklist';
import { countCharacters } from '../../../domain/incidentValidation';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { useLayout } from '../../../hooks/useLayout';
import type { RunKey } from '../../../redux/checklists/selectors';
import { useNoteDraft } from '../useNoteDraft';

interface Props {
  runKey: RunKey;
  check: TaskCheck;
}

const NOTE_LENGTH_WARNING = `A note holds ${MAX_NOTE_LENGTH} characters. The rest is kept only in the log.`;

/** Leaves room for the keyboard, the counter and Done. */
const INPUT_HEIGHT_FRACTION = 0.14;

export default function NoteInput({ runKey, check }: Props): ReactElement {
  const { text, changeText, finishEntry } = useNoteDraft(runKey, check.taskId, check.note ?? '');
  const { height } = useLayout();
  const selectionProps = useInitialSelection(text.length);

  return (
    <>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Note"
        value={text}
        onChangeText={changeText}
        {...selectionProps}
        onBlur={() => finishEntry(text)}
        counterLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
        inputStyle={{ height: height * INPUT_HEIGHT_FRACTION }}
      />
      {countCharacters(text.trim()) > MAX_NOTE_LENGTH && (
        <FieldMessage tone="warning" message={NOTE_LENGTH_WARNING} />
      )}
    </>
  );
}
