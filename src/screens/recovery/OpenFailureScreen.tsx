import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Screen } from '../../components/ui';
import {
  DamagedDatabaseError,
  EmptiedDatabaseError,
  MigrationError,
  NewerDatabaseError,
} from '../../storage/errors';
import DamagedDatabaseScreen from './DamagedDatabaseScreen';

interface Props {
  error: unknown;
  onRestart: () => void;
}

export default function OpenFailureScreen({ error, onRestart }: Props): ReactElement {
  if (error instanceof DamagedDatabaseError) {
    return (
      <DamagedDatabaseScreen
        cause={error instanceof EmptiedDatabaseError ? 'emptied' : 'damaged'}
        onRestart={onRestart}
      />
    );
  }
  return (
    <Screen>
      {error instanceof NewerDatabaseError ? (
        <EmptyState
          icon="arrowUp"
          title="Update Tailboard"
          message="Your incidents were saved by a newer version of Tailboard. They are safe and unchanged. Install the latest version to open them. Do not uninstall first: that would delete them."
        />
      ) : (
        <ErrorState
          title={
            error instanceof MigrationError
              ? 'Could not update your incidents'
              : 'Could not open your incidents'
          }
          message="Nothing was changed or deleted. Check that this device has free space, then try again."
          onRetry={onRestart}
        />
      )}
    </Screen>
  );
}
