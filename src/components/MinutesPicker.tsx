import { useState, type ReactElement } from 'react';
import { INTERVAL_ERROR, parseInterval } from '../domain/rollCall/parClock';
import { formatDuration } from '../domain/time/duration';
import ChoiceGrid from './ChoiceGrid';
import { Button, TextField } from './ui';

const COMMON_MINUTES = [10, 15, 20, 30];

interface Props {
  /** What the minutes measure, in lower case: "interval". */
  noun: string;
  minutes: number | null;
  onChoose: (minutes: number) => void;
}

/** The common durations as buttons, and an input for any other. */
export default function MinutesPicker({ noun, minutes, onChoose }: Props): ReactElement {
  const isCustom = minutes !== null && !COMMON_MINUTES.includes(minutes);
  const [text, setText] = useState(isCustom ? String(minutes) : '');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const typedMinutes = parseInterval(text);

  function submitText(): void {
    if (typedMinutes === null) {
      setIsErrorShown(true);
    } else {
      onChoose(typedMinutes);
    }
  }

  return (
    <>
      <ChoiceGrid
        choices={COMMON_MINUTES}
        columnCount={2}
        selectedChoice={minutes}
        getLabel={formatDuration}
        onChoose={onChoose}
      />
      <TextField
        label={`Other ${noun}, minutes`}
        value={text}
        error={isErrorShown && typedMinutes === null ? INTERVAL_ERROR : null}
        keyboardType="number-pad"
        onChangeText={setText}
        onSubmitEditing={submitText}
        trailing={<Button label={`Set ${noun}`} variant="tinted" isCompact onPress={submitText} />}
      />
    </>
  );
}
