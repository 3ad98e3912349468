import type { ReactElement } from 'react';
import { Button, TextField } from '../../../components/ui';
import { getNameLengthError, parseNameList } from '../../../domain/text/names';
import { useStoredDraft } from '../../../hooks/useStoredDraft';

const BLANK_DRAFT = { text: '' };

interface Props {
  /** In the plural: "units". */
  noun: string;
  onAdd: (names: string[]) => void;
}

/** Takes one name, or a typed or pasted list. */
export default function NameListInput({ noun, onAdd }: Props): ReactElement {
  const { draft, updateDraft, clearDraft } = useStoredDraft(`department/${noun}`, BLANK_DRAFT);
  const names = parseNameList(draft.text);
  const error = getNameLengthError(...names);
  return (
    <TextField
      label={`New ${noun}, separated by commas`}
      value={draft.text}
      error={error}
      autoCapitalize="words"
      autoCorrect={false}
      multiline
      onChangeText={text => updateDraft({ text })}
      trailing={
        <Button
          label="Add"
          accessibleName={`Add ${noun}`}
          isCompact
          isDisabled={names.length === 0 || error !== undefined}
          onPress={() => {
            onAdd(names);
            clearDraft();
          }}
        />
      }
    />
  );
}
