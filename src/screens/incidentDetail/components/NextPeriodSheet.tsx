import { useState, type ReactElement } from 'react';
import CheckboxRow from '../../../components/CheckboxRow';
import PeriodSheet from '../../../components/period/PeriodSheet';
import type { OperationalPeriod } from '../../../domain/incident/incident';
import { getNextPeriodRange, getWallClockMinutes } from '../../../domain/incident/periods';
import { createId } from '../../../domain/utils/id';
import { startNextPeriodWithCopy } from '../../../redux/copyForward/thunks';
import { useAppDispatch } from '../../../redux/hooks';
import { startNextPeriod } from '../../../redux/incidents/thunks';

interface Props {
  latestPeriod: OperationalPeriod;
  onClose: () => void;
}

export default function NextPeriodSheet({ latestPeriod, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // One id for the sheet's lifetime makes a repeated save idempotent.
  const [periodId] = useState(createId);
  // The new period becomes `latestPeriod` just before the sheet closes.
  const [previousPeriod] = useState(latestPeriod);
  const [isCarryingOver, setIsCarryingOver] = useState(false);
  const startPeriod = isCarryingOver ? startNextPeriodWithCopy : startNextPeriod;
  const { incidentId, index: previousIndex } = previousPeriod;
  const periodIndex = previousIndex + 1;
  const title = `Start OP ${periodIndex}`;
  return (
    <PeriodSheet
      title={title}
      description={`OP ${periodIndex} starts with empty worksheets and checklists, and OP ${previousIndex} stays on file. Units, divisions, alerts and the PAR clock carry on.`}
      saveLabel={title}
      incidentId={incidentId}
      periodIndex={periodIndex}
      draftKey={`${incidentId}/nextPeriod/${previousPeriod.id}`}
      linkedMinutes={getWallClockMinutes(previousPeriod)}
      initialDraft={{ ...getNextPeriodRange(previousPeriod), completedBy: '' }}
      onSave={input => dispatch(startPeriod(incidentId, periodId, input))}
      onClose={onClose}
    >
      <CheckboxRow
        title="Carry over standing information"
        subtitle="Copies locations, contacts, hazards, sketches, open objectives and requests, and unreleased resources on all worksheets."
        isChecked={isCarryingOver}
        onPress={() => setIsCarryingOver(!isCarryingOver)}
      />
    </PeriodSheet>
  );
}
