import type { ReactElement } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export default function ErrorState({ title, message, onRetry }: Props): ReactElement {
  return (
    <EmptyState icon="alert" tone="danger" title={title} message={message}>
      <Button label="Try again" icon="repeat" onPress={onRetry} />
    </EmptyState>
  );
}
