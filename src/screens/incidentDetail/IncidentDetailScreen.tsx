import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident } from '../../redux/incidents/selectors';
import IncidentOverview from './components/IncidentOverview';

export default function IncidentDetailScreen(props: ScreenProps<'IncidentDetail'>): ReactElement {
  const { navigation, route } = props;
  const incident = useAppSelector(state => selectIncident(state, route.params.incidentId));
  const isDeleted = incident === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [navigation, isDeleted]);

  return (
    <Screen isFullWidth>
      {incident && <IncidentOverview key={incident.id} incident={incident} />}
    </Screen>
  );
}
