import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import StorageBanner from '../../components/StorageBanner';
import { AppText, Button, EmptyState, IconButton, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncidentSummaries } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import IncidentList from './components/IncidentList';
import NewIncidentButton from './components/NewIncidentButton';

export default function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>): ReactElement {
  const hasIncidents = useAppSelector(state => selectIncidentSummaries(state).length > 0);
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
        <IconButton icon="info" label="About" onPress={() => navigation.navigate('About')} />
      </View>
      <StorageBanner />
      {hasIncidents ? (
        <>
          <IncidentList onOpen={openIncident} />
          <NewIncidentButton onPress={openEditor} />
        </>
      ) : (
        <EmptyState
          icon="clipboard"
          title="No incidents yet"
          message="Start one to open the worksheets and checklists. Everything saves on this device as you go."
        >
          <Button label="New incident" icon="plus" onPress={openEditor} />
          <Button label="Browse blank forms" variant="plain" onPress={openLibrary} />
        </EmptyState>
      )}
    </Screen>
  );
}
