import type { ReactElement } from 'react';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  onDiscard: () => void;
  onClose: () => void;
}

export default function DiscardDialog({ onDiscard, onClose }: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
