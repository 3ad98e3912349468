import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FormTopBar from '../../components/period/FormTopBar';
import PeriodLoader from '../../components/period/PeriodLoader';
import { MaydayButton } from '../../components/status/StripButtons';
import {
  BottomBar,
  EmptyState,
  FormScrollView,
  Screen,
  ScreenRow,
  TopBar,
} from '../../components/ui';
import { findMayday, getMaydayTitle } from '../../domain/records/maydays';
import { isUrgentAlert, type StatusItem } from '../../domain/status/statusItems';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useBottomInset, useKeyboardInset } from '../../hooks/useKeyboardInset';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident } from '../../redux/incidents/selectors';
import { selectIncidentData } from '../../redux/records/selectors';
import { useKeepScreenOn } from '../../services/useKeepScreenOn';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { DetailsCard, UnitPicker } from './components/CallerFields';
import { MaydayActions, MaydayMenu } from './components/MaydayActions';
import MaydayStamps from './components/MaydayStamps';
import MaydaySwitcher from './components/MaydaySwitcher';
import TimerCard from './components/TimerCard';
import { useMaydayTimes, type MaydayProps } from './useMaydayTimes';

export default function MaydayScreen({ navigation, route }: ScreenProps<'Mayday'>): ReactElement {
  const { incidentId, maydayId } = route.params;
  const incident = useAppSelector(state => selectIncident(state, incidentId));
  const data = useFocusedSelector(state => selectIncidentData(state, incidentId));
  const mayday = data && findMayday(data, maydayId);
  useKeepScreenOn();

  return (
    <Screen isFullWidth>
      {incident && (
        <PeriodLoader periodId={incident.latestPeriod.id} onBack={navigation.goBack}>
          {mayday ? (
            <MaydayLayout key={maydayId} incident={incident} data={data} mayday={mayday} />
          ) : (
            <>
              <TopBar title="Mayday" onBack={navigation.goBack}>
                <MaydayButton incidentId={incidentId} />
              </TopBar>
              <EmptyState
                icon="alert"
                title="This Mayday has no entries"
                message="Its row on the worksheet was cleared. Tap Mayday to record a new one."
              />
            </>
          )}
        </PeriodLoader>
      )}
    </Screen>
  );
}

/** The switcher names the other Maydays. */
function isOtherUrgentAlert(item: StatusItem): boolean {
  return isUrgentAlert(item) && item.kind !== 'mayday';
}

function MaydayLayout(props: MaydayProps): ReactElement {
  const { incident, mayday } = props;
  const navigation = useNavigation<ScreenProps<'Mayday'>['navigation']>();
  const { isTablet, isLandscape, isLandscapePhone } = useLayout();
  const bottomInset = useBottomInset();
  const isHeightShort = useKeyboardInset() > 0 ? !isTablet : isLandscapePhone;
  const hasColumns = isTablet || isLandscape;
  const [isChoosingUnit, setIsChoosingUnit] = useState(!mayday.values.unit);
  const times = useMaydayTimes(props);
  const showMayday = (maydayId: string): void => navigation.setParams({ maydayId });
  const actions = <MaydayActions {...props} onShowMayday={showMayday} />;
  const header = (
    <View style={styles.header}>
      <TimerCard {...props} times={times} onUnitPress={() => setIsChoosingUnit(!isChoosingUnit)} />
      <MaydaySwitcher {...props} onShowMayday={showMayday} />
    </View>
  );

  return (
    <>
      <FormTopBar
        periodId={incident.latestPeriod.id}
        title={getMaydayTitle(mayday)}
        alertFilter={isOtherUrgentAlert}
        onBack={navigation.goBack}
      >
        {isLandscapePhone && actions}
        <MaydayMenu {...props} onShowMayday={showMayday} onExit={navigation.goBack} />
      </FormTopBar>
      {!isHeightShort && <ScreenRow>{header}</ScreenRow>}
      <View style={[commonStyles.fill, isHeightShort && { marginBottom: bottomInset }]}>
        {/* The key scrolls to the top, where the unit picker opens. */}
        <FormScrollView
          key={String(isChoosingUnit)}
          contentStyle={[commonStyles.screenRow, styles.stack]}
        >
          {isHeightShort && header}
          <View style={[styles.stack, hasColumns && styles.columns]}>
            <View style={[styles.stack, hasColumns && commonStyles.fill]}>
              {isChoosingUnit && (
                <UnitPicker {...props} onChosen={() => setIsChoosingUnit(false)} />
              )}
              <DetailsCard {...props} />
            </View>
            <View style={[styles.stack, hasColumns && commonStyles.fill]}>
              <MaydayStamps {...props} times={times} />
            </View>
          </View>
        </FormScrollView>
      </View>
      {!isLandscapePhone && (
        // Hidden and not unmounted, because the log sheet that it holds opens the keyboard.
        <View style={isHeightShort && styles.hidden}>
          <BottomBar>{actions}</BottomBar>
        </View>
      )}
      {times.correctionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  hidden: { display: 'none' },
});
