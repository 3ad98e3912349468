import { useState, type ReactElement } from 'react';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import type { OperationalPeriod } from '../../../domain/incident';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { deletePeriod } from '../../../redux/incidents/thunks';
import { selectPeriodContent } from '../../../redux/periodContent/selectors';
import { describePeriodContent } from '../describePeriodContent';

interface Props {
  currentPeriod: OperationalPeriod;
  onClose: () => void;
}

export default function DeletePeriodDialog({ currentPeriod, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // Another period becomes `currentPeriod` just before the dialog closes.
  const [period] = useState(currentPeriod);
  const content = useAppSelector(state => selectPeriodContent(state, period.id));
  const contentText = content
    ? describePeriodContent(content)
    : 'All its worksheets, sketches and checklists will be deleted.';
  return (
    <ConfirmDialog
      title={`Delete OP ${period.index}?`}
      message={`${contentText} Other periods keep their numbers. This cannot be undone.`}
      confirmLabel="Delete"
      failureMessage={`Could not delete OP ${period.index}. Try again.`}
      onConfirm={() => dispatch(deletePeriod(period.id))}
      onClose={onClose}
    />
  );
}
