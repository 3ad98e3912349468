import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import StorageBanner from '../../components/StorageBanner';
import { ActionMenu, AppText, Button, EmptyState, IconButton, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncidentSummaries } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import IncidentList from './components/IncidentList';
import NewIncidentButton from './components/NewIncidentButton';
import StartNow from './components/StartNow';

export default function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>): ReactElement {
  const hasIncidents = useAppSelector(state => selectIncidentSummaries(state).length > 0);
  const [isMenuShown, setIsMenuShown] = useState(false);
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
        <IconButton icon="more" label="Menu" onPress={() => setIsMenuShown(true)} />
      </View>
      <StorageBanner />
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
          </EmptyState>
        </>
      )}
      {isMenuShown && (
        <ActionMenu
          title="Menu"
          actions={[
            {
              label: 'My department',
              description: 'Your name, units, groups, hospitals and usual timers',
              icon: 'users',
              onPress: () => navigation.navigate('Department'),
            },
            { label: 'About', icon: 'info', onPress: () => navigation.navigate('About') },
          ]}
          onClose={() => setIsMenuShown(false)}
        />
      )}
    </Screen>
  );
}
