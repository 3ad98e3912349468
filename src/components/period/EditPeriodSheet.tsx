import type { ReactElement } from 'react';
import { toPeriodDraft } from '../../domain/incidentValidation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { updatePeriod } from '../../redux/incidents/thunks';
import PeriodSheet from './PeriodSheet';

interface Props {
  periodId: string;
  onClose: () => void;
}

export default function EditPeriodSheet({ periodId, onClose }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const period = useAppSelector(state => selectPeriod(state, periodId));
  if (!period) {
    return null;
  }
  return (
    <PeriodSheet
      title={`Edit OP ${period.index}`}
      saveLabel="Save"
      incidentId={period.incidentId}
      periodIndex={period.index}
      initialDraft={toPeriodDraft(period)}
      onSave={input => dispatch(updatePeriod(periodId, input))}
      onClose={onClose}
    />
  );
}
