import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import DeleteIncidentDialog from '../../../components/DeleteIncidentDialog';
import SendIncidentSheet from '../../../components/incidentFile/SendIncidentSheet';
import ReliefSheet from '../../../components/log/ReliefSheet';
import EditPeriodSheet from '../../../components/period/EditPeriodSheet';
import BriefingShareSheet from '../../../components/share/BriefingShareSheet';
import PackageShareSheet from '../../../components/share/PackageShareSheet';
import { ActionMenu, type MenuAction } from '../../../components/ui';
import type { IncidentSummary, OperationalPeriod } from '../../../domain/incident/incident';
import type { AppNavigation } from '../../../navigation/routes';
import CloseIncidentSheet from './CloseIncidentSheet';
import DeletePeriodDialog from './DeletePeriodDialog';
import NextPeriodSheet from './NextPeriodSheet';
import PeriodSwitcherSheet from './PeriodSwitcherSheet';

export type OverlayName =
  | 'menu'
  | 'switchPeriod'
  | 'nextPeriod'
  | 'editPeriod'
  | 'transferCommand'
  | 'shareBriefing'
  | 'sendIncident'
  | 'closeIncident'
  | 'deletePeriod'
  | 'deleteIncident'
  | 'sharePackage';

interface Props {
  name: OverlayName;
  incident: IncidentSummary;
  latestPeriod: OperationalPeriod;
  onChange: (name: OverlayName | null) => void;
}

export default function IncidentOverlay(props: Props): ReactElement {
  const { name, incident, latestPeriod, onChange } = props;
  const closeOverlay = (): void => onChange(null);
  switch (name) {
    case 'menu':
      return <IncidentMenu incident={incident} onOpenOverlay={onChange} onClose={closeOverlay} />;
    case 'switchPeriod':
      return <PeriodSwitcherSheet incident={incident} onClose={closeOverlay} />;
    case 'nextPeriod':
      return <NextPeriodSheet latestPeriod={latestPeriod} onClose={closeOverlay} />;
    case 'editPeriod':
      return <EditPeriodSheet periodId={incident.currentPeriodId} onClose={closeOverlay} />;
    case 'transferCommand':
      return (
        <ReliefSheet runKey={{ periodId: latestPeriod.id, role: 'IC' }} onClose={closeOverlay} />
      );
    case 'shareBriefing':
      return <BriefingShareSheet incidentId={incident.id} onClose={closeOverlay} />;
    case 'sendIncident':
      return <SendIncidentSheet incidentId={incident.id} onClose={closeOverlay} />;
    case 'closeIncident':
      return (
        <CloseIncidentSheet
          incident={incident}
          onSharePackage={() => onChange('sharePackage')}
          onSendIncident={() => onChange('sendIncident')}
          onClose={closeOverlay}
        />
      );
    case 'deletePeriod':
      return <DeletePeriodDialog currentPeriod={incident.currentPeriod} onClose={closeOverlay} />;
    case 'deleteIncident':
      return <DeleteIncidentDialog incident={incident} onClose={closeOverlay} />;
    case 'sharePackage':
      return <PackageShareSheet incidentId={incident.id} onClose={closeOverlay} />;
  }
}

interface MenuProps {
  incident: IncidentSummary;
  onOpenOverlay: (overlayName: OverlayName) => void;
  onClose: () => void;
}

function IncidentMenu({ incident, onOpenOverlay, onClose }: MenuProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const hasOnePeriod = incident.periodCount === 1;
  const actions: MenuAction[] = [
    {
      label: 'Transfer of command',
      icon: 'users',
      onPress: () => onOpenOverlay('transferCommand'),
    },
    { label: 'Share briefing', icon: 'document', onPress: () => onOpenOverlay('shareBriefing') },
    { label: 'Send incident', icon: 'share', onPress: () => onOpenOverlay('sendIncident') },
    { label: 'Edit OP', icon: 'clock', onPress: () => onOpenOverlay('editPeriod') },
    {
      label: 'Edit incident',
      icon: 'pencil',
      onPress: () => navigation.navigate('IncidentEditor', { incidentId: incident.id }),
    },
    {
      label: incident.closedAt ? 'Reopen incident' : 'Close incident',
      icon: incident.closedAt ? 'undo' : 'check',
      onPress: () => onOpenOverlay('closeIncident'),
    },
    {
      label: 'Delete OP',
      icon: 'trash',
      description: hasOnePeriod ? 'An incident needs at least one period' : undefined,
      isDestructive: true,
      isDisabled: hasOnePeriod,
      onPress: () => onOpenOverlay('deletePeriod'),
    },
    {
      label: 'Delete incident',
      icon: 'trash',
      isDestructive: true,
      onPress: () => onOpenOverlay('deleteIncident'),
    },
  ];
  return (
    <ActionMenu
      title={`Incident and OP ${incident.currentPeriod.index}`}
      description={[incident.name, incident.number].filter(Boolean).join(' · ')}
      actions={actions}
      onClose={onClose}
    />
  );
}
