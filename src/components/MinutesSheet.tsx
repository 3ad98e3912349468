import type { ReactElement } from 'react';
import MinutesPicker from './MinutesPicker';
import { AppText, Button, Sheet } from './ui';

export const WORK_PERIOD_TEXTS = {
  title: 'Work period',
  noun: 'period',
  description: 'A unit turns amber on the Board after this long in one assignment.',
};

interface Props {
  title: string;
  /** What the minutes measure, in lower case: "interval". */
  noun: string;
  description: string;
  minutes: number | null;
  /** Called with null when the user turns the setting off. */
  onChange: (minutes: number | null) => void;
  onClose: () => void;
}

/** Sets a duration that can also be off. */
export default function MinutesSheet(props: Props): ReactElement {
  const { title, noun, description, minutes, onChange, onClose } = props;

  function chooseMinutes(chosenMinutes: number | null): void {
    onChange(chosenMinutes);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{description}</AppText>
      <MinutesPicker noun={noun} minutes={minutes} onChoose={chooseMinutes} />
      {minutes !== null && (
        <Button label="Turn off" variant="secondary" onPress={() => chooseMinutes(null)} />
      )}
    </Sheet>
  );
}
