import { useState, type ReactElement, type ReactNode } from 'react';
import type { PeriodInput } from '../../domain/incident/incident';
import { getOverlapWarning } from '../../domain/incident/periods';
import {
  hasErrors,
  toPeriodInput,
  validatePeriod,
  type PeriodDraft,
} from '../../domain/incident/validation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriods } from '../../redux/incidents/selectors';
import RestoredDraftBanner from '../RestoredDraftBanner';
import { AppText, DiscardDialog, SaveButton, Sheet } from '../ui';
import PeriodFields from './PeriodFields';

interface ContentProps {
  description?: string;
  incidentId: string;
  periodIndex: number;
  draftKey: string;
  initialDraft: PeriodDraft;
  /** The duration that the end keeps when the start moves. */
  linkedMinutes?: number;
  /** Shown below the period's fields. */
  children?: ReactNode;
}

interface Props extends ContentProps {
  title: string;
  saveLabel: string;
  /** The sheet closes once this resolves, and keeps its values if this rejects. */
  onSave: (input: PeriodInput) => Promise<void>;
  onClose: () => void;
}

export default function PeriodSheet(props: Props): ReactElement {
  const { title, saveLabel, onSave, onClose, ...contentProps } = props;
  const { draft, hasStoredDraft, clearDraft } = useStoredDraft(props.draftKey, props.initialDraft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    await onSave(toPeriodInput(draft));
    closeSheet();
  });

  function closeSheet(): void {
    onClose();
    clearDraft();
  }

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
        onClose={hasStoredDraft ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <SheetContent {...contentProps} />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={closeSheet} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

/** Reads the draft itself: a value that came through the portal would move the caret. */
function SheetContent(props: ContentProps): ReactElement {
  const { description, incidentId, periodIndex, draftKey, initialDraft, linkedMinutes } = props;
  const periods = useAppSelector(state => selectPeriods(state, incidentId));
  const { draft, hasStoredDraft, updateDraft, clearDraft } = useStoredDraft(draftKey, initialDraft);
  return (
    <>
      <RestoredDraftBanner hasStoredDraft={hasStoredDraft} onClear={clearDraft} />
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      <PeriodFields
        draft={draft}
        onChange={updateDraft}
        overlapWarning={getOverlapWarning(draft, periodIndex, periods)}
        initialLinkedMinutes={draft.end === initialDraft.end ? linkedMinutes : undefined}
      />
      {props.children}
    </>
  );
}
