import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/text/counts';
import { getBriefingAlerts } from '../../export/briefing/alerts';
import { FULL_SELECTION } from '../../export/formSelection';
import { useAppSelector } from '../../redux/hooks';
import { selectIncidentData } from '../../redux/records/selectors';
import { exportBriefing } from '../../redux/share/thunks';
import { AppText, Banner, Button, Sheet } from '../ui';
import ExportProgressPanel from './ExportProgressPanel';
import FormChooser from './FormChooser';
import PackageLoadState from './PackageLoadState';
import { useIncidentPackage } from './useIncidentPackage';
import { useShareExport } from './useShareExport';

const TITLE = 'Share briefing';

interface Props {
  incidentId: string;
  onClose: () => void;
}

export default function BriefingShareSheet({ incidentId, onClose }: Props): ReactElement {
  const { incidentPackage, hasFailed, loadPackage } = useIncidentPackage(incidentId);
  const data = useAppSelector(state => selectIncidentData(state, incidentId));
  const { job, shareExport } = useShareExport(onClose);
  const [selection, setSelection] = useState(FULL_SELECTION);
  const [openedAtMs] = useState(Date.now);

  if (!incidentPackage || !data) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <PackageLoadState hasFailed={hasFailed} onRetry={loadPackage} />
      </Sheet>
    );
  }

  const { excludedCodes } = selection;
  const excludedAlertCount = getBriefingAlerts(data, openedAtMs).filter(
    alert => alert.isUrgent && excludedCodes.includes(alert.formCode),
  ).length;
  const shareButton = (
    <Button
      label={
        excludedAlertCount > 0
          ? `Share without ${formatCount(excludedAlertCount, 'open alert')}`
          : 'Share PDF'
      }
      icon={excludedAlertCount > 0 ? 'alert' : 'share'}
      variant={excludedAlertCount > 0 ? 'danger' : 'primary'}
      onPress={() => shareExport(exportBriefing(incidentPackage, excludedCodes))}
    />
  );

  return (
    <Sheet
      title={TITLE}
      subtitle="Up to two pages for the incoming commander"
      onClose={onClose}
      footer={job ? <ExportProgressPanel job={job} /> : shareButton}
    >
      <AppText color="textSecondary">
        Open alerts, situation, objectives, organization, sketch, units and the latest events.
      </AppText>
      {incidentPackage.forms.length > 0 ? (
        <FormChooser forms={incidentPackage.forms} selection={selection} onChange={setSelection} />
      ) : (
        <Banner
          tone="accent"
          icon="info"
          title="Nothing is filled in yet"
          message="The briefing takes what you enter on the Board, the worksheets and the checklists."
        />
      )}
    </Sheet>
  );
}
