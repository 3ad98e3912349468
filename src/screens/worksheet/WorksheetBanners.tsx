import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ParBanners from '../../components/parClock/ParBanners';
import EarlierPeriodBanner from '../../components/period/EarlierPeriodBanner';
import ScreenBanner from '../../components/ui/ScreenBanner';
import type { WorksheetCode } from '../../domain/template';
import { useLayout } from '../../hooks/useLayout';
import type { AppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { selectSaveStatus } from '../../redux/saveStatus/selectors';
import { spacing } from '../../theme/metrics';
import CopyForwardBanner from './copyForward/CopyForwardBanner';

/** In dp. A shorter window has no room for banners beside the editor and the keyboard. */
const MIN_HEIGHT_WHILE_EDITING = 800;

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  isEditing: boolean;
  isFullScreen: boolean;
}

/** Banners are hidden, not unmounted, so that they keep their state while a field is edited. */
export default function WorksheetBanners(props: Props): ReactElement {
  const { periodId, templateCode, isEditing, isFullScreen } = props;
  const navigation = useNavigation<AppNavigation>();
  const { height, isTablet } = useLayout();
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId);
  const hasSaveFailed = useAppSelector(state => selectSaveStatus(state) === 'notSaved');
  const showsPeriodBanners = !isEditing || isTablet || height >= MIN_HEIGHT_WHILE_EDITING;

  return (
    <View style={isFullScreen && styles.fullScreen}>
      {isFullScreen && hasSaveFailed && (
        <ScreenBanner
          tone="danger"
          icon="alert"
          title="Not saved"
          message="Keep the app open. It keeps trying to save."
        />
      )}
      <View style={!showsPeriodBanners && styles.hidden}>
        <EarlierPeriodBanner
          periodId={periodId}
          onOpenLatest={latestPeriodId =>
            navigation.replace('Worksheet', { periodId: latestPeriodId, templateCode })
          }
        />
        {incidentId !== undefined && <ParBanners incidentId={incidentId} />}
      </View>
      <View style={isEditing && styles.hidden}>
        <CopyForwardBanner periodId={periodId} templateCode={templateCode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Moves half of the last banner's bottom margin to the top, and takes no room without banners.
  fullScreen: { paddingTop: spacing.md / 2, marginBottom: -spacing.md / 2 },
  hidden: { display: 'none' },
});
