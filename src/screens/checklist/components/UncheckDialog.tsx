import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ui';
import type { ChecklistTask } from '../../../domain/formModel/template';
import { selectTaskCheck } from '../../../redux/checklists/selectors';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { uncheckTask } from '../../../redux/checklists/thunks';
import { useAppStore } from '../../../redux/hooks';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
  onClose: () => void;
}

const REPEAT_HINT = ' If you did it again, use “Log again” in the list.';

/** Confirms the withdrawal of a task's checks, or of its "Not applicable". */
export default function UncheckDialog({ runKey, task, onClose }: Props): ReactElement {
  const { dispatch, getState } = useAppStore();
  // Read once, so that the texts do not change while the dialog closes.
  const [check] = useState(() => selectTaskCheck(getState(), runKey, task.id));
  const texts = check?.isNotApplicable
    ? {
        title: 'Does this task apply?',
        message: `“${task.text}”\n\nIt is marked not applicable. It will count in the total again.`,
        confirmLabel: 'It applies',
      }
    : {
        title: 'Uncheck this task?',
        message: `“${task.text}”\n\nThe log keeps the check and adds a correction.${task.isRecurring ? REPEAT_HINT : ''}`,
        confirmLabel: 'Uncheck',
      };

  return (
    <ConfirmDialog
      {...texts}
      tone="warning"
      onConfirm={() => dispatch(uncheckTask(runKey, task.id))}
      onClose={onClose}
    />
  );
}
