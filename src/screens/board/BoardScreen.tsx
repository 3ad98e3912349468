import { useEffect, type ReactElement } from 'react';
import PeriodLoader from '../../components/period/PeriodLoader';
import { hideActionToast, Screen } from '../../components/ui';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident } from '../../redux/incidents/selectors';
import { selectIncidentData } from '../../redux/records/selectors';
import { useKeepScreenOn } from '../../services/useKeepScreenOn';
import PaneLayout from './components/PaneLayout';
import TabLayout from './components/TabLayout';

/** At the standard text size. A narrower window shows one panel at a time. */
const MIN_PANE_LAYOUT_WIDTH = 720;

export default function BoardScreen({ navigation, route }: ScreenProps<'Board'>): ReactElement {
  const { incidentId, tab = 'units' } = route.params;
  const incident = useAppSelector(state => selectIncident(state, incidentId));
  const data = useFocusedSelector(state => selectIncidentData(state, incidentId));
  const { isTablet, width, fontScale } = useLayout();
  const hasPanes = isTablet && width >= MIN_PANE_LAYOUT_WIDTH * fontScale;
  useKeepScreenOn();

  useEffect(() => navigation.addListener('blur', hideActionToast), [navigation]);

  function renderLayout(): ReactElement | undefined {
    if (!incident || !data) {
      return undefined;
    }
    return hasPanes ? (
      <PaneLayout incident={incident} data={data} onBack={navigation.goBack} />
    ) : (
      <TabLayout
        incident={incident}
        data={data}
        tab={tab}
        onChangeTab={chosenTab => navigation.setParams({ tab: chosenTab })}
        onBack={navigation.goBack}
      />
    );
  }

  return (
    <Screen isFullWidth>
      {incident && (
        <PeriodLoader periodId={incident.latestPeriod.id} onBack={navigation.goBack}>
          {renderLayout()}
        </PeriodLoader>
      )}
    </Screen>
  );
}
