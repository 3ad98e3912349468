import type { ReactElement } from 'react';
import type { IncidentSummary } from '../domain/incident';
import { formatCount } from '../domain/plural';
import { useAppDispatch } from '../redux/hooks';
import { deleteIncident } from '../redux/incidents/thunks';
import { ConfirmDialog } from './ui';

interface Props {
  incident: IncidentSummary;
  onClose: () => void;
}

export default function DeleteIncidentDialog({ incident, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const periods = formatCount(incident.periodCount, 'operational period');
  const pronoun = incident.periodCount === 1 ? 'its' : 'their';
  return (
    <ConfirmDialog
      title={`Delete ${incident.name}?`}
      message={`Its ${periods} and all ${pronoun} worksheets, sketches and checklists will be deleted. This cannot be undone.`}
      confirmLabel="Delete"
      failureMessage="Could not delete the incident. Try again."
      onConfirm={() => dispatch(deleteIncident(incident.id))}
      onClose={onClose}
    />
  );
}
