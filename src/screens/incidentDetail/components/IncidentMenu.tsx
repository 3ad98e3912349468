import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ActionMenu, { type MenuAction } from '../../../components/ui/ActionMenu';
import type { IncidentSummary } from '../../../domain/incident';
import type { AppNavigation } from '../../../navigation/routes';
import type { OverlayName } from '../overlayName';

interface Props {
  incident: IncidentSummary;
  onOpenOverlay: (overlayName: OverlayName) => void;
  onClose: () => void;
}

export default function IncidentMenu({ incident, onOpenOverlay, onClose }: Props): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const hasOnePeriod = incident.periodCount === 1;
  const actions: MenuAction[] = [
    { label: 'Edit OP', icon: 'clock', onPress: () => onOpenOverlay('editPeriod') },
    {
      label: 'Edit incident',
      icon: 'pencil',
      onPress: () => navigation.navigate('IncidentEditor', { incidentId: incident.id }),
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
  const title = `OP ${incident.currentPeriod.index} · ${incident.name}`;
  return <ActionMenu title={title} actions={actions} onClose={onClose} />;
}
