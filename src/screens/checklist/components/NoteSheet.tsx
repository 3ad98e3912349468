import { useEffect, useState, type ReactElement } from 'react';
import { Button, FieldMessage, Sheet, TextField } from '../../../components/ui';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { MAX_NOTE_LENGTH } from '../../../domain/activityLog/logLines';
import type { TaskCheck } from '../../../domain/formModel/checklist';
import { countCharacters } from '../../../domain/incident/validation';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { useLayout } from '../../../hooks/useLayout';
import { createId } from '../../../domain/utils/id';
import { saveNote } from '../../../redux/checklists/thunks';
import { useAppDispatch } from '../../../redux/hooks';
import { flushChanges } from '../../../redux/records/editThunks';

const NOTE_LENGTH_WARNING = `A note holds ${MAX_NOTE_LENGTH} characters. The rest is kept only in the log.`;

/** Leaves room for the keyboard, the counter and Done. */
const INPUT_HEIGHT_FRACTION = 0.14;

interface InputProps {
  runKey: RunKey;
  check: TaskCheck;
}

interface Props extends InputProps {
  taskText: string;
  onClose: () => void;
}

/** Edits the note of a task's latest occurrence. */
export default function NoteSheet({ taskText, onClose, ...inputProps }: Props): ReactElement {
  return (
    <Sheet
      title={taskText}
      onClose={onClose}
      footer={<Button label="Done" isCompact onPress={onClose} />}
    >
      <NoteInput {...inputProps} />
    </Sheet>
  );
}

/** Each focus of the input autosaves one log entry. */
function NoteInput({ runKey, check }: InputProps): ReactElement {
  const dispatch = useAppDispatch();
  const [entryId, setEntryId] = useState(createId);
  const [text, setText] = useState(check.note ?? '');
  const { height } = useLayout();
  const selectionProps = useInitialSelection(text.length);

  // Flushes on blur, and when the input unmounts without a blur event.
  useEffect(
    () => () => {
      dispatch(flushChanges());
    },
    [dispatch, entryId],
  );

  function changeText(typedText: string): void {
    if (!warnIfTooLong('A log entry', typedText)) {
      setText(typedText);
      dispatch(saveNote(runKey, { entryId, taskId: check.taskId, text: typedText }));
    }
  }

  return (
    <>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Note"
        value={text}
        onChangeText={changeText}
        {...selectionProps}
        onBlur={() => setEntryId(createId())}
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
