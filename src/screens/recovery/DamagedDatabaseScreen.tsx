import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog, EmptyState, Screen } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

const UNREADABLE_MESSAGE =
  'The file that holds your incidents cannot be read. It has not been deleted. To keep working, ' +
  'set it aside and start with an empty list.';

const PARTLY_READABLE_MESSAGE =
  'Part of the file that holds your incidents cannot be read, and new entries cannot be saved. ' +
  'First go back and share a package of each incident that you need. Then start with an empty list.';

interface Props {
  onRestart: () => void;
  /** Given when the damage showed after opening, so some incidents may still be readable. */
  onDismiss?: () => void;
}

export default function DamagedDatabaseScreen({ onRestart, onDismiss }: Props): ReactElement {
  const { database } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function startEmptyDatabase(): Promise<void> {
    await database.archiveDatabase();
    onRestart();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert"
        tone="danger"
        title="Saved records are damaged"
        message={onDismiss ? PARTLY_READABLE_MESSAGE : UNREADABLE_MESSAGE}
      >
        {onDismiss && <Button label="Go back and share" onPress={onDismiss} />}
        <Button
          label="Set aside and start empty"
          variant={onDismiss ? 'plain' : 'primary'}
          onPress={() => setIsConfirming(true)}
        />
        {!onDismiss && <Button label="Try again" variant="plain" onPress={onRestart} />}
      </EmptyState>
      {isConfirming && (
        <ConfirmDialog
          title="Start with an empty list?"
          message="The damaged file stays on this device, but its incidents and any unsaved entries will no longer appear in Tailboard."
          confirmLabel="Start empty"
          failureMessage="Could not set the file aside. Try again."
          onConfirm={startEmptyDatabase}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
