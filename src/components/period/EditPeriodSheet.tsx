import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import type { PeriodInput } from '../../domain/incident/incident';
import { toPeriodDraft } from '../../domain/incident/validation';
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
  const initialDraft = toPeriodDraft(period);

  async function savePeriod(input: PeriodInput): Promise<void> {
    // Saving unchanged values is not an edit, so it must not reorder the incident list.
    if (!shallowEqual(toPeriodDraft(input), initialDraft)) {
      await dispatch(updatePeriod(periodId, input));
    }
  }

  return (
    <PeriodSheet
      title={`Edit OP ${period.index}`}
      saveLabel="Save"
      incidentId={period.incidentId}
      periodIndex={period.index}
      draftKey={`${period.incidentId}/editPeriod/${periodId}`}
      initialDraft={initialDraft}
      onSave={savePeriod}
      onClose={onClose}
    />
  );
}
