import type { ReactElement } from 'react';
import ErrorState from '../ui/ErrorState';
import LoadingState from '../ui/LoadingState';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

export default function PeriodLoadState({ hasFailed, onRetry }: Props): ReactElement {
  return hasFailed ? (
    <ErrorState
      title="Could not open this period"
      message="Its entries could not be read. Nothing was changed or deleted."
      onRetry={onRetry}
    />
  ) : (
    <LoadingState label="Loading the operational period" />
  );
}
