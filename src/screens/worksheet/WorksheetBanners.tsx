import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PeriodBanners from '../../components/period/PeriodBanners';
import { ScreenBanner } from '../../components/ui';
import type { WorksheetCode } from '../../domain/template';
import { useLayout } from '../../hooks/useLayout';
import { useHasSaveFailed } from '../../hooks/useSaveStatus';
import type { AppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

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
  const hasSaveFailed = useHasSaveFailed();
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
        <PeriodBanners
          periodId={periodId}
          onOpenLatest={latestPeriodId =>
            navigation.replace('Worksheet', { periodId: latestPeriodId, templateCode })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Moves half of the last banner's bottom margin to the top, and takes no room without banners.
  fullScreen: { paddingTop: spacing.md / 2, marginBottom: -spacing.md / 2 },
  hidden: { display: 'none' },
});
