import { useState, type ReactElement } from 'react';
import type { PeriodInput } from '../../domain/incident';
import {
  hasErrors,
  toPeriodInput,
  validatePeriod,
  type PeriodDraft,
} from '../../domain/incidentValidation';
import { getOverlapWarning } from '../../domain/periods';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriods } from '../../redux/incidents/selectors';
import AppText from '../ui/AppText';
import Sheet from '../ui/Sheet';
import DiscardDialog from '../ui/DiscardDialog';
import PeriodSheetFields from './PeriodSheetFields';
import SaveButton from '../ui/SaveButton';

interface Props {
  title: string;
  description?: string;
  saveLabel: string;
  incidentId: string;
  periodIndex: number;
  initialDraft: PeriodDraft;
  /** The sheet closes once this resolves, and keeps its values if this rejects. */
  onSave: (input: PeriodInput) => Promise<void>;
  onClose: () => void;
}

export default function PeriodSheet(props: Props): ReactElement {
  const { title, description, saveLabel, incidentId, periodIndex } = props;
  const { initialDraft, onSave, onClose } = props;
  const periods = useAppSelector(state => selectPeriods(state, incidentId));
  const [draft, setDraft] = useState(initialDraft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    await onSave(toPeriodInput(draft));
    onClose();
  });
  const hasTypedText = draft.completedBy.trim() !== initialDraft.completedBy;
  const saveButton = (
    <SaveButton
      label={saveLabel}
      isDisabled={hasErrors(validatePeriod(draft))}
      isSaving={isRunning}
      hasFailed={hasFailed}
      onPress={runAction}
    />
  );

  return (
    <>
      <Sheet
        title={title}
        footer={saveButton}
        onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
        <PeriodSheetFields
          initialDraft={initialDraft}
          overlapWarning={getOverlapWarning(draft, periodIndex, periods)}
          onChange={setDraft}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
