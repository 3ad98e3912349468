import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import EarlierPeriodBanner from '../../../components/period/EarlierPeriodBanner';
import { ScreenBanner } from '../../../components/ui';
import { useHasSaveFailed } from '../../../hooks/useSaveStatus';
import type { AppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';
import { useAreRowsCollapsed, type WorksheetControlProps } from '../worksheetControls';

interface Props extends WorksheetControlProps {
  isFullScreen: boolean;
}

/** The rows above the worksheet. Without a top bar, they include its save status. */
export default function WorksheetBanners(props: Props): ReactElement {
  const { periodId, template, isEditing, isFullScreen } = props;
  const navigation = useNavigation<AppNavigation>();
  const hasSaveFailed = useHasSaveFailed();
  const areRowsCollapsed = useAreRowsCollapsed(isEditing);

  function openLatestPeriod(latestPeriodId: string): void {
    navigation.replace('Worksheet', { periodId: latestPeriodId, templateCode: template.code });
  }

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
      {!areRowsCollapsed && (
        <EarlierPeriodBanner periodId={periodId} onOpenLatest={openLatestPeriod} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Moves half of the last banner's bottom margin to the top, and takes no room without banners.
  fullScreen: { paddingTop: spacing.md / 2, marginBottom: -spacing.md / 2 },
});
