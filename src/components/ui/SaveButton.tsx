import type { ReactElement } from 'react';
import Button from './Button';
import FieldMessage from './FieldMessage';

interface Props {
  label: string;
  isDisabled?: boolean;
  isSaving: boolean;
  hasFailed: boolean;
  onPress: () => void;
}

export default function SaveButton(props: Props): ReactElement {
  const { label, isDisabled, isSaving, hasFailed, onPress } = props;
  return (
    <>
      {hasFailed && <FieldMessage message="Could not save. Check free space and try again." />}
      <Button label={label} isDisabled={isDisabled} isBusy={isSaving} onPress={onPress} />
    </>
  );
}
