import type { ReactElement } from 'react';
import DeleteIncidentDialog from '../../../components/DeleteIncidentDialog';
import EditPeriodSheet from '../../../components/period/EditPeriodSheet';
import PackageShareSheet from '../../../components/share/PackageShareSheet';
import type { IncidentSummary, OperationalPeriod } from '../../../domain/incident';
import type { OverlayName } from '../overlayName';
import DeletePeriodDialog from './DeletePeriodDialog';
import IncidentMenu from './IncidentMenu';
import NextPeriodSheet from './NextPeriodSheet';
import PeriodSwitcherSheet from './PeriodSwitcherSheet';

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
    case 'deletePeriod':
      return <DeletePeriodDialog currentPeriod={incident.currentPeriod} onClose={closeOverlay} />;
    case 'deleteIncident':
      return <DeleteIncidentDialog incident={incident} onClose={closeOverlay} />;
    case 'sharePackage':
      return <PackageShareSheet incidentId={incident.id} onClose={closeOverlay} />;
  }
}
