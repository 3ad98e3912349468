import { useState, type ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  ConfirmDialog,
  FieldMessage,
  ScreenBanner,
  SectionLabel,
  Sheet,
} from '../../../components/ui';
import { BACKUP_EXPORTS_DIRECTORY } from '../../../domain/incident/cachePaths';
import type { RecoveryReport } from '../../../domain/settings/settings';
import { formatCount } from '../../../domain/text/counts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/settings/slice';
import { updateSettings } from '../../../redux/settings/thunks';
import { logError } from '../../../services/errorLog';
import { useServices } from '../../../services/ServicesContext';

const SHARED_ARCHIVE_PATH = `${BACKUP_EXPORTS_DIRECTORY}/tailboard_damaged.db`;

function getHeadline({ incidentCount }: RecoveryReport): string {
  return incidentCount > 0
    ? `Recovered ${formatCount(incidentCount, 'incident')}`
    : 'No incident could be recovered';
}

/** Shows after a recovery, until its report has been read. */
export function RecoveryReportBanner(): ReactElement | null {
  const report = useAppSelector(state => selectSettings(state).recoveryReport);
  const [isOpen, setIsOpen] = useState(false);
  if (!report || report.isDismissed) {
    return null;
  }
  return (
    <>
      <ScreenBanner
        tone={report.gaps.length > 0 ? 'warning' : 'success'}
        icon={report.gaps.length > 0 ? 'alert' : 'check'}
        title={getHeadline(report)}
        message={report.gaps.length > 0 ? 'See what could not be read.' : 'Nothing was lost.'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecoveryReportSheet report={report} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface Props {
  report: RecoveryReport;
  onClose: () => void;
}

export default function RecoveryReportSheet({ report, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { database, files, shareFile } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useAsyncAction(async () => {
    await database.copyArchiveToCache(report.archiveName, SHARED_ARCHIVE_PATH);
    // Not awaited, because the iOS share sheet may never settle the promise.
    shareFile({ cachePath: SHARED_ARCHIVE_PATH, mimeType: 'application/vnd.sqlite3' }).catch(
      error => logError('shareArchive', error),
    );
  });

  function dismissReport(): void {
    dispatch(updateSettings({ recoveryReport: { ...report, isDismissed: true } }));
    onClose();
  }

  async function deleteArchives(): Promise<void> {
    await database.deleteArchives();
    await files.deleteCachePath(SHARED_ARCHIVE_PATH);
    dispatch(updateSettings({ recoveryReport: null }));
    onClose();
  }

  return (
    <>
      <Sheet title="Damaged file" subtitle={getHeadline(report)} onClose={dismissReport}>
        {report.gaps.length > 0 ? (
          <SectionLabel>Not readable, in whole or in part</SectionLabel>
        ) : (
          <Banner tone="success" icon="check" title="Every entry was readable" />
        )}
        {report.gaps.map((gap, index) => (
          <AppText key={index}>{gap}</AppText>
        ))}
        <AppText variant="caption" color="textSecondary">
          The damaged file is still on this device, with every entry that it had. A specialist may
          be able to read more of it.
        </AppText>
        {sharing.hasFailed && (
          <FieldMessage message="Could not share the file. Free up space and try again." />
        )}
        <Button
          label="Share damaged file"
          icon="share"
          variant="tinted"
          isBusy={sharing.isRunning}
          onPress={sharing.runAction}
        />
        <Button
          label="Delete damaged file"
          icon="trash"
          variant="dangerTinted"
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
      {isConfirming && (
        <ConfirmDialog
          title="Delete the damaged file?"
          message="The recovered incidents stay. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={deleteArchives}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
