import { useState, type ReactElement } from 'react';
import Button from '../../../../components/ui/Button';
import TextField from '../../../../components/ui/TextField';
import { parseInterval } from '../../../../domain/rollCall/parClock';

interface Props {
  initialText: string;
  onChoose: (intervalMinutes: number) => void;
}

export default function CustomInterval({ initialText, onChoose }: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const intervalMinutes = parseInterval(text);

  function submitInterval(): void {
    if (intervalMinutes === null) {
      setIsErrorShown(true);
    } else {
      onChoose(intervalMinutes);
    }
  }

  return (
    <TextField
      label="Other interval, minutes"
      value={text}
      error={isErrorShown && intervalMinutes === null ? 'Enter whole minutes, 1 or more' : null}
      keyboardType="number-pad"
      onChangeText={setText}
      onSubmitEditing={submitInterval}
      trailing={<Button label="Set interval" variant="tinted" isCompact onPress={submitInterval} />}
    />
  );
}
