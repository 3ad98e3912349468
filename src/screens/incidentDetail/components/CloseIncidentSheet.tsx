import type { ReactElement } from 'react';
import { AppText, Banner, Button, FieldMessage, Sheet } from '../../../components/ui';
import type { IncidentSummary } from '../../../domain/incident/incident';
import { getOpenMaydays } from '../../../domain/records/maydays';
import { readText } from '../../../domain/records/record';
import { getMissingHeadline, getMissingUnitsText } from '../../../domain/rollCall/missingMembers';
import { formatCount } from '../../../domain/text/counts';
import { formatDateTime } from '../../../domain/time/timestamp';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIncidentWithStatus } from '../../../redux/incidents/selectors';
import { closeIncident, updateIncident } from '../../../redux/incidents/thunks';
import { selectIncidentData } from '../../../redux/records/selectors';

interface Props {
  incident: IncidentSummary;
  onSharePackage: () => void;
  onSendIncident: () => void;
  onClose: () => void;
}

/** Closes an open incident. For a closed one it offers the package, the file and reopening. */
export default function CloseIncidentSheet(props: Props): ReactElement {
  const { incident, onSharePackage, onSendIncident, onClose } = props;
  const dispatch = useAppDispatch();
  const data = useAppSelector(state => selectIncidentData(state, incident.id));
  const { openMaydayCount, missingUnits } = useAppSelector(
    state => (selectIncidentWithStatus(state, incident.id) ?? incident).alerts,
  );
  const closing = useAsyncAction(() => dispatch(closeIncident(incident.id)));
  const reopening = useAsyncAction(async () => {
    await dispatch(updateIncident(incident.id, { closedAt: null }));
    onClose();
  });
  const failure = (closing.hasFailed || reopening.hasFailed) && (
    <FieldMessage message="Could not save that. Free up space and try again." />
  );

  if (incident.closedAt) {
    return (
      <Sheet title="Incident closed" subtitle={formatDateTime(incident.closedAt)} onClose={onClose}>
        <AppText color="textSecondary">
          Keep a copy: the package is the record to read, and the file opens in Tailboard. You can
          still edit every form.
        </AppText>
        <Button label="Share package" icon="share" onPress={onSharePackage} />
        <Button label="Send incident" icon="document" variant="tinted" onPress={onSendIncident} />
        {failure}
        <Button
          label="Reopen incident"
          variant="plain"
          isBusy={reopening.isRunning}
          onPress={reopening.runAction}
        />
      </Sheet>
    );
  }

  const hasAlerts = openMaydayCount + missingUnits.length > 0;
  const maydayNames = (data ? getOpenMaydays(data) : []).map(
    mayday =>
      ['unit', 'name']
        .map(key => readText(mayday, key))
        .filter(Boolean)
        .join(' · ') || 'Unit not entered',
  );
  return (
    <Sheet
      title="Close this incident?"
      subtitle={incident.name}
      onClose={onClose}
      footer={
        <Button
          label={hasAlerts ? 'Close anyway' : 'Close incident'}
          variant={hasAlerts ? 'danger' : 'primary'}
          isBusy={closing.isRunning}
          onPress={closing.runAction}
        />
      }
    >
      {openMaydayCount > 0 && (
        <Banner
          tone="danger"
          icon="alert"
          title={formatCount(openMaydayCount, 'open Mayday')}
          message={maydayNames.join('; ')}
        />
      )}
      {missingUnits.length > 0 && (
        <Banner
          tone="danger"
          icon="users"
          title={getMissingHeadline(missingUnits)}
          message={getMissingUnitsText(missingUnits)}
        />
      )}
      <AppText color="textSecondary">
        The time is recorded, and its clocks and alerts stop. You can still edit it, or reopen it.
      </AppText>
      {failure}
    </Sheet>
  );
}
