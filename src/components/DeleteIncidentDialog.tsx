import type { ReactElement } from 'react';
import type { IncidentSummary } from '../domain/incident/incident';
import { RETENTION_DAY_COUNT } from '../domain/incident/retention';
import { formatCount } from '../domain/text/counts';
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
      message={`Its ${periods} and all ${pronoun} worksheets, sketches and checklists will be deleted. You can restore it from Recently deleted for ${RETENTION_DAY_COUNT} days.`}
      confirmLabel="Delete"
      failureMessage="Could not delete the incident. Try again."
      onConfirm={() => dispatch(deleteIncident(incident.id))}
      onClose={onClose}
    />
  );
}
