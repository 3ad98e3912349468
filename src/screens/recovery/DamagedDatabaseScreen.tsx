import { useRef, type ReactElement } from 'react';
import { Button, EmptyState, FieldMessage, Screen } from '../../components/ui';
import type { IncidentRecord } from '../../domain/records/record';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { recoverLatestArchive } from './openStore';

const TEXTS = {
  damaged: {
    title: 'Saved records are damaged',
    message:
      'Tailboard can copy everything that is still readable into a new file, and list what is not. The damaged file is kept.',
    actionLabel: 'Recover incidents',
  },
  emptied: {
    title: 'Saved records were lost',
    message:
      'The file that held your incidents is empty. If you have a backup or an incident file, open it from the incident list.',
    actionLabel: 'Continue',
  },
};

interface Props {
  cause?: keyof typeof TEXTS;
  onRestart: () => void;
  /** Given when the damage showed after opening, as is `getUnsavedRecords`. */
  onDismiss?: () => void;
  getUnsavedRecords?: () => IncidentRecord[];
}

export default function DamagedDatabaseScreen(props: Props): ReactElement {
  const { cause = 'damaged', onRestart, onDismiss, getUnsavedRecords } = props;
  const { title, message, actionLabel } = TEXTS[cause];
  const { database } = useServices();
  const isArchivedRef = useRef(false);
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    // A second attempt must not archive the new database.
    if (!isArchivedRef.current) {
      await database.archiveDatabase();
      isArchivedRef.current = true;
    }
    await recoverLatestArchive(database, await database.openRepository(), getUnsavedRecords?.());
    onRestart();
  });

  return (
    <Screen>
      <EmptyState
        icon="alert"
        tone="danger"
        title={title}
        message={onDismiss ? `New entries cannot be saved. ${message}` : message}
      >
        {hasFailed && <FieldMessage message="That did not work. Free up space and try again." />}
        <Button label={actionLabel} isBusy={isRunning} onPress={runAction} />
        <Button
          label={onDismiss ? 'Go back' : 'Try again'}
          variant="plain"
          isDisabled={isRunning}
          onPress={onDismiss ?? onRestart}
        />
      </EmptyState>
    </Screen>
  );
}
