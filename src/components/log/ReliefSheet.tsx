import { useState, type ReactElement } from 'react';
import { getLengthError, MAX_COMPLETED_BY_LENGTH } from '../../domain/incidentValidation';
import { formatTime, getCurrentTimestamp } from '../../domain/timestamp';
import { useStoredDraft, type StoredDraft } from '../../hooks/useStoredDraft';
import { selectOfficers, type RunKey } from '../../redux/checklists/selectors';
import { relieveOfficer } from '../../redux/checklists/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { getFormSummary } from '../../templates/formSummaries';
import RestoredDraftBanner from '../RestoredDraftBanner';
import TimeEditor, { useTimeDraft } from '../timeline/TimeEditor';
import { Button, DiscardDialog, FieldLabel, Sheet, showToast, TextField } from '../ui';

const EMPTY_DRAFT = { name: '', agency: '' };

interface Props {
  runKey: RunKey;
  onClose: () => void;
}

function useReliefDraft({ periodId, role }: RunKey): StoredDraft<typeof EMPTY_DRAFT> {
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId);
  return useStoredDraft(`${incidentId}/relief/${role}`, EMPTY_DRAFT);
}

/** Hands a position to another officer within its period. For the IC, it transfers command. */
export default function ReliefSheet({ runKey, onClose }: Props): ReactElement {
  const currentName = useAppSelector(state => selectOfficers(state, runKey).at(-1)?.officerName);
  const { hasStoredDraft, clearDraft } = useReliefDraft(runKey);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { shortTitle } = getFormSummary(runKey.role);

  function clearAndClose(): void {
    clearDraft();
    onClose();
  }

  return (
    <>
      <Sheet
        title={runKey.role === 'IC' ? 'Transfer of command' : `Relieve the ${shortTitle}`}
        subtitle={currentName ? `From ${currentName}` : undefined}
        onClose={hasStoredDraft ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <ReliefForm runKey={runKey} onClose={clearAndClose} />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={clearAndClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

function ReliefForm({ runKey, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, updateDraft, hasStoredDraft, clearDraft } = useReliefDraft(runKey);
  const [openedAt] = useState(getCurrentTimestamp);
  const timeDraft = useTimeDraft(openedAt);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isCommand = runKey.role === 'IC';
  const officerName = draft.name.trim();
  const nameError = officerName
    ? getLengthError('The name', draft.name, MAX_COMPLETED_BY_LENGTH)
    : 'Enter who takes over';
  const agencyError = getLengthError('Home agency', draft.agency, MAX_COMPLETED_BY_LENGTH);
  const inputProps = {
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;

  function submitRelief(): void {
    const { time } = timeDraft;
    setWasSubmitted(true);
    if (time && !nameError && !agencyError) {
      dispatch(relieveOfficer(runKey, { officerName, homeAgency: draft.agency.trim() }, time));
      showToast(`${officerName} took over at ${formatTime(time)}.`, 'success');
      onClose();
    }
  }

  return (
    <>
      <RestoredDraftBanner hasStoredDraft={hasStoredDraft} onClear={clearDraft} />
      <TextField
        {...inputProps}
        label="Who takes over"
        placeholder="Name or unit"
        value={draft.name}
        onChangeText={name => updateDraft({ name })}
        error={wasSubmitted || officerName ? nameError : undefined}
      />
      <TextField
        {...inputProps}
        label="Home agency"
        placeholder="Optional, for the ICS 214"
        value={draft.agency}
        onChangeText={agency => updateDraft({ agency })}
        error={agencyError}
      />
      <FieldLabel>When</FieldLabel>
      <TimeEditor
        {...timeDraft}
        hint="What is already logged stays on the earlier officer’s ICS 214."
      />
      <Button label={isCommand ? 'Transfer command' : 'Relieve officer'} onPress={submitRelief} />
    </>
  );
}
