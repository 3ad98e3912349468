import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizeEntries, type ContentSummary } from '../../domain/incidentFile/contents';
import { formatCount } from '../../domain/text/counts';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { exportIncidentFile, readSnapshot } from '../../redux/incidentFile/exportThunks';
import { selectIncident } from '../../redux/incidents/selectors';
import { logError } from '../../services/errorLog';
import { useShareExport } from '../share/useShareExport';
import { AppText, Banner, Button, LoadingState, Sheet } from '../ui';
import ContentList from './ContentList';
import UnreadablePartsBanner from './UnreadablePartsBanner';

interface Props {
  incidentId: string;
  /** Also called just before the system share sheet opens. */
  onClose: () => void;
}

export default function SendIncidentSheet({ incidentId, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const incident = useAppSelector(state => selectIncident(state, incidentId));
  const { job, shareExport } = useShareExport(onClose);
  const [contents, setContents] = useState<ContentSummary[] | 'loading' | 'failed'>('loading');
  const [unreadableParts, setUnreadableParts] = useState<string[]>([]);

  const loadContents = useCallback(() => {
    setContents('loading');
    dispatch(readSnapshot(incidentId)).then(
      snapshot => {
        setContents(summarizeEntries(snapshot));
        setUnreadableParts(snapshot.unreadableParts);
      },
      error => {
        logError('readSnapshot', error);
        setContents('failed');
      },
    );
  }, [dispatch, incidentId]);

  useEffect(loadContents, [loadContents]);

  const sheetProps = {
    title: 'Send incident',
    subtitle: incident && `${incident.name} · ${formatCount(incident.periodCount, 'OP')}`,
    onClose,
  };

  if (contents === 'failed') {
    return (
      <Sheet {...sheetProps}>
        <Banner tone="danger" icon="alert" title="Could not read the saved entries" />
        <Button label="Try again" icon="repeat" onPress={loadContents} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label="Send file"
          icon="share"
          isBusy={job !== null}
          onPress={() => shareExport(exportIncidentFile(incidentId))}
        />
      }
    >
      <AppText color="textSecondary">
        One file that Tailboard opens on another device, to take over or to merge.
      </AppText>
      <UnreadablePartsBanner unreadableParts={unreadableParts} />
      <Banner
        tone="warning"
        icon="lock"
        title={`The file holds every ${unreadableParts.length > 0 ? 'other entry' : 'entry'}`}
        message="Anyone who has it can read it, including patient and injury details."
      />
      {contents === 'loading' ? (
        <View style={styles.loading}>
          <LoadingState label="Reading the incident" />
        </View>
      ) : (
        <ContentList contents={contents} tone="accent" />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  loading: { height: 192 },
});
