import { useRef, useState, type ReactElement } from 'react';
import { getLengthError, MAX_COMPLETED_BY_LENGTH } from '../../domain/incident/validation';
import type { RunKey } from '../../domain/records/checklistRecords';
import { selectOfficers } from '../../redux/checklists/selectors';
import { getCurrentTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { relieveOfficer } from '../../redux/checklists/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { getFormSummary } from '../../templates/catalog';
import DraftSheet from '../DraftSheet';
import SendIncidentSheet from '../incidentFile/SendIncidentSheet';
import BriefingShareSheet from '../share/BriefingShareSheet';
import TimeEditor from '../timeline/TimeEditor';
import { AppText, Button, FieldLabel, Sheet } from '../ui';

const EMPTY_DRAFT = { name: '', agency: '' };

type ReliefDraft = typeof EMPTY_DRAFT;

interface Props {
  runKey: RunKey;
  onClose: () => void;
}

/** Assigns a position to another officer within its period. For the IC, it transfers command. */
export default function ReliefSheet({ runKey, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const incidentId = useAppSelector(state => selectPeriod(state, runKey.periodId)?.incidentId);
  const currentName = useAppSelector(state => selectOfficers(state, runKey).at(-1)?.officerName);
  const [openedAt] = useState(getCurrentTimestamp);
  const [time, setTime] = useState<Timestamp | null>(openedAt);
  const [isHandoverShown, setIsHandoverShown] = useState(false);
  const hasTransferredRef = useRef(false);
  const isCommand = runKey.role === 'IC';

  function validateDraft({ name, agency }: ReliefDraft): Record<string, string | undefined> {
    return {
      name: name.trim()
        ? getLengthError('The name', name, MAX_COMPLETED_BY_LENGTH)
        : 'Enter who takes over',
      agency: getLengthError('Home agency', agency, MAX_COMPLETED_BY_LENGTH),
      // TimeEditor shows its own message.
      time: time ? undefined : 'Invalid time',
    };
  }

  function saveRelief({ name, agency }: ReliefDraft): void {
    dispatch(
      relieveOfficer(runKey, { officerName: name.trim(), homeAgency: agency.trim() }, time!),
    );
    hasTransferredRef.current = isCommand;
  }

  if (isHandoverShown && incidentId) {
    return (
      <HandoverSheet
        incidentId={incidentId}
        title={`${currentName} has command`}
        onClose={onClose}
      />
    );
  }
  return (
    <DraftSheet
      title={
        isCommand ? 'Transfer of command' : `Relieve the ${getFormSummary(runKey.role).shortTitle}`
      }
      subtitle={currentName ? `From ${currentName}` : undefined}
      draftKey={`${incidentId}/relief/${runKey.role}`}
      initialDraft={EMPTY_DRAFT}
      fields={[
        { name: 'name', label: 'Who takes over', placeholder: 'Name or unit' },
        { name: 'agency', label: 'Home agency', placeholder: 'Optional, for the ICS 214' },
      ]}
      submitLabel={isCommand ? 'Transfer command' : 'Relieve officer'}
      validateDraft={validateDraft}
      onSubmit={saveRelief}
      onClose={() => (hasTransferredRef.current ? setIsHandoverShown(true) : onClose())}
    >
      <FieldLabel>When</FieldLabel>
      <TimeEditor
        initialTime={openedAt}
        hint="What is already logged stays on the earlier officer’s ICS 214."
        onChange={setTime}
      />
    </DraftSheet>
  );
}

interface HandoverProps {
  incidentId: string;
  title: string;
  onClose: () => void;
}

function HandoverSheet({ incidentId, title, onClose }: HandoverProps): ReactElement {
  const [sheetName, setSheetName] = useState<'briefing' | 'incident' | null>(null);
  if (sheetName === 'briefing') {
    return <BriefingShareSheet incidentId={incidentId} onClose={() => setSheetName(null)} />;
  }
  if (sheetName === 'incident') {
    return <SendIncidentSheet incidentId={incidentId} onClose={onClose} />;
  }
  const buttons = (
    <>
      <Button
        label="Share briefing"
        icon="document"
        variant="tinted"
        onPress={() => setSheetName('briefing')}
      />
      <Button
        label="Send incident"
        icon="share"
        variant="tinted"
        onPress={() => setSheetName('incident')}
      />
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText color="textSecondary">
        The briefing puts the incident on two pages. If they work on their own device, also send
        them the incident with everything recorded so far.
      </AppText>
    </Sheet>
  );
}
