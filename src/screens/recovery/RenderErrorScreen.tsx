import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../components/ui';
import type { SaveStatus } from '../../storage/writeQueue';
import { useSaveStatus } from '../../hooks/useSaveStatus';

const STATUS_MESSAGES: Record<SaveStatus, string> = {
  saving: 'Your latest entries are being saved.',
  saved: 'Your worksheets and checklists are saved.',
  notSaved: 'Your latest entries are not saved yet, so keep Tailboard open.',
};

interface Props {
  onContinue: () => void;
}

export default function RenderErrorScreen({ onContinue }: Props): ReactElement {
  const saveStatus = useSaveStatus();
  return (
    <Screen>
      <EmptyState
        icon="alert"
        tone="warning"
        title="This screen stopped working"
        message={STATUS_MESSAGES[saveStatus]}
      >
        <Button label="Back to incidents" onPress={onContinue} />
      </EmptyState>
    </Screen>
  );
}
