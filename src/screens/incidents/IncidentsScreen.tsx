import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFilePicker, useReceivedFiles } from '../../components/incidentFile/incomingFiles';
import StorageBanner from '../../components/StorageBanner';
import { AppText, Button, EmptyState, IconButton, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncidentSummaries } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import IncidentList, { RecentlyDeletedRow } from './components/IncidentList';
import ListMenu from './components/ListMenu';
import NewIncidentButton from './components/NewIncidentButton';
import { RecoveryReportBanner } from './components/RecoveryReportSheet';
import StartNow from './components/StartNow';

export default function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>): ReactElement {
  const hasIncidents = useAppSelector(state => selectIncidentSummaries(state).length > 0);
  useReceivedFiles();
  const pickFile = useFilePicker(params => navigation.navigate('OpenFile', params));
  const openEditor = (): void => navigation.navigate('IncidentEditor', {});
  const openLibrary = (): void => navigation.navigate('Library');
  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', { incidentId }),
    [navigation],
  );

  return (
    <Screen isFullWidth>
      <View style={commonStyles.topBar}>
        {/* Already larger than any other bar's title at its maximum scale. */}
        <AppText
          role="heading"
          variant="display"
          allowFontScaling={false}
          style={commonStyles.fill}
        >
          Incidents
        </AppText>
        <IconButton
          icon="search"
          label="Search"
          onPress={() => navigation.navigate('Search', {})}
        />
        <IconButton icon="book" label="Blank library" onPress={openLibrary} />
        <ListMenu hasIncidents={hasIncidents} onOpenFile={pickFile} />
      </View>
      <StorageBanner />
      <RecoveryReportBanner />
      {hasIncidents ? (
        <>
          <IncidentList onOpen={openIncident} />
          <NewIncidentButton onPress={openEditor} />
        </>
      ) : (
        <>
          <StartNow />
          <EmptyState
            icon="clipboard"
            title="No incidents yet"
            message="Tap a kind above to start at once, or name an incident first. Everything saves on this device as you go."
          >
            <Button label="New incident" icon="plus" onPress={openEditor} />
            <Button label="Browse blank forms" variant="plain" onPress={openLibrary} />
            <RecentlyDeletedRow />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
