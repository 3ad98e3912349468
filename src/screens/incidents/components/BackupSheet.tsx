import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContentRow, DepartmentRow } from '../../../components/incidentFile/ContentList';
import UnreadablePartsBanner from '../../../components/incidentFile/UnreadablePartsBanner';
import ExportProgressPanel from '../../../components/share/ExportProgressPanel';
import { useShareExport } from '../../../components/share/useShareExport';
import { Banner, Button, Divider, Sheet } from '../../../components/ui';
import { formatCount } from '../../../domain/text/counts';
import { formatDateTime, getCurrentTimestamp } from '../../../domain/time/timestamp';
import type { ExportMonitor } from '../../../export/progress';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { exportBackup } from '../../../redux/incidentFile/exportThunks';
import { selectIncidentSummaries } from '../../../redux/incidents/selectors';
import { selectDepartment, selectSettings } from '../../../redux/settings/slice';
import { updateSettings } from '../../../redux/settings/thunks';
import type { ExportThunk } from '../../../redux/share/thunks';

export function useLastBackupText(): string {
  const lastBackupAt = useAppSelector(state => selectSettings(state).lastBackupAt);
  return lastBackupAt ? `Last backup ${formatDateTime(lastBackupAt)}` : 'No backup yet';
}

interface Props {
  onClose: () => void;
}

export default function BackupSheet({ onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const incidentCount = useAppSelector(state => selectIncidentSummaries(state).length);
  const department = useAppSelector(selectDepartment);
  const lastBackupText = useLastBackupText();
  const [unreadableParts, setUnreadableParts] = useState<string[]>([]);
  // The callbacks of a running export do not see later state.
  const isCompleteRef = useRef(true);
  const { job, shareMonitoredExport } = useShareExport(closeIfComplete, recordCompleteBackup);

  function closeIfComplete(): void {
    if (isCompleteRef.current) {
      onClose();
    }
  }

  function recordCompleteBackup(): void {
    if (isCompleteRef.current) {
      dispatch(updateSettings({ lastBackupAt: getCurrentTimestamp() }));
    }
  }

  function createBackup(monitor: ExportMonitor): ExportThunk {
    return async () => {
      const file = await dispatch(exportBackup(monitor));
      isCompleteRef.current = file.unreadableParts.length === 0;
      setUnreadableParts(file.unreadableParts);
      return file;
    };
  }

  const footer = job ? (
    <ExportProgressPanel job={job} />
  ) : (
    <Button label="Save backup" icon="share" onPress={() => shareMonitoredExport(createBackup)} />
  );
  return (
    <Sheet
      title="Back up all incidents"
      subtitle={lastBackupText}
      onClose={onClose}
      footer={footer}
    >
      <UnreadablePartsBanner unreadableParts={unreadableParts} />
      <View>
        <ContentRow
          icon="document"
          title={formatCount(incidentCount, 'incident')}
          subtitle={
            unreadableParts.length > 0
              ? 'Everything that is still readable'
              : 'Every period, form, sketch and log'
          }
        />
        <Divider />
        <DepartmentRow department={department} />
      </View>
      <Banner
        tone="warning"
        icon="lock"
        title="Keep it off this device, somewhere private"
        message="Anyone who has the file can read it. Open incident file restores it."
      />
    </Sheet>
  );
}
