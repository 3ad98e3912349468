import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import EarlierPeriodBanner from '../../../components/period/EarlierPeriodBanner';
import { PeriodLoadState } from '../../../components/period/PeriodLoader';
import { useOpenPeriod } from '../../../components/period/useOpenPeriod';
import StatusStrip from '../../../components/status/StatusStrip';
import StorageBanner from '../../../components/StorageBanner';
import { AppText, BottomBar, Button, IconButton, TopBar } from '../../../components/ui';
import { SHORT_DISCLAIMER } from '../../../domain/formModel/disclaimer';
import type { IncidentSummary } from '../../../domain/incident/incident';
import { MS_PER_MINUTE } from '../../../domain/time/duration';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import type { AppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../redux/hooks';
import { selectLatestPeriod } from '../../../redux/incidents/selectors';
import { commonStyles } from '../../../theme/commonStyles';
import BoardTiles from './BoardTiles';
import FormTabs from './FormTabs';
import IncidentOverlay, { type OverlayName } from './IncidentOverlay';
import PeriodCard from './PeriodCard';

/** Below this window height, scaled by the text size, the disclaimer scrolls with the tiles. */
const MIN_PINNED_DISCLAIMER_HEIGHT = 660;

interface Props {
  incident: IncidentSummary;
}

export default function IncidentOverview({ incident }: Props): ReactElement {
  const { id: incidentId, currentPeriod } = incident;
  const navigation = useNavigation<AppNavigation>();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const latestPeriod = useAppSelector(state => selectLatestPeriod(state, incidentId));
  const load = useOpenPeriod(currentPeriod.id);
  const nowMs = useNow(MS_PER_MINUTE);
  const { height, fontScale, isLandscapePhone } = useLayout();
  const isDisclaimerPinned = height >= MIN_PINNED_DISCLAIMER_HEIGHT * fontScale;
  const disclaimer = (
    <AppText
      variant="footnote"
      color="textSecondary"
      style={[styles.disclaimer, !isDisclaimerPinned && commonStyles.screenRow]}
    >
      {SHORT_DISCLAIMER}
    </AppText>
  );

  // Every action needs the list of periods. With it, one unreadable period leaves the others usable.
  if (load.status === 'failed' && !latestPeriod) {
    return (
      <>
        <TopBar title={incident.name} onBack={navigation.goBack} />
        <PeriodLoadState hasFailed onRetry={load.retryLoad} />
      </>
    );
  }
  return (
    <>
      <TopBar
        title={incident.name}
        wrapsTitle
        subtitle={incident.number ?? 'No number'}
        onBack={navigation.goBack}
      >
        {isLandscapePhone && <StatusStrip incidentId={incidentId} isInline />}
        <IconButton
          icon="search"
          label="Search"
          onPress={() => navigation.navigate('Search', { incidentId })}
        />
        <IconButton icon="more" label="More actions" onPress={() => setOverlayName('menu')} />
      </TopBar>
      {!isLandscapePhone && <StatusStrip incidentId={incidentId} />}
      <EarlierPeriodBanner periodId={currentPeriod.id} />
      <ScrollView contentContainerStyle={styles.content}>
        <StorageBanner />
        <PeriodCard
          period={currentPeriod}
          nowMs={nowMs}
          onSwitch={() => setOverlayName('switchPeriod')}
          onNext={() => setOverlayName('nextPeriod')}
        />
        <BoardTiles incidentId={incidentId} />
        <FormTabs period={currentPeriod} load={load} nowMs={nowMs} />
        {!isDisclaimerPinned && disclaimer}
      </ScrollView>
      <BottomBar>
        <Button label="Share package" icon="share" onPress={() => setOverlayName('sharePackage')} />
        {isDisclaimerPinned && disclaimer}
      </BottomBar>
      {overlayName && latestPeriod && (
        <IncidentOverlay
          name={overlayName}
          incident={incident}
          latestPeriod={latestPeriod}
          onChange={setOverlayName}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  disclaimer: { textAlign: 'center' },
});
