import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormTopBar from '../../../components/period/FormTopBar';
import { MaydayButton } from '../../../components/status/StripButtons';
import { AppText } from '../../../components/ui';
import { isUrgentAlert } from '../../../domain/status/statusItems';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import { commonStyles } from '../../../theme/commonStyles';
import { sizes, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

/**
 * In dp. Android takes a swipe that starts this close to a side of the screen as Back, at its
 * default sensitivity. The navigator's `gestureEnabled` has no effect there.
 */
const ANDROID_BACK_GESTURE_WIDTH = 32;

interface Props {
  periodId: string;
  title: string;
  prompt?: string;
  isLandscape: boolean;
  onBack: () => void;
  banners: ReactNode;
  pad: ReactNode;
  padControls: ReactNode;
  palette: ReactNode;
  actions: ReactNode;
}

/** Positions the tools below the pad in portrait, and on both sides in landscape. */
export default function SketchLayout(props: Props): ReactElement {
  const { periodId, title, prompt, isLandscape, onBack } = props;
  const { banners, pad, padControls, palette, actions } = props;
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId ?? '');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const adjoinsBackGesture = Platform.OS === 'android' && !isLandscape;
  const marginHorizontal = adjoinsBackGesture ? ANDROID_BACK_GESTURE_WIDTH : spacing.md;

  // The pad has the same position in the tree for both orientations, so a rotation keeps it mounted.
  return (
    <View style={[isLandscape ? styles.landscape : commonStyles.fill, { paddingBottom }]}>
      {isLandscape && palette}
      <View style={styles.body}>
        <FormTopBar periodId={periodId} title={title} alertFilter={isUrgentAlert} onBack={onBack}>
          {isLandscape && padControls}
          <MaydayButton incidentId={incidentId} />
        </FormTopBar>
        {banners}
        <View style={[commonStyles.fill, { marginHorizontal }]}>{pad}</View>
      </View>
      {isLandscape ? (
        actions
      ) : (
        <View style={styles.tools}>
          <View style={styles.promptRow}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.prompt}
            >
              {prompt}
            </AppText>
            {padControls}
          </View>
          {palette}
          {actions}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  body: { flex: 1, alignSelf: 'stretch' },
  tools: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prompt: { flex: 1, paddingLeft: spacing.xs },
});
