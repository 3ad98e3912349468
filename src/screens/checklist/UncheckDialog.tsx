import type { ReactElement } from 'react';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import type { ChecklistTask } from '../../domain/template';
import type { RunKey } from '../../redux/checklists/selectors';
import { uncheckTask } from '../../redux/checklists/thunks';
import { useAppDispatch } from '../../redux/hooks';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
  onClose: () => void;
}

export default function UncheckDialog({ runKey, task, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const repeatHint = task.isRecurring ? ' If you did it again, use “Log again” in the list.' : '';

  return (
    <ConfirmDialog
      title="Uncheck this task?"
      message={`“${task.text}”\n\nThe log keeps the check and adds a correction.${repeatHint}`}
      confirmLabel="Uncheck"
      tone="warning"
      onConfirm={() => dispatch(uncheckTask(runKey, task.id))}
      onClose={onClose}
    />
  );
}
